import type { QuoteSummary } from "@traslia/shared/contract/quotes";
import type { QuoteState } from "@traslia/shared/domain/quotes/quote-states";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MetricCard, Row } from "@/components/ui";
import { useFormatter } from "@/services/i18n/use-formatter";
import { useScreenFrame } from "@/theme/screen-frame";

type Props = { summary: QuoteSummary; onSelect: (state: QuoteState) => void };

export function QuoteFigures({ summary, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();
  const { isWide } = useScreenFrame();
  const states = isWide ? (["draft", "sent", "accepted", "expired"] as const) : (["sent", "accepted"] as const);
  return (
    <Row isWrapping gap="md">
      {states.map((state) => (
        <MetricCard
          key={state}
          value={formatAmount(summary[state]?.total ?? 0)}
          label={`${t(`quotes.figures.${state}`)} (${summary[state]?.count ?? 0})`}
          onPress={() => onSelect(state)}
        />
      ))}
    </Row>
  );
}
