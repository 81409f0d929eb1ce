import { narrowToRole } from "@traslia/shared/contract/core/endpoint";
import { serviceEndpoints } from "@traslia/shared/contract/service-endpoints";
import { getDrivenKm } from "@traslia/shared/domain/services/service-result";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryBoundary } from "@/components/feedback";
import { MonthStepper } from "@/components/period";
import { EmptyState, joinParts, Row, Screen } from "@/components/ui";
import { useApiList } from "@/services/api/queries";
import { useFormatter } from "@/services/i18n/use-formatter";
import { buildOwnService } from "@/services/outbox/apply-entries";
import { DayList } from "../components/day-list";
import { useMonthParam } from "../hooks/use-month-param";

const ownServicesEndpoint = narrowToRole(serviceEndpoints.list, "driver");

type Props = { month?: string };

export function PastServicesScreen({ month }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatKm } = useFormatter();
  const [period, setMonth] = useMonthParam(month);
  const query = useApiList(ownServicesEndpoint, { query: { ...period, state: "closed" } });
  const totalKm = query.data?.reduce((sum, service) => sum + (getDrivenKm(service) ?? 0), 0);

  return (
    <Screen
      hasOwnScroll
      title={t("driverDay.past")}
      subtitle={
        query.data && joinParts(t("services.serviceCount", { count: query.data.length }), formatKm(totalKm ?? 0))
      }
    >
      <Row>
        <MonthStepper month={period.from} onChange={setMonth} />
      </Row>
      <QueryBoundary query={query}>
        {(services) =>
          services.length > 0 ? (
            <DayList services={services.map((service) => buildOwnService(service, [])).reverse()} />
          ) : (
            <EmptyState icon="time-outline" title={t("driverDay.noPast")} message={t("driverDay.noPastMessage")} />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
