import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { joinParts, Notice } from "@/components/ui";
import { getScheduleQueryOptions } from "@/services/outbox/schedule-query";

type Props = { listedServices: readonly { id: string }[] };

/** Reviews of former services of which this device holds no copy. */
export function UnlistedReviews({ listedServices }: Props): ReactNode {
  const { t } = useTranslation();
  const reviews = useQuery(getScheduleQueryOptions()).data?.reviews ?? [];
  return reviews
    .filter(({ serviceId }) => !listedServices.some(({ id }) => id === serviceId))
    .map(({ serviceId, contractNumber }) => (
      <Notice
        key={serviceId}
        tone="warning"
        message={joinParts(`${t("services.service")} ${contractNumber}`, t("driverDay.needsReview"))}
      />
    ));
}
