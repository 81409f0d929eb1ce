import { actionReviewEndpoints } from "@traslia/shared/contract/action-reviews";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useApiList } from "@/services/api/queries";
import { groupReviews } from "../group-reviews";
import { ReviewCard } from "./review-card";

type Props = { serviceId: string };

export function ServiceReviews({ serviceId }: Props): ReactNode {
  const { t } = useTranslation();
  const { data: reviews = [] } = useApiList(actionReviewEndpoints.list, { query: { serviceId } });
  return groupReviews(reviews).map((group) => (
    <ReviewCard key={group.id} group={group} title={t("actionReviews.cardTitle")} />
  ));
}
