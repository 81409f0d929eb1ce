import type { Service } from "@traslia/shared/contract/services";
import { checkAssignment, type AssignmentContext } from "@traslia/shared/domain/assignment/check-assignment";
import { buildSchedule, listScheduledServices } from "@traslia/shared/domain/assignment/schedule";
import { indexById } from "@traslia/shared/domain/collections";
import { addMilliseconds, MINUTE_MS } from "@traslia/shared/domain/time/clock";
import type { ReactNode } from "react";
import { Card, joinParts, RouteSummary, Text } from "@/components/ui";
import { describeAssignment, IssueNotices } from "@/features/assignment";
import { useFormatter } from "@/services/i18n/use-formatter";

type Props = { services: readonly Service[]; minutes: number; context: AssignmentContext };

/** Each service at its new time, with the warnings that the move would cause. */
export function DelayPreview({ services, minutes, context }: Props): ReactNode {
  const { formatTime } = useFormatter();
  const movedServices = services.map((service) => ({
    ...service,
    previousStart: service.start,
    start: addMilliseconds(service.start, minutes * MINUTE_MS),
  }));
  const scheduledServices = listScheduledServices(context.schedule);
  const schedule = buildSchedule([...indexById([...scheduledServices, ...movedServices]).values()]);

  return movedServices.map((service) => (
    <Card
      key={service.id}
      icon="time-outline"
      title={`${formatTime(service.previousStart)} → ${formatTime(service.start)}`}
    >
      <RouteSummary pickup={service.pickup} dropoff={service.dropoff} />
      <Text variant="detail">{joinParts(service.passengers[0]?.name, describeAssignment(service, context))}</Text>
      <IssueNotices issues={checkAssignment(service, { ...context, schedule })} />
    </Card>
  ));
}
