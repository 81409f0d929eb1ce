import type { RecordStatus } from "@traslia/shared/domain/verifactu/record-status";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StatusBadge } from "@/components/ui";

const TONE_BY_STATUS = {
  pending: "neutral",
  accepted: "success",
  accepted_with_errors: "warning",
  rejected: "error",
} as const;

type Props = { status: RecordStatus };

export function RecordStatusBadge({ status }: Props): ReactNode {
  const { t } = useTranslation();
  return <StatusBadge label={t(`verifactu.statuses.${status}`)} tone={TONE_BY_STATUS[status]} />;
}
