import { errorLogEndpoints } from "@traslia/shared/contract/error-logs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryBoundary } from "@/components/feedback";
import { Card, DetailRow, Screen, Text } from "@/components/ui";
import { useApiQuery } from "@/services/api/queries";
import { useFormatter } from "@/services/i18n/use-formatter";

type Props = { id: string };

export function ErrorLogScreen({ id }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  return (
    <Screen title={t("errorLogs.entry")}>
      <QueryBoundary query={useApiQuery(errorLogEndpoints.get, { params: { id } })}>
        {(entry) => (
          <>
            <Card isFlush>
              <DetailRow label={t("errorLogs.reference")} value={entry.id} />
              <DetailRow label={t("fields.date")} value={formatDateTime(entry.at)} />
              <DetailRow label={t("users.user")} value={entry.userName} />
              <DetailRow label={t("errorLogs.screen")} value={entry.screen} />
              <DetailRow label={t("errorLogs.message")} value={entry.message} />
            </Card>
            {entry.stack !== null && (
              <Card title={t("errorLogs.stack")} icon="code-slash-outline">
                <Text selectable variant="detail">
                  {entry.stack}
                </Text>
              </Card>
            )}
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
