import { serviceEndpoints } from "@traslia/shared/contract/service-endpoints";
import type { ServiceHistoryAction } from "@traslia/shared/domain/services/history-actions";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryBoundary } from "@/components/feedback";
import { Card, Column, joinParts, Text } from "@/components/ui";
import { useApiList } from "@/services/api/queries";
import { useFormatter } from "@/services/i18n/use-formatter";
import { useFieldFormatters } from "./use-field-formatters";

type Props = { serviceId: string };

export function HistoryCard({ serviceId }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const { isDisplayedField, formatField } = useFieldFormatters();
  const query = useApiList(serviceEndpoints.listHistory, { params: { id: serviceId } });

  function renderChange([field, { from, to }]: [string, { from: unknown; to: unknown }]): ReactNode {
    if (!isDisplayedField(field)) return null;
    return (
      <Text
        key={field}
      >{`${t(`services.fields.${field}`)}: ${formatField(field, from) ?? "—"} → ${formatField(field, to) ?? "—"}`}</Text>
    );
  }

  return (
    <Card title={t("services.history")} icon="reader-outline">
      <QueryBoundary query={query}>
        {(entries) =>
          entries.map(({ id, action, at, userName, reason, changes }) => (
            <Column key={id} gap="none">
              <Text variant="strong">
                {joinParts(t(`services.historyActions.${action as ServiceHistoryAction}`), reason)}
              </Text>
              <Text variant="detail">{joinParts(formatDateTime(at), userName ?? t("services.automaticChange"))}</Text>
              {action !== "create" && Object.entries(changes).map(renderChange)}
            </Column>
          ))
        }
      </QueryBoundary>
    </Card>
  );
}
