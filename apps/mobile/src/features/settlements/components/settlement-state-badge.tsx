import type { Settlement } from "@traslia/shared/contract/settlements";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StatusBadge } from "@/components/ui";

const TONE_BY_STATE = { issued: "warning", paid: "success", voided: "neutral" } as const;

type Props = Pick<Settlement, "state">;

export function SettlementStateBadge({ state }: Props): ReactNode {
  const { t } = useTranslation();
  return <StatusBadge tone={TONE_BY_STATE[state]} label={t(`settlements.states.${state}`)} />;
}
