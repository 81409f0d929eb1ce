import { vehicleEndpoints, type Vehicle } from "@traslia/shared/contract/vehicles";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { createRecordScreen, NEW_RECORD_ID, RecordRemoval } from "@/components/records";
import { Button, Card, DetailRow, ListRow, Screen } from "@/components/ui";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { useFormatter } from "@/services/i18n/use-formatter";
import { DocumentsCard } from "../components/documents-card";
import { MaintenanceLogCard } from "../components/maintenance-log-card";
import { MaintenanceWindowsCard } from "../components/maintenance-windows-card";
import { ResourceServicesCard } from "../components/resource-services-card";
import { ResourceStatusBadge } from "../components/resource-status-badge";
import { UnassignServicesPrompt } from "../components/unassign-services-prompt";
import { VehicleUsageCard } from "../components/vehicle-usage-card";
import { describeVehicle } from "../describe-vehicle";
import { useResourceServices } from "../hooks/use-resource-services";
import { VehicleEditorScreen } from "./vehicle-editor-screen";

type Props = { record: Vehicle | undefined };

function VehicleRecord({ record: vehicle }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatKm } = useFormatter();
  const openScreen = useOpenScreen();
  const { services, uncoveredServices } = useResourceServices(vehicle);
  if (!vehicle) return <VehicleEditorScreen id={NEW_RECORD_ID} />;

  const { id, odometerKm } = vehicle;
  const { label, description } = describeVehicle(vehicle);
  return (
    <Screen
      title={label}
      subtitle={description}
      footer={uncoveredServices.length > 0 && <UnassignServicesPrompt services={uncoveredServices} />}
      actions={
        <Button
          isIconOnly
          icon="create-outline"
          label={t("common.edit")}
          onPress={() => openScreen("VehicleEditor", { id })}
        />
      }
    >
      <Card isFlush>
        <ListRow
          icon="speedometer-outline"
          title={odometerKm === null ? t("fleet.noOdometer") : formatKm(odometerKm)}
          subtitle={t("fleet.odometerHint")}
          accessory={<ResourceStatusBadge resource={vehicle} />}
        />
        <DetailRow label={t("fields.notes")} value={vehicle.notes} />
      </Card>
      <ResourceServicesCard services={services} />
      <DocumentsCard ownerType="vehicle" ownerId={id} />
      <MaintenanceLogCard vehicle={vehicle} />
      <MaintenanceWindowsCard vehicleId={id} />
      <VehicleUsageCard vehicleId={id} />
      <RecordRemoval endpoints={vehicleEndpoints} record={vehicle} name={label} />
    </Screen>
  );
}

export const VehicleScreen = createRecordScreen(vehicleEndpoints.get, VehicleRecord);
