import type { Service } from "@traslia/shared/contract/services";
import type { ServiceState } from "@traslia/shared/domain/services/service-states";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Tone } from "@/theme/tokens";
import { StatusBadge } from "./status-badge";

export const TONE_BY_SERVICE_STATE: Record<ServiceState, Tone> = {
  draft: "warning",
  assigned: "pending",
  confirmed: "confirmed",
  started: "active",
  closed: "success",
  cancelled: "neutral",
};

type Props = { state: ServiceState; outcome?: Service["outcome"] };

export function ServiceStateBadge({ state, outcome }: Props): ReactNode {
  const { t } = useTranslation();
  if (state === "closed" && outcome === "no_show")
    return <StatusBadge tone="neutral" label={t("services.outcomes.no_show")} />;
  return <StatusBadge tone={TONE_BY_SERVICE_STATE[state]} label={t(`services.states.${state}`)} />;
}
