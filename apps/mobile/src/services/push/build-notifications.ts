import type { SessionUser } from "@traslia/shared/contract/auth";
import type { Reminder } from "@traslia/shared/contract/reminders";
import { groupBy } from "@traslia/shared/domain/collections";
import { getFormatter } from "@traslia/shared/domain/formatter";
import { HOUR_MS } from "@traslia/shared/domain/time/clock";
import { getLocalDate } from "@traslia/shared/domain/time/local-time";
import { toWallClockMs } from "@traslia/shared/domain/time/wall-clock";
import i18next, { t } from "i18next";
import { describeDocument, describeExpiry } from "../i18n/describe-fleet";
import type { LocalNotification, PushContent } from "./push-gateway";

/** A document's reminder is due from midnight, but its notification is delayed until the morning. */
const DOCUMENT_DELAY_MS = 9 * HOUR_MS;
const MAX_LISTED_DOCUMENT_COUNT = 3;

export function getNotifyAtMs({ kind, dueAt }: Reminder, { company: { timeZone } }: SessionUser): number {
  const dueAtMs = Date.parse(dueAt);
  if (kind === "service") return dueAtMs;
  const delayedMs = dueAtMs + DOCUMENT_DELAY_MS;
  const clockChangeMs = toWallClockMs(delayedMs, timeZone) - toWallClockMs(dueAtMs, timeZone) - DOCUMENT_DELAY_MS;
  return delayedMs - clockChangeMs;
}

function describeReminders(
  reminders: readonly Reminder[],
  notifyAtMs: number,
  { role, company }: SessionUser,
): PushContent {
  const formatter = getFormatter(i18next.language)(company.timeZone);
  const { service, targetId } = reminders[0]!;
  if (service) {
    return {
      title: t("alerts.notifications.serviceTitle", { time: formatter.formatTime(service.start) }),
      body: `${service.pickup} → ${service.dropoff}`,
      path: `/services/${targetId}`,
    };
  }
  const documents = [...groupBy(reminders, (reminder) => reminder.targetId).values()].map(
    ([reminder]) => reminder!.document!,
  );
  if (documents.length > 1) {
    return {
      title: t("alerts.notifications.documentsTitle", { total: documents.length }),
      body: documents.slice(0, MAX_LISTED_DOCUMENT_COUNT).map(describeDocument).join(", "),
      path: "/alerts",
    };
  }
  const document = documents[0]!;
  return {
    title: describeDocument(document),
    body: describeExpiry(document.expiry, getLocalDate(notifyAtMs, company.timeZone), formatter),
    path: role === "driver" ? "/documents" : `/${document.ownerType}s/${document.ownerId}`,
  };
}

/** One notification per service, and one for all the documents with the same notification time. Earliest first; none before `nowMs`. */
export function buildNotifications(reminders: readonly Reminder[], user: SessionUser, nowMs = 0): LocalNotification[] {
  const getTimeMs = (reminder: Reminder): number => Math.max(getNotifyAtMs(reminder, user), nowMs);
  return [...groupBy(reminders, (reminder) => (reminder.service ? reminder.id : getTimeMs(reminder))).values()]
    .map((group) => {
      const notifyAtMs = getTimeMs(group[0]!);
      const content = describeReminders(group, notifyAtMs, user);
      // The id covers the content, so that a changed notification replaces the pending one.
      return { ...content, notifyAtMs, id: [notifyAtMs, ...Object.values(content)].join("|") };
    })
    .sort((left, right) => left.notifyAtMs - right.notifyAtMs);
}
