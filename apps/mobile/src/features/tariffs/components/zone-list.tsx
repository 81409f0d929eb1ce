import type { Zone } from "@traslia/shared/contract/zones";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RecordListScreen } from "@/components/records";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { useZones } from "../hooks/use-zones";

type Props = { tabs: ReactNode };

export function ZoneList({ tabs }: Props): ReactNode {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const describeMembers = (zone: Zone): string =>
    [...zone.airportCodes, ...zone.municipalityNames].join(", ") || t("tariffs.onlySavedAddresses");
  return (
    <RecordListScreen
      query={useZones()}
      tabs={tabs}
      icon="map-outline"
      texts={t("tariffs.lists.zones", { returnObjects: true })}
      onOpen={(id) => openScreen("Zone", { id })}
      getSearchValues={(zone) => [zone.name, describeMembers(zone)]}
      getCardContent={(zone) => ({ title: zone.name, subtitle: describeMembers(zone) })}
      columns={[
        { title: t("fields.name"), renderCell: ({ name }) => name },
        { title: t("tariffs.members"), flex: 2, renderCell: describeMembers },
      ]}
    />
  );
}
