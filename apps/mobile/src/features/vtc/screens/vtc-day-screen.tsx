import { serviceEndpoints } from "@traslia/shared/contract/service-endpoints";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryBoundary } from "@/components/feedback";
import { DateStepper } from "@/components/period";
import { Row, Screen, SegmentedControl } from "@/components/ui";
import { useDateParam } from "@/hooks/use-date-param";
import { useSetParams } from "@/navigation/use-set-params";
import { useApiList } from "@/services/api/queries";
import { useScreenFrame } from "@/theme/screen-frame";
import { VtcDayList } from "../components/vtc-day-list";
import { VtcRunButton } from "../components/vtc-run-button";
import { getVtcDisplayStatus } from "../vtc-display-status";

type Props = { date?: string; filter?: string };

export function VtcDayScreen(params: Props): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useScreenFrame();
  const setParams = useSetParams<Props>();
  const date = useDateParam(params.date);
  const filter = params.filter === "pending" ? "pending" : "all";
  const query = useApiList(serviceEndpoints.list, { query: { from: date, to: date } });

  const services = (query.data ?? []).filter((service) => getVtcDisplayStatus(service) !== "withdrawn");
  const pendingServices = services.filter((service) => getVtcDisplayStatus(service) !== "sent");
  const counts = { sentCount: services.filter(({ vtcRef }) => vtcRef).length, totalCount: services.length };
  const runButton = <VtcRunButton variant="primary" date={date} isDisabled={pendingServices.length === 0} />;

  return (
    <Screen
      hasOwnScroll
      title={t("vtc.title")}
      subtitle={services.length > 0 ? t("vtc.day.summary", counts) : undefined}
      actions={isWide && runButton}
      footer={isWide ? undefined : runButton}
    >
      <Row isWrapping>
        <DateStepper date={date} onChange={(nextDate) => setParams({ date: nextDate })} />
        <SegmentedControl
          label={t("vtc.day.filter")}
          value={filter}
          onChange={(nextFilter) => setParams({ filter: nextFilter })}
          options={(["all", "pending"] as const).map((value) => ({ value, label: t(`vtc.day.filters.${value}`) }))}
        />
      </Row>
      <QueryBoundary query={query}>
        {() => <VtcDayList services={filter === "all" ? services : pendingServices} />}
      </QueryBoundary>
    </Screen>
  );
}
