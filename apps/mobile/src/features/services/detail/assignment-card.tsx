import type { ServiceDetail } from "@traslia/shared/contract/services";
import { getLocalDate } from "@traslia/shared/domain/time/local-time";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, Column, ContactButtons, Notice, Row, Text } from "@/components/ui";
import { CandidateChips, describeAssignment, IssueNotices, useDayPlan } from "@/features/assignment";
import { useFormatter } from "@/services/i18n/use-formatter";

type Props = { service: ServiceDetail };

export function AssignmentCard({ service }: Props): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useFormatter();
  const context = useDayPlan(getLocalDate(service.start, timeZone)).data?.context;
  // The candidates close by themselves once an assignment changes the version.
  const [reassignedVersion, setReassignedVersion] = useState<number>();
  if (!context) return null;

  const isChoosing = service.state === "draft" || reassignedVersion === service.version;
  const isReassignable = service.state === "assigned" || service.state === "confirmed";
  return (
    <Card title={t("services.assignment")} icon="car-outline">
      <Row>
        <Column isFlexible>
          <Text variant="strong">{describeAssignment(service, context) || t("services.states.draft")}</Text>
        </Column>
        <ContactButtons phone={context.driversById.get(service.driverId)?.phone} />
      </Row>
      {service.declineReason !== null && (
        <Notice tone="warning" message={t("services.declinedBecause", { reason: service.declineReason })} />
      )}
      <IssueNotices issues={service.warnings} />
      {isChoosing && <CandidateChips service={service} context={context} />}
      {!isChoosing && isReassignable && (
        <Button
          icon="swap-horizontal"
          label={t("services.reassign")}
          onPress={() => setReassignedVersion(service.version)}
        />
      )}
    </Card>
  );
}
