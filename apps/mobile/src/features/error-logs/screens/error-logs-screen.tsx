import { errorLogEndpoints } from "@traslia/shared/contract/error-logs";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryBoundary } from "@/components/feedback";
import { EmptyState, joinParts, Screen, SearchInput } from "@/components/ui";
import { DataList } from "@/components/ui/data-list";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { useApiPages } from "@/services/api/queries";
import { useFormatter } from "@/services/i18n/use-formatter";

const PAGE_SIZE = 50;

export function ErrorLogsScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const openScreen = useOpenScreen();
  const [reference, setReference] = useState("");
  const query = useApiPages(errorLogEndpoints.list, { query: { reference, limit: PAGE_SIZE } });

  return (
    <Screen hasOwnScroll title={t("errorLogs.title")}>
      <SearchInput label={t("errorLogs.search")} value={reference} onChangeText={setReference} />
      <QueryBoundary query={query}>
        {(entries) => (
          <DataList
            items={entries}
            onEndReached={query.fetchNextPage}
            onPressItem={({ id }) => openScreen("ErrorLog", { id })}
            getCardContent={({ message, at, userName }) => ({
              title: message,
              subtitle: joinParts(formatDateTime(at), userName),
            })}
            emptyState={
              <EmptyState
                icon="bug-outline"
                title={t(reference ? "common.noResults" : "errorLogs.emptyTitle")}
                message={t("errorLogs.emptyMessage")}
              />
            }
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
