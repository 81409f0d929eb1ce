import type { Service } from "@traslia/shared/contract/services";
import { groupBy } from "@traslia/shared/domain/collections";
import { SERVICE_STATES, type ServiceState } from "@traslia/shared/domain/services/service-states";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FilterBadges } from "@/components/filter-badges";
import { TONE_BY_SERVICE_STATE } from "@/components/ui";

type Props = {
  services: readonly Service[];
  filter: ServiceState | undefined;
  onChange: (filter: ServiceState | undefined) => void;
};

/** The number of services in each state. Each badge toggles a filter. */
export function StateCounts({ services, filter, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const servicesByState = groupBy(services, (service) => service.state);
  const options = SERVICE_STATES.filter((state) => state === filter || servicesByState.has(state)).map((state) => ({
    value: state,
    tone: TONE_BY_SERVICE_STATE[state],
    label: t(`agenda.stateCounts.${state}`, { count: servicesByState.get(state)?.length ?? 0 }),
  }));
  return <FilterBadges options={options} value={filter} onChange={onChange} />;
}
