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

type Props = { state: ServiceState };

export function ServiceStateBadge({ state }: Props): ReactNode {
  const { t } = useTranslation();
  return <StatusBadge tone={TONE_BY_SERVICE_STATE[state]} label={t(`services.states.${state}`)} />;
}
