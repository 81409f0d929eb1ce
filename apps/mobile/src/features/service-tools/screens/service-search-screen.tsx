import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, Screen, SearchInput } from "@/components/ui";
import { SearchResults } from "../components/search-results";

const MIN_SEARCH_LENGTH = 3;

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
