import { serviceEndpoints } from "@traslia/shared/contract/service-endpoints";
import { capitalizeText } from "@traslia/shared/domain/formatter";
import { addDays } from "@traslia/shared/domain/time/local-time";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryBoundary } from "@/components/feedback";
import { PickerButton } from "@/components/form";
import { Row, Screen, SegmentedControl, Stepper } from "@/components/ui";
import { useDateParam } from "@/hooks/use-date-param";
import { useSetParams } from "@/navigation/use-set-params";
import { useApiList } from "@/services/api/queries";
import { useFormatter } from "@/services/i18n/use-formatter";
import { useScreenFrame } from "@/theme/screen-frame";
import { VtcDayList } from "../components/vtc-day-list";
import { VtcRunButton } from "../components/vtc-run-button";
import { getVtcDisplayStatus } from "../vtc-display-status";

type Props = { date?: string; filter?: string };

export function VtcDayScreen(params: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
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
        <Stepper
          isFlexible={!isWide}
          previousLabel={t("agenda.previous.day")}
          nextLabel={t("agenda.next.day")}
          onStep={(direction) => setParams({ date: addDays(date, direction) })}
        >
          <PickerButton
            mode="date"
            label={capitalizeText(formatDate(date, "short"))}
            value={date}
            onPick={(pickedDate) => setParams({ date: pickedDate })}
          />
        </Stepper>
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
