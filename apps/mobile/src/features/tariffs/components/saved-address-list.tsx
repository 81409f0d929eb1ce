import { savedAddressEndpoints } from "@traslia/shared/contract/addresses";
import { indexById } from "@traslia/shared/domain/collections";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RecordListScreen } from "@/components/records";
import { joinParts } from "@/components/ui";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { useApiList } from "@/services/api/queries";
import { useZones } from "../hooks/use-zones";

type Props = { tabs: ReactNode };

export function SavedAddressList({ tabs }: Props): ReactNode {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const zonesById = indexById(useZones().data ?? []);
  return (
    <RecordListScreen
      query={useApiList(savedAddressEndpoints.list)}
      tabs={tabs}
      icon="bookmark-outline"
      texts={t("tariffs.lists.addresses", { returnObjects: true })}
      onOpen={(id) => openScreen("SavedAddress", { id })}
      getSearchValues={({ address, aliases, municipalityName }) => [address, municipalityName, ...aliases]}
      getCardContent={({ address, aliases, municipalityName }) => ({
        title: address,
        subtitle: joinParts(municipalityName, ...aliases),
      })}
      columns={[
        { title: t("fields.address"), flex: 2, renderCell: ({ address }) => address },
        { title: t("tariffs.aliases"), flex: 2, renderCell: ({ aliases }) => joinParts(...aliases) },
        { title: t("tariffs.municipality"), renderCell: ({ municipalityName }) => municipalityName },
        {
          title: t("tariffs.zone"),
          renderCell: ({ zoneId }) => zonesById.get(zoneId)?.name ?? t("tariffs.zoneOfMunicipality"),
        },
      ]}
    />
  );
}
