import type { AuditLogEntry } from "@traslia/shared/contract/audit-log";
import type { ServiceHistoryAction } from "@traslia/shared/domain/services/history-actions";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card, Column, joinParts, Text } from "@/components/ui";
import { useFormatter } from "@/services/i18n/use-formatter";
import { useChangeDescription } from "../hooks/use-change-description";

type Props = { entry: AuditLogEntry };

export function AuditEntryCard({ entry }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const describeChanges = useChangeDescription();
  const { entity, action, subject, at, userName, reason } = entry;
  const title =
    entity === "services"
      ? t(`services.historyActions.${action as ServiceHistoryAction}`)
      : (t(`auditLog.events.${entity}`, { returnObjects: true }) as Record<string, string>)[action];

  return (
    <Card>
      <Column gap="xs">
        <Column gap="none">
          <Text variant="strong">
            {entity === "services" ? joinParts(t("auditLog.service", { subject }), title) : joinParts(title, subject)}
          </Text>
          <Text variant="detail">
            {joinParts(formatDateTime(at), userName ?? t("services.automaticChange"), reason)}
          </Text>
        </Column>
        {describeChanges(entry).map((line) => (
          <Text key={line}>{line}</Text>
        ))}
      </Column>
    </Card>
  );
}
