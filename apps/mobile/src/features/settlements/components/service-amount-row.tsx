import type { SettlementItem } from "@traslia/shared/contract/settlements";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card, joinParts, ListRow, StatusBadge, Text } from "@/components/ui";
import { useServiceLabels } from "@/hooks/use-service-labels";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { useFormatter } from "@/services/i18n/use-formatter";
import { useCanSettle } from "../hooks/use-can-settle";

type Props = Pick<SettlementItem, "serviceId" | "start" | "pickup" | "dropoff" | "baseAmount" | "rate" | "amount"> & {
  description: string;
  isAdjustment?: boolean;
};

/** A settlement item or a commission. The office can open its service. */
export function ServiceAmountRow({ description, rate, baseAmount, ...item }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDate, formatNumber } = useFormatter();
  const { describeRoute } = useServiceLabels();
  const openScreen = useOpenScreen();
  const canSettle = useCanSettle();
  return (
    <Card isFlush>
      <ListRow
        title={joinParts(formatDate(item.start, "dayMonth"), describeRoute(item))}
        subtitle={joinParts(
          description,
          rate === null ? null : `${formatNumber(rate)}\u00a0%\u00a0×\u00a0${formatAmount(baseAmount)}`,
        )}
        accessory={
          <>
            <Text variant="strong">{formatAmount(item.amount)}</Text>
            {item.isAdjustment && <StatusBadge tone="pending" label={t("settlements.adjustment")} />}
          </>
        }
        onPress={canSettle ? () => openScreen("Service", { id: item.serviceId }) : undefined}
      />
    </Card>
  );
}
