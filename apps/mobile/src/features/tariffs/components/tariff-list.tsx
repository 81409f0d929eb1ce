import { tariffEndpoints, type Tariff } from "@traslia/shared/contract/tariffs";
import { indexById } from "@traslia/shared/domain/collections";
import { getGrossAmount } from "@traslia/shared/domain/money/vat";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RecordListScreen } from "@/components/records";
import { joinParts } from "@/components/ui";
import { useAgencies, useClients } from "@/features/customers";
import { useCompany } from "@/features/settings";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { useApiList } from "@/services/api/queries";
import { useFormatter } from "@/services/i18n/use-formatter";
import { useZones } from "../hooks/use-zones";

/** Hermes creates a collator for every `localeCompare` call. */
const collator = new Intl.Collator("es");

type Props = { tabs: ReactNode };

export function TariffList({ tabs }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatPercentage } = useFormatter();
  const openScreen = useOpenScreen();
  const vatRate = useCompany().data?.defaultVat;
  const recordsById = indexById(
    [useZones(), useAgencies(), useClients()].flatMap<{ id: string; name: string }>(({ data }) => data ?? []),
  );
  const getName = (id: string | null): string => recordsById.get(id)?.name ?? "";

  function describeRoute({ originZoneId, destinationZoneId, isBidirectional }: Tariff): string {
    return `${getName(originZoneId)} ${isBidirectional ? "⇄" : "→"} ${getName(destinationZoneId)}`;
  }

  function describeCustomer({ clientId, agencyId }: Tariff): string {
    return clientId || agencyId ? joinParts(getName(clientId), getName(agencyId)) : t("tariffs.general");
  }

  function describePrices({ priceBands }: Tariff): string {
    if (vatRate === undefined) return "";
    return joinParts(
      ...priceBands.map((band) =>
        t("tariffs.band", { ...band, amount: formatAmount(getGrossAmount(band.price, vatRate)) }),
      ),
    );
  }

  const query = useApiList(tariffEndpoints.list, undefined, {
    select: (tariffs) =>
      [...tariffs].sort((left, right) => collator.compare(describeRoute(left), describeRoute(right))),
  });
  return (
    <RecordListScreen
      query={query}
      tabs={tabs}
      icon="pricetags-outline"
      texts={t("tariffs.lists.tariffs", { returnObjects: true })}
      onOpen={(id) => openScreen("Tariff", { id })}
      getSearchValues={(tariff) => [describeRoute(tariff), describeCustomer(tariff)]}
      getCardContent={(tariff) => ({
        title: describeRoute(tariff),
        subtitle: `${describeCustomer(tariff)}\n${describePrices(tariff)}`,
      })}
      columns={[
        { title: t("tariffs.route"), flex: 4, renderCell: describeRoute },
        { title: t("tariffs.customer"), flex: 2, renderCell: describeCustomer },
        { title: t("tariffs.grossPrices"), flex: 4, renderCell: describePrices },
        {
          title: t("services.fields.durationMinutes"),
          isNumeric: true,
          renderCell: ({ durationMinutes }) => durationMinutes && `${durationMinutes} min`,
        },
        {
          title: t("tariffs.night"),
          isNumeric: true,
          renderCell: ({ nightSurchargeRate: rate }) => (rate > 0 ? `+${formatPercentage(rate)}` : null),
        },
      ]}
    />
  );
}
