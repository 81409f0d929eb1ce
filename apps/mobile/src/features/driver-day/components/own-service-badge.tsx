import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ServiceStateBadge, StatusBadge } from "@/components/ui";
import type { OwnService } from "@/services/outbox/apply-entries";

type Props = { service: OwnService };

export function OwnServiceBadge({ service: { state, isWithdrawn } }: Props): ReactNode {
  const { t } = useTranslation();
  return isWithdrawn ? (
    <StatusBadge tone="neutral" label={t("driverDay.withdrawn")} />
  ) : (
    <ServiceStateBadge state={state} />
  );
}
