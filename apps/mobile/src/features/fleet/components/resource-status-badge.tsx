import type { Driver } from "@traslia/shared/contract/drivers";
import type { Vehicle } from "@traslia/shared/contract/vehicles";
import { checkFleetRecord } from "@traslia/shared/domain/assignment/check-fleet-record";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StatusBadge } from "@/components/ui";
import { useNowMs, useToday } from "@/hooks/use-now";
import { useFormatter } from "@/services/i18n/use-formatter";

const TONE_BY_STATUS = { available: "success", on_service: "active", off: "neutral" } as const;

type Props = { resource: Driver | Vehicle };

/** The status of a driver or vehicle or, where there is one, the reason why it cannot take a service now. */
export function ResourceStatusBadge({ resource }: Props): ReactNode {
  const { t } = useTranslation();
  const startMs = useNowMs();
  const calendar = { timeZone: useFormatter().timeZone, today: useToday() };
  const { status } = resource;
  const [issue] = status === "on_service" ? [] : checkFleetRecord(resource, { startMs, endMs: startMs + 1 }, calendar);

  if (issue?.document) return <StatusBadge tone="error" label={t("fleet.blocked")} />;
  if (issue)
    return (
      <StatusBadge tone="neutral" label={t(issue.cause ? `fleet.offCauses.${issue.cause}` : "records.archived")} />
    );
  return <StatusBadge tone={TONE_BY_STATUS[status]} label={t(`fleet.statuses.${status}`)} />;
}
