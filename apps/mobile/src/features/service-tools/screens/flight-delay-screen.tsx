import { groupBy } from "@traslia/shared/domain/collections";
import { isFinishedState } from "@traslia/shared/domain/services/service-states";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryBoundary } from "@/components/feedback";
import { EmptyState, Screen } from "@/components/ui";
import { useDayPlan } from "@/features/assignment";
import { useDateParam } from "@/hooks/use-date-param";
import { FlightDelayForm } from "../components/flight-delay-form";

type Props = { date?: string; flightNumber?: string };

export function FlightDelayScreen({ date, flightNumber }: Props): ReactNode {
  const { t } = useTranslation();
  const query = useDayPlan(useDateParam(date));
  const services =
    query.data?.services.filter((service) => service.flightNumber && !isFinishedState(service.state)) ?? [];

  if (query.data && services.length > 0) {
    return (
      <FlightDelayForm
        plan={query.data}
        servicesByFlight={groupBy(services, (service) => service.flightNumber!)}
        initialFlightNumber={flightNumber}
      />
    );
  }
  return (
    <Screen title={t("serviceTools.delayFlight")}>
      <QueryBoundary query={query}>
        {() => (
          <EmptyState
            icon="airplane-outline"
            title={t("serviceTools.noFlights")}
            message={t("serviceTools.noFlightsMessage")}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
