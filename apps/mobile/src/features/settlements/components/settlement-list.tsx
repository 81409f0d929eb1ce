import { settlementEndpoints, type SettlementFilter } from "@traslia/shared/contract/settlement-endpoints";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryBoundary } from "@/components/feedback";
import { formatPeriod } from "@/components/period";
import { Text } from "@/components/ui";
import { DataList } from "@/components/ui/data-list";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { useApiPages } from "@/services/api/queries";
import { useFormatter } from "@/services/i18n/use-formatter";
import { useCanSettle } from "../hooks/use-can-settle";
import { SettlementStateBadge } from "./settlement-state-badge";

const PAGE_SIZE = 100;

type Props = { filter: SettlementFilter; emptyState: ReactNode };

export function SettlementList({ filter, emptyState }: Props): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const canSettle = useCanSettle();
  const openScreen = useOpenScreen();
  const query = useApiPages(settlementEndpoints.list, { query: { ...filter, limit: PAGE_SIZE } });

  return (
    <QueryBoundary query={query}>
      {(settlements) => (
        <DataList
          items={settlements}
          emptyState={emptyState}
          onEndReached={query.fetchNextPage}
          onPressItem={({ id }) => openScreen("Settlement", { id })}
          getCardContent={(settlement) => ({
            title: canSettle ? settlement.partyName : settlement.number,
            subtitle: formatPeriod(settlement, formatter),
            accessory: (
              <>
                <Text variant="strong">{formatter.formatAmount(settlement.total)}</Text>
                <SettlementStateBadge state={settlement.state} />
              </>
            ),
          })}
          columns={[
            { title: t("settlements.number"), renderCell: ({ number }) => number },
            { title: t("fields.name"), flex: 2, renderCell: ({ partyName }) => partyName },
            { title: t("settlements.partyType"), flex: 0.8, renderCell: ({ partyType }) => t(`fields.${partyType}`) },
            { title: t("settlements.period"), flex: 1.6, renderCell: (item) => formatPeriod(item, formatter) },
            {
              title: t("settlements.total"),
              isNumeric: true,
              renderCell: ({ total }) => formatter.formatAmount(total),
            },
            { title: t("fields.status"), flex: 0.9, renderCell: ({ state }) => <SettlementStateBadge state={state} /> },
          ]}
        />
      )}
    </QueryBoundary>
  );
}
