import { actionReviewEndpoints } from "@traslia/shared/contract/action-reviews";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryBoundary } from "@/components/feedback";
import { EmptyState, joinParts, Screen } from "@/components/ui";
import { CardList } from "@/components/ui/card-list";
import { useServiceLabels } from "@/hooks/use-service-labels";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { useApiList } from "@/services/api/queries";
import { useFormatter } from "@/services/i18n/use-formatter";
import { ReviewCard } from "../components/review-card";
import { groupReviews, type ReviewGroup } from "../group-reviews";

export function ActionReviewsScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { describeTrip } = useServiceLabels();
  const openScreen = useOpenScreen();
  const query = useApiList(actionReviewEndpoints.list);

  const renderCard = (group: ReviewGroup): ReactNode => (
    <ReviewCard
      key={group.id}
      group={group}
      title={joinParts(formatDate(group.service.start, "dayMonth"), describeTrip(group.service))}
      onOpen={() => openScreen("Service", { id: group.serviceId })}
    />
  );

  return (
    <Screen isNarrow hasOwnScroll title={t("actionReviews.title")} subtitle={t("actionReviews.subtitle")}>
      <QueryBoundary query={query}>
        {(reviews) =>
          reviews.length > 0 ? (
            <CardList items={groupReviews(reviews)} renderCard={renderCard} />
          ) : (
            <EmptyState
              icon="checkmark-done-outline"
              title={t("actionReviews.emptyTitle")}
              message={t("actionReviews.emptyMessage")}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
