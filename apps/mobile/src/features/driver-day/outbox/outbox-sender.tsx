import { useEffect, type ReactNode } from "react";
import { useBrowserEvent } from "@/hooks/use-browser-event";
import { OUTBOX_KEY_PREFIX } from "@/services/outbox/outbox-storage";
import { sendOutbox } from "@/services/outbox/send-outbox";
import { startOutbox } from "@/services/outbox/start-outbox";
import { useSessionUser } from "@/store/session-store";

/** Render once for as long as a driver is signed in. */
export function OutboxSender(): ReactNode {
  const { id: userId } = useSessionUser();
  useEffect(() => startOutbox(userId), [userId]);
  // A pass begins by reading what another tab has stored.
  useBrowserEvent("storage", ({ key }) => key?.startsWith(OUTBOX_KEY_PREFIX) && void sendOutbox());
  return null;
}
