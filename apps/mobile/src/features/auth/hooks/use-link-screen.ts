import { markLinkAsUsed } from "@/navigation/used-links";
import { signIn } from "@/services/session/sign-in";
import { useLeaveScreen } from "./use-leave-screen";

type LinkScreen = { leaveScreen: () => void; signInFromLink: typeof signIn };

/** For a screen that a single-use link with `token` opened. */
export function useLinkScreen(token: string, company?: string): LinkScreen {
  return {
    leaveScreen: useLeaveScreen(company),
    signInFromLink: (requestSession) =>
      signIn(async (transport) => {
        const session = await requestSession(transport);
        markLinkAsUsed(token);
        return session;
      }),
  };
}
