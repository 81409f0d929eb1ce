import { formatPlate } from "@traslia/shared/domain/input/normalize-text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RecordListScreen } from "@/components/records";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { useFormatter } from "@/services/i18n/use-formatter";
import { ResourceStatusBadge } from "../components/resource-status-badge";
import { WorstDocumentBadge } from "../components/worst-document-badge";
import { describeVehicle } from "../describe-vehicle";
import { useVehicles } from "../hooks/use-fleet";

export function VehiclesScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatKm } = useFormatter();
  const openScreen = useOpenScreen();
  return (
    <RecordListScreen
      query={useVehicles()}
      icon="car-outline"
      texts={t("fleet.vehicles", { returnObjects: true })}
      onOpen={(id) => openScreen("Vehicle", { id })}
      onImport={() => openScreen("Import", { kind: "vehicles" })}
      getSearchValues={({ plate, model }) => [plate, model]}
      getCardContent={(vehicle) => ({
        title: formatPlate(vehicle.plate),
        subtitle: describeVehicle(vehicle).description,
        accessory: (
          <>
            <WorstDocumentBadge expiries={vehicle.documentExpiries} />
            <ResourceStatusBadge resource={vehicle} />
          </>
        ),
      })}
      columns={[
        { title: t("fleet.plate"), renderCell: ({ plate }) => formatPlate(plate) },
        { title: t("fleet.model"), flex: 1.5, renderCell: ({ model }) => model },
        { title: t("fleet.seats"), renderCell: ({ seats }) => String(seats) },
        {
          title: t("fleet.odometer"),
          renderCell: ({ odometerKm }) => odometerKm !== null && formatKm(odometerKm),
        },
        {
          title: t("documents.title"),
          flex: 2.5,
          renderCell: (vehicle) => <WorstDocumentBadge expiries={vehicle.documentExpiries} />,
        },
        { title: t("fields.status"), renderCell: (vehicle) => <ResourceStatusBadge resource={vehicle} /> },
      ]}
    />
  );
}
