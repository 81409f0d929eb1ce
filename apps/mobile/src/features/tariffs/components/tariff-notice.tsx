import type { TariffPrice } from "@traslia/shared/contract/tariffs";
import { getGrossAmount } from "@traslia/shared/domain/money/vat";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { joinParts, Notice } from "@/components/ui";
import { useFormatter } from "@/services/i18n/use-formatter";

type Props = { label: string; tariffPrice: TariffPrice; vatRate: number; action?: ReactNode };

export function TariffNotice({ label, tariffPrice, vatRate, action }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();
  const parts = (["price", "nightSurcharge", "extrasPrice"] as const)
    .filter((name) => name === "price" || tariffPrice[name] > 0)
    .map((name) =>
      t(`tariffs.breakdown.${name}`, { label, amount: formatAmount(getGrossAmount(tariffPrice[name], vatRate)) }),
    );
  return <Notice tone="confirmed" icon="pricetag-outline" message={joinParts(...parts)} action={action} />;
}
