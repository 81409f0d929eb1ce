import type { FleetDocument } from "@traslia/shared/contract/documents";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StatusBadge } from "@/components/ui";

const BADGE_BY_STATUS = {
  valid: { tone: "success", icon: "shield-checkmark" },
  expiring: { tone: "warning", icon: "warning" },
  expired: { tone: "error" },
  superseded: { tone: "neutral" },
  none: { tone: "neutral" },
} as const;

type Props = { status: FleetDocument["status"] | "none" };

export function DocumentStatusBadge({ status }: Props): ReactNode {
  const { t } = useTranslation();
  return <StatusBadge {...BADGE_BY_STATUS[status]} label={t(`documents.statuses.${status}`)} />;
}
