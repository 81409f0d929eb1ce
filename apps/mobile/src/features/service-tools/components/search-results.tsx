import { serviceEndpoints } from "@traslia/shared/contract/service-endpoints";
import { type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { NoResults, QueryBoundary } from "@/components/feedback";
import { joinParts, ServiceStateBadge } from "@/components/ui";
import { DataList } from "@/components/ui/data-list";
import { useServiceLabels } from "@/hooks/use-service-labels";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { useApiPages } from "@/services/api/queries";
import { useFormatter } from "@/services/i18n/use-formatter";

const PAGE_SIZE = 30;

type Props = { search: string };

export function SearchResults({ search }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { describeTrip } = useServiceLabels();
  const openScreen = useOpenScreen();
  const query = useApiPages(serviceEndpoints.list, { query: { search, isDescending: true, limit: PAGE_SIZE } });
  return (
    <QueryBoundary query={query}>
      {(services) => (
        <DataList
          items={services}
          onEndReached={query.fetchNextPage}
          onPressItem={({ id }) => openScreen("Service", { id })}
          getCardContent={(service) => ({
            title: joinParts(formatDate(service.start), describeTrip(service)),
            subtitle: joinParts(service.passengers[0]?.name, service.flightNumber, service.externalReference),
            accessory: <ServiceStateBadge state={service.state} outcome={service.outcome} />,
          })}
          emptyState={<NoResults message={t("serviceTools.searchHint")} />}
        />
      )}
    </QueryBoundary>
  );
}
