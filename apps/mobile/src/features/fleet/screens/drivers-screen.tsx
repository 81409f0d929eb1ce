import type { Driver } from "@traslia/shared/contract/drivers";
import { indexById } from "@traslia/shared/domain/collections";
import { formatPhone } from "@traslia/shared/domain/input/normalize-phone";
import { formatPlate } from "@traslia/shared/domain/input/normalize-text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RecordListScreen } from "@/components/records";
import { joinParts } from "@/components/ui";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { ResourceStatusBadge } from "../components/resource-status-badge";
import { WorstDocumentBadge } from "../components/worst-document-badge";
import { useDrivers, useVehicles } from "../hooks/use-fleet";

export function DriversScreen(): ReactNode {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const vehiclesById = indexById(useVehicles().data ?? []);
  const getPlate = (driver: Driver): string => formatPlate(vehiclesById.get(driver.defaultVehicleId)?.plate ?? "");

  return (
    <RecordListScreen
      query={useDrivers()}
      icon="people-outline"
      texts={t("fleet.drivers", { returnObjects: true })}
      onOpen={(id) => openScreen("Driver", { id })}
      onImport={() => openScreen("Import", { kind: "drivers" })}
      getSearchValues={(driver) => [driver.name, driver.phone, getPlate(driver)]}
      getCardContent={(driver) => ({
        title: driver.name,
        subtitle: joinParts(getPlate(driver), formatPhone(driver.phone)),
        accessory: (
          <>
            <WorstDocumentBadge expiries={driver.documentExpiries} />
            <ResourceStatusBadge resource={driver} />
          </>
        ),
      })}
      columns={[
        { title: t("fields.name"), flex: 1.5, renderCell: ({ name }) => name },
        { title: t("fields.phone"), renderCell: ({ phone }) => formatPhone(phone) },
        { title: t("fleet.defaultVehicle"), renderCell: getPlate },
        { title: t("fleet.account"), renderCell: ({ accountStatus }) => t(`fleet.accountStatuses.${accountStatus}`) },
        {
          title: t("documents.title"),
          flex: 2.5,
          renderCell: (driver) => <WorstDocumentBadge expiries={driver.documentExpiries} />,
        },
        { title: t("fields.status"), renderCell: (driver) => <ResourceStatusBadge resource={driver} /> },
      ]}
    />
  );
}
