import { useSessionStore } from "@/store/session-store";

let pendingPath: string | undefined;

/** Stores a link that needs a session. The screen from which a user signed out is not such a link. */
export function storePendingLink(path: string): void {
  if (!useSessionStore.getState().isRevocationPending) pendingPath = path;
}

export function getPendingLink(): string | undefined {
  return pendingPath;
}

export function clearPendingLink(): void {
  pendingPath = undefined;
}
