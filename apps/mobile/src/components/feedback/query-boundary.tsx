import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { hasErrorCode } from "@/services/api/api-error";
import type { QueryState } from "@/services/api/combine-queries";
import { useIsOnline } from "@/services/connectivity/online-state";
import { useFormatter } from "@/services/i18n/use-formatter";
import { Button, EmptyState, Notice, Spinner } from "../ui";
import { FailureMessage } from "./failure-message";

type Props<Data> = { query: QueryState<Data>; children: (data: Data) => ReactNode };

/** The loading, offline and error states of a query. Cached data stays visible when a refetch fails. */
export function QueryBoundary<Data>({ query, children }: Props<Data>): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const { data, error } = query;
  const isOffline = !useIsOnline() || hasErrorCode(error, "NETWORK_ERROR");
  const refetch = (): void => void query.refetch();
  const failure = error && <FailureMessage error={error} onRetry={refetch} />;

  if (data === undefined) {
    if (!isOffline) return failure ?? <Spinner />;
    const retryButton = <Button icon="refresh" label={t("common.retry")} onPress={refetch} />;
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t("common.offline")}
        message={t("common.offlineWithoutData")}
        action={retryButton}
      />
    );
  }
  return (
    <>
      {isOffline ? (
        <Notice
          tone="neutral"
          icon="cloud-offline-outline"
          message={t("common.offlineDataAge", { time: formatDateTime(new Date(query.dataUpdatedAt).toISOString()) })}
        />
      ) : (
        failure
      )}
      {children(data)}
    </>
  );
}
