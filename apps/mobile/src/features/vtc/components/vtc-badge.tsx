import type { Service } from "@traslia/shared/contract/services";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StatusBadge } from "@/components/ui";
import { getVtcDisplayStatus, TONE_BY_DISPLAY_STATUS } from "../vtc-display-status";

type Props = {
  service: Service;
  /** Among other badges: names the register, and appears only if the office has to act. */
  isWarningOnly?: boolean;
};

export function VtcBadge({ service, isWarningOnly }: Props): ReactNode {
  const { t } = useTranslation();
  const status = getVtcDisplayStatus(service);
  const tone = TONE_BY_DISPLAY_STATUS[status];
  if (isWarningOnly && tone !== "error") return null;

  const label = t(`vtc.statuses.${status}`);
  return <StatusBadge tone={tone} label={isWarningOnly ? t("vtc.badge", { status: label.toLowerCase() }) : label} />;
}
