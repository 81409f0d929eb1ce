import { driverEndpoints, type Driver } from "@traslia/shared/contract/drivers";
import { formatPhone } from "@traslia/shared/domain/input/normalize-phone";
import { formatPlate } from "@traslia/shared/domain/input/normalize-text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { createRecordScreen, NEW_RECORD_ID, RecordRemoval } from "@/components/records";
import { Button, Card, ContactButtons, DetailRow, ListRow, Row, Screen } from "@/components/ui";
import { DriverAccountCard } from "@/features/users";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { AbsencesCard } from "../components/absences-card";
import { DocumentsCard } from "../components/documents-card";
import { ResourceServicesCard } from "../components/resource-services-card";
import { ResourceStatusBadge } from "../components/resource-status-badge";
import { ShiftsCard } from "../components/shifts-card";
import { UnassignServicesPrompt } from "../components/unassign-services-prompt";
import { useVehicle } from "../hooks/use-fleet";
import { useResourceServices } from "../hooks/use-resource-services";
import { DriverEditorScreen } from "./driver-editor-screen";

type Props = { record: Driver | undefined };

function DriverRecord({ record: driver }: Props): ReactNode {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const vehicle = useVehicle(driver?.defaultVehicleId);
  const { services, uncoveredServices } = useResourceServices(driver);
  if (!driver) return <DriverEditorScreen id={NEW_RECORD_ID} />;

  const { id, name, phone } = driver;
  return (
    <Screen
      title={name}
      footer={uncoveredServices.length > 0 && <UnassignServicesPrompt services={uncoveredServices} />}
      actions={
        <Button
          isIconOnly
          icon="create-outline"
          label={t("common.edit")}
          onPress={() => openScreen("DriverEditor", { id })}
        />
      }
    >
      <Card isFlush>
        <ListRow
          icon="car-outline"
          title={vehicle ? formatPlate(vehicle.plate) : t("assignment.noVehicle")}
          subtitle={vehicle?.model}
          accessory={<ResourceStatusBadge resource={driver} />}
        />
        {phone && (
          <ListRow
            icon="phone-portrait-outline"
            title={formatPhone(phone)}
            accessory={
              <Row>
                <ContactButtons phone={phone} />
              </Row>
            }
          />
        )}
        <DetailRow label={t("fields.taxId")} value={driver.taxId} />
        <DetailRow label={t("fleet.account")} value={t(`fleet.accountStatuses.${driver.accountStatus}`)} />
        <DetailRow label={t("fields.notes")} value={driver.notes} />
      </Card>
      <ResourceServicesCard services={services} />
      <DocumentsCard ownerType="driver" ownerId={id} />
      <ShiftsCard driver={driver} />
      <AbsencesCard driverId={id} />
      <DriverAccountCard driver={driver} />
      <RecordRemoval endpoints={driverEndpoints} record={driver} name={name} />
    </Screen>
  );
}

export const DriverScreen = createRecordScreen(driverEndpoints.get, DriverRecord);
