import { maintenanceWindowEndpoints } from "@traslia/shared/contract/maintenance";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { useApiList } from "@/services/api/queries";
import { useFormatter } from "@/services/i18n/use-formatter";
import { EntryListCard } from "./entry-list-card";

type Props = { vehicleId: string };

export function MaintenanceWindowsCard({ vehicleId }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDateTime, formatTime } = useFormatter();
  const openScreen = useOpenScreen();
  return (
    <EntryListCard
      query={useApiList(maintenanceWindowEndpoints.list, { query: { vehicleId } })}
      icon="construct-outline"
      texts={t("maintenance.windows", { returnObjects: true })}
      getRowContent={({ start, end, notes }) => ({
        title: `${formatDateTime(start)} – ${formatDate(start) === formatDate(end) ? formatTime(end) : formatDateTime(end)}`,
        subtitle: notes,
      })}
      onOpen={(id) => openScreen("MaintenanceWindow", { id, vehicleId })}
    />
  );
}
