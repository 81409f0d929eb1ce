import { indexById } from "@traslia/shared/domain/collections";
import { isStartedByOtherAssignment } from "@traslia/shared/domain/services/replay-actions";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FieldRow } from "@/components/form";
import { Button, Card, Column, joinParts, Notice, Row, ServiceStateBadge, Text } from "@/components/ui";
import { describeAssignment } from "@/features/assignment";
import { useDrivers, useVehicles } from "@/features/fleet";
import { useActionDescription } from "@/features/service-records";
import { useFormatter } from "@/services/i18n/use-formatter";
import type { ReviewGroup } from "../group-reviews";
import { ReviewButtons } from "./review-buttons";

type Props = { group: ReviewGroup; title: string; onOpen?: () => void };

/** A driver's refused actions beside the service's current state. */
export function ReviewCard({ group, title, onOpen }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const describeAction = useActionDescription();
  const fleet = { driversById: indexById(useDrivers().data ?? []), vehiclesById: indexById(useVehicles().data ?? []) };
  const { service, reviews, errorCode } = group;
  const canApply = !isStartedByOtherAssignment(service, group);

  return (
    <Card
      title={title}
      icon="git-compare-outline"
      accessory={
        onOpen && (
          <Button isIconOnly variant="plain" icon="open-outline" label={t("actionReviews.open")} onPress={onOpen} />
        )
      }
    >
      <Notice
        tone="warning"
        message={t(errorCode === "INVALID_TRANSITION" ? "actionReviews.stateChanged" : `errors.${errorCode}`)}
      />
      <FieldRow minFieldWidth={220}>
        <Column gap="xs">
          <Text variant="label">{t("actionReviews.current")}</Text>
          <Text variant="strong">{describeAssignment(service, fleet) || "—"}</Text>
          <Row>
            <ServiceStateBadge state={service.state} />
          </Row>
        </Column>
        <Column gap="xs">
          <Text variant="label">{t("actionReviews.recorded")}</Text>
          <Text variant="strong">{describeAssignment(group, fleet)}</Text>
          {reviews.map(({ id, action, receivedAt }) => (
            <Column key={id} gap="none">
              <Text>{describeAction(action)}</Text>
              <Text variant="detail">
                {joinParts(
                  formatDateTime(action.occurredAt),
                  t("actionReviews.received", { time: formatDateTime(receivedAt) }),
                )}
              </Text>
            </Column>
          ))}
        </Column>
      </FieldRow>
      <Text variant="detail">{t(canApply ? "actionReviews.applyHint" : "errors.STARTED_BY_OTHER_DRIVER")}</Text>
      <ReviewButtons actionReviewIds={reviews.map(({ id }) => id)} canApply={canApply} />
    </Card>
  );
}
