import type { Session } from "@traslia/shared/contract/auth";
import { useFeedbackStore } from "@/store/feedback-store";
import { useSessionStore } from "@/store/session-store";
import { queryClient } from "../api/query-client";
import { writeRefreshToken } from "./token-storage";

let storedAccessToken: string | undefined;

export function getStoredAccessToken(): string | undefined {
  return storedAccessToken;
}

export function getSessionUserId(): string | undefined {
  return useSessionStore.getState().user?.id;
}

export function clearSession(): void {
  storedAccessToken = undefined;
  useSessionStore.setState({ user: null });
  useFeedbackStore.setState(useFeedbackStore.getInitialState());
  queryClient.clear();
}

export async function storeSession({ accessToken, refreshToken, user }: Session): Promise<void> {
  await writeRefreshToken(refreshToken);
  if (user.id !== getSessionUserId()) queryClient.clear();
  storedAccessToken = accessToken;
  useSessionStore.setState({
    user,
    tenant: { code: user.company.code, name: user.company.name },
    isRevocationPending: false,
  });
}
