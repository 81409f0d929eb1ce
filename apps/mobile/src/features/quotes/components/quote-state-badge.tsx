import type { QuoteState } from "@traslia/shared/domain/quotes/quote-states";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StatusBadge } from "@/components/ui";
import type { Tone } from "@/theme/tokens";

const TONE_BY_STATE: Record<QuoteState, Tone> = {
  draft: "warning",
  sent: "active",
  accepted: "success",
  rejected: "neutral",
  expired: "error",
};

type Props = { state: QuoteState };

export function QuoteStateBadge({ state }: Props): ReactNode {
  const { t } = useTranslation();
  return <StatusBadge tone={TONE_BY_STATE[state]} label={t(`quotes.states.${state}`)} />;
}
