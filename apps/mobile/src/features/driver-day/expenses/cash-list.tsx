import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card, EmptyState, ListRow, SegmentedControl, Text } from "@/components/ui";
import { CardList } from "@/components/ui/card-list";
import { ExpenseRow } from "@/features/service-records";
import { useServiceLabels } from "@/hooks/use-service-labels";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { useFormatter } from "@/services/i18n/use-formatter";
import type { MonthCash } from "../hooks/use-month-cash";
import { CashSummary } from "./cash-summary";

const LIST_NAMES = ["expenses", "collections"] as const;

type ListName = (typeof LIST_NAMES)[number];
type Item = MonthCash[ListName][number];
type Props = { cash: MonthCash };

export function CashList({ cash }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatter();
  const { describeTrip } = useServiceLabels();
  const openScreen = useOpenScreen();
  const [listName, setListName] = useState<ListName>("expenses");
  const options = LIST_NAMES.map((value) => ({ value, label: t(`driverDay.cash.lists.${value}`) }));

  const renderCard = (item: Item): ReactNode => (
    <Card key={item.id} isFlush>
      {"category" in item ? (
        <ExpenseRow expense={item} />
      ) : (
        <ListRow
          icon="cash-outline"
          title={describeTrip(item)}
          subtitle={formatDate(item.start, "short")}
          accessory={<Text variant="strong">{formatAmount(item.amount)}</Text>}
          onPress={() => openScreen("DriverService", { id: item.id })}
        />
      )}
    </Card>
  );

  return (
    <CardList<Item>
      items={cash[listName]}
      renderCard={renderCard}
      header={
        <>
          <CashSummary cash={cash} />
          <SegmentedControl label={t("common.show")} options={options} value={listName} onChange={setListName} />
        </>
      }
      ListEmptyComponent={
        <EmptyState
          icon="wallet-outline"
          title={t("driverDay.cash.emptyTitle")}
          message={t(`driverDay.cash.emptyMessages.${listName}`)}
        />
      }
    />
  );
}
