import type { ActionReview } from "@traslia/shared/contract/action-reviews";
import { groupBy } from "@traslia/shared/domain/collections";
import { getReviewGroupKey } from "@traslia/shared/domain/services/former-assignments";

/** The first review of a group, with all of its reviews in order. */
export type ReviewGroup = ActionReview & { reviews: ActionReview[] };

export function groupReviews(reviews: readonly ActionReview[]): ReviewGroup[] {
  return [...groupBy(reviews, getReviewGroupKey).values()].map((group) => ({ ...group[0]!, reviews: group }));
}
