import { serviceEndpoints } from "@traslia/shared/contract/service-endpoints";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { NoResults, QueryBoundary } from "@/components/feedback";
import { EmptyState, joinParts, Screen, SearchInput, ServiceStateBadge } from "@/components/ui";
import { DataList } from "@/components/ui/data-list";
import { useServiceLabels } from "@/hooks/use-service-labels";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { useApiPages } from "@/services/api/queries";
import { useFormatter } from "@/services/i18n/use-formatter";

const MIN_SEARCH_LENGTH = 3;
const PAGE_SIZE = 30;

function SearchResults({ search }: { search: string }): ReactNode {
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
            accessory: <ServiceStateBadge state={service.state} />,
          })}
          emptyState={<NoResults message={t("serviceTools.searchHint")} />}
        />
      )}
    </QueryBoundary>
  );
}

export function ServiceSearchScreen(): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  return (
    <Screen hasOwnScroll title={t("serviceTools.search")}>
      <SearchInput autoFocus value={search} onChangeText={setSearch} />
      {search.trim().length < MIN_SEARCH_LENGTH ? (
        <EmptyState
          icon="search-outline"
          title={t("serviceTools.searchAllDates")}
          message={t("serviceTools.searchHint")}
        />
      ) : (
        <SearchResults search={search.trim()} />
      )}
    </Screen>
  );
}
