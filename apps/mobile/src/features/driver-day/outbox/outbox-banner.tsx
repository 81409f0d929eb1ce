import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, joinParts, Notice } from "@/components/ui";
import { useOpenScreen } from "@/navigation/use-open-screen";
import type { QueryState } from "@/services/api/combine-queries";
import { useIsOnline } from "@/services/connectivity/online-state";
import { useFormatter } from "@/services/i18n/use-formatter";
import { useOutboxStore } from "@/services/outbox/outbox-store";

/** With good coverage an action is sent within this time, and the banner does not flash. */
const BANNER_DELAY_MS = 1200;

type Props = { query: QueryState<unknown> };

/** How many changes wait or need a correction, else the age of `query` while the server is unreachable. */
export function OutboxBanner({ query }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const openScreen = useOpenScreen();
  const { entries, isRetrying } = useOutboxStore();
  const isOffline = !useIsOnline() || query.error !== null;
  const [isSlow, setSlow] = useState(false);
  const hasEntries = entries.length > 0;

  useEffect(() => {
    const timer = setTimeout(() => setSlow(hasEntries), hasEntries ? BANNER_DELAY_MS : 0);
    return () => clearTimeout(timer);
  }, [hasEntries]);

  const rejectedCount = entries.filter(({ rejection }) => rejection).length;
  const action = <Button variant="plain" label={t("outbox.view")} onPress={() => openScreen("Outbox")} />;
  const icon = isOffline ? "cloud-offline-outline" : "cloud-upload-outline";

  if (rejectedCount > 0)
    return <Notice tone="error" message={t("outbox.rejected", { count: rejectedCount })} action={action} />;
  if (hasEntries && (isOffline || isRetrying || isSlow)) {
    const message = joinParts(isOffline && t("common.offline"), t("outbox.waiting", { count: entries.length }));
    return <Notice tone="neutral" icon={icon} message={message} action={action} />;
  }
  const time = formatDateTime(new Date(query.dataUpdatedAt).toISOString());
  return isOffline && <Notice tone="neutral" icon={icon} message={t("common.offlineDataAge", { time })} />;
}
