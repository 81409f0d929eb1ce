import type { Service } from "@traslia/shared/contract/services";
import { indexById } from "@traslia/shared/domain/collections";
import { formatPlate } from "@traslia/shared/domain/input/normalize-text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, joinParts } from "@/components/ui";
import { DataList } from "@/components/ui/data-list";
import { useVehicles } from "@/features/fleet";
import { useServiceLabels } from "@/hooks/use-service-labels";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { listVtcProblems } from "../vtc-problems";
import { VtcBadge } from "./vtc-badge";

type Props = { services: Service[] };

function describeResult(service: Service): string {
  return listVtcProblems(service)[0]?.message ?? service.vtcRef ?? "";
}

export function VtcDayList({ services }: Props): ReactNode {
  const { t } = useTranslation();
  const { describeTrip } = useServiceLabels();
  const openScreen = useOpenScreen();
  const vehiclesById = indexById(useVehicles().data ?? []);
  const describeVehicle = ({ state, vehicleId }: Service): string =>
    state === "draft" ? t("services.states.draft") : formatPlate(vehiclesById.get(vehicleId)?.plate ?? "");

  return (
    <DataList
      items={services}
      columns={[
        { title: t("services.service"), flex: 2, renderCell: describeTrip },
        { title: t("fields.vehicle"), renderCell: describeVehicle },
        { title: t("vtc.day.status"), flex: 1.2, renderCell: (service) => <VtcBadge service={service} /> },
        { title: t("vtc.day.detail"), flex: 3, renderCell: describeResult },
      ]}
      getCardContent={(service) => ({
        title: describeTrip(service),
        subtitle: joinParts(describeVehicle(service), describeResult(service)),
        accessory: <VtcBadge service={service} />,
      })}
      onPressItem={({ id }) => openScreen("ServiceVtc", { id })}
      emptyState={
        <EmptyState
          icon="shield-checkmark-outline"
          title={t("vtc.day.emptyTitle")}
          message={t("vtc.day.emptyMessage")}
        />
      }
    />
  );
}
