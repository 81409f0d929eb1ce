import { maintenanceEntryEndpoints, type MaintenanceEntry } from "@traslia/shared/contract/maintenance";
import type { Vehicle } from "@traslia/shared/contract/vehicles";
import { getMaintenanceStatus } from "@traslia/shared/domain/fleet/maintenance";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { joinParts, StatusBadge, Text } from "@/components/ui";
import type { ListRowContent } from "@/components/ui/list-row";
import { useCompany } from "@/features/settings";
import { useToday } from "@/hooks/use-now";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { useApiList } from "@/services/api/queries";
import { describeNextDue } from "@/services/i18n/describe-fleet";
import { useFormatter } from "@/services/i18n/use-formatter";
import { EntryListCard } from "./entry-list-card";

type Props = { vehicle: Vehicle };

export function MaintenanceLogCard({ vehicle: { id: vehicleId, odometerKm } }: Props): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const openScreen = useOpenScreen();
  const readings = { odometerKm, today: useToday(), reminderDays: useCompany().data?.reminderDays ?? 0 };

  function getRowContent(entry: MaintenanceEntry): ListRowContent {
    const status = entry.isSuperseded ? "valid" : getMaintenanceStatus(entry, readings);
    return {
      title: joinParts(t(`maintenance.kinds.${entry.kind}`), entry.description),
      subtitle: joinParts(
        formatter.formatDate(entry.date),
        entry.odometerKm !== null && formatter.formatKm(entry.odometerKm),
        !entry.isSuperseded && describeNextDue(entry, formatter),
      ),
      accessory: (
        <>
          {entry.cost !== null && <Text variant="strong">{formatter.formatAmount(entry.cost)}</Text>}
          {status !== "valid" && (
            <StatusBadge
              tone={status === "expired" ? "error" : "warning"}
              label={t(`maintenance.statuses.${status}`)}
            />
          )}
        </>
      ),
    };
  }

  return (
    <EntryListCard
      query={useApiList(maintenanceEntryEndpoints.list, { query: { vehicleId } })}
      icon="build-outline"
      texts={t("maintenance.log", { returnObjects: true })}
      getRowContent={getRowContent}
      onOpen={(id) => openScreen("MaintenanceEntry", { id, vehicleId })}
    />
  );
}
