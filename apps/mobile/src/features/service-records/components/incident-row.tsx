import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { joinParts } from "@/components/ui";
import { useFormatter } from "@/services/i18n/use-formatter";
import type { ListedIncident } from "@/services/outbox/local-schedule";
import { RecordRow } from "./record-row";

type Props = { incident: ListedIncident; driverName?: string };

export function IncidentRow({ incident, driverName }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  return (
    <RecordRow
      icon="warning-outline"
      title={incident.text}
      subtitle={joinParts(formatDateTime(incident.at), driverName)}
      fileId={incident.photoFileId}
      fileLabel={t("serviceRecords.photo")}
      isPending={incident.isPending}
    />
  );
}
