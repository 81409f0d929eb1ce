import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Select } from "@/components/form";
import { joinParts } from "@/components/ui";
import { useServiceLabels } from "@/hooks/use-service-labels";
import { useFormatter } from "@/services/i18n/use-formatter";
import type { OwnService } from "@/services/outbox/apply-entries";

type Props = { services: readonly OwnService[]; value: string; onChange: (serviceId: string) => void };

export function ServiceSelect({ services, ...props }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { describeTrip } = useServiceLabels();
  const options = services.map((service) => ({
    value: service.id,
    label: joinParts(formatDate(service.start, "dayMonth"), describeTrip(service)),
    description: joinParts(t(`services.states.${service.state}`), service.passengers[0]?.name),
  }));
  return <Select {...props} label={t("services.service")} options={options} />;
}
