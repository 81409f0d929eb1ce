import type { Reminder } from "@traslia/shared/contract/reminders";
import { getDependencies } from "@/services/dependencies";
import { buildNotifications } from "@/services/push/build-notifications";
import { observeReminders } from "@/services/push/observe-reminders";
import type { PushGateway, PushMessageHandler } from "@/services/push/push-gateway";
import { useSessionStore } from "@/store/session-store";

const POLL_INTERVAL_MS = 250;

/** Fires each of the server's reminders inside the app once the injected clock reaches it. Needs no permission. */
export class FakePushGateway implements PushGateway {
  private readonly handlers = new Set<PushMessageHandler>();
  private readonly firedDueAtById = new Map<string, string>();

  register(userId: string): () => void {
    let reminders: Reminder[] = [];
    const stopObserving = observeReminders((fetchedReminders) => (reminders = fetchedReminders));
    const intervalId = setInterval(() => this.fireDueReminders(userId, reminders), POLL_INTERVAL_MS);
    return () => {
      stopObserving();
      clearInterval(intervalId);
    };
  }

  onMessage(handler: PushMessageHandler): () => void {
    this.handlers.add(handler);
    return () => void this.handlers.delete(handler);
  }

  private fireDueReminders(userId: string, reminders: readonly Reminder[]): void {
    const { user } = useSessionStore.getState();
    if (user?.id !== userId) return;
    const nowMs = getDependencies().clock.now().getTime();
    const dueReminders = reminders.filter(
      ({ id, dueAt }) => Date.parse(dueAt) <= nowMs && this.firedDueAtById.get(id) !== dueAt,
    );
    for (const { id, dueAt } of dueReminders) this.firedDueAtById.set(id, dueAt);
    for (const { title, body, path } of buildNotifications(dueReminders, user, nowMs)) {
      for (const handler of this.handlers) handler({ type: "received", title, body, path });
    }
  }
}
