import type { ServiceOutline } from "@traslia/shared/contract/services";
import { capitalizeText } from "@traslia/shared/domain/formatter";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PagedRows } from "@/components/paged-rows";
import { Card, ListRow, ServiceStateBadge } from "@/components/ui";
import { useServiceLabels } from "@/hooks/use-service-labels";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { useFormatter } from "@/services/i18n/use-formatter";

type Props = { services: readonly ServiceOutline[] };

export function ResourceServicesCard({ services }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { describeTrip } = useServiceLabels();
  const openScreen = useOpenScreen();
  if (services.length === 0) return null;

  return (
    <Card isFlush title={t("services.upcoming")} icon="calendar-outline">
      <PagedRows
        items={services}
        initialRowCount={3}
        renderRow={(service) => (
          <ListRow
            key={service.id}
            title={describeTrip(service)}
            subtitle={capitalizeText(formatDate(service.start, "long"))}
            accessory={<ServiceStateBadge state={service.state} />}
            onPress={() => openScreen("Service", { id: service.id })}
          />
        )}
      />
    </Card>
  );
}
