import type { Driver } from "@traslia/shared/contract/drivers";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StatusBadge } from "@/components/ui";

const TONE_BY_STATUS = { available: "success", on_service: "active", off: "neutral" } as const;

type Props = { resource: Pick<Driver, "status" | "active"> };

export function ResourceStatusBadge({ resource: { status, active } }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <StatusBadge
      tone={TONE_BY_STATUS[status]}
      label={status === "off" && !active ? t("records.archived") : t(`fleet.statuses.${status}`)}
    />
  );
}
