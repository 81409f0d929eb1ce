import { serviceEndpoints } from "@traslia/shared/contract/service-endpoints";
import { isPlannedState } from "@traslia/shared/domain/services/service-states";
import { addDays } from "@traslia/shared/domain/time/local-time";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";
import { Card, ListRow, ServiceStateBadge, StatusBadge } from "@/components/ui";
import { describeAssignment } from "@/features/assignment";
import { useNowMs, useToday } from "@/hooks/use-now";
import { useServiceLabels } from "@/hooks/use-service-labels";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { useApiList } from "@/services/api/queries";
import type { DayOverview } from "../hooks/use-day-overview";

const MAX_ROW_COUNT = 4;

type Props = { overview: DayOverview; style: StyleProp<ViewStyle> };

/** Today's next services, and how many of tomorrow's are unassigned. Overdue services are alerts. */
export function NextServicesCard({ overview: { services, fleet }, style }: Props): ReactNode {
  const { t } = useTranslation();
  const { describeTrip } = useServiceLabels();
  const openScreen = useOpenScreen();
  const nowMs = useNowMs();
  const tomorrow = addDays(useToday(), 1);
  const draftQuery = useApiList(serviceEndpoints.listOutlines, {
    query: { from: tomorrow, to: tomorrow, state: "draft" },
  });
  const count = draftQuery.data?.length ?? 0;
  const nextServices = services.filter(({ state, start }) => isPlannedState(state) && Date.parse(start) >= nowMs);

  return (
    <Card isFlush title={t("services.upcoming")} icon="calendar-outline" style={style}>
      {nextServices.length === 0 && <ListRow title={t("dashboard.noNextServices")} />}
      {nextServices.slice(0, MAX_ROW_COUNT).map((service) => (
        <ListRow
          key={service.id}
          title={describeTrip(service)}
          subtitle={describeAssignment(service, fleet)}
          accessory={<ServiceStateBadge state={service.state} />}
          onPress={() => openScreen("Service", { id: service.id })}
        />
      ))}
      <ListRow
        title={t("dashboard.tomorrowAgenda")}
        accessory={count > 0 && <StatusBadge tone="warning" label={t("agenda.stateCounts.draft", { count })} />}
        onPress={() => openScreen("Agenda", { date: tomorrow })}
      />
    </Card>
  );
}
