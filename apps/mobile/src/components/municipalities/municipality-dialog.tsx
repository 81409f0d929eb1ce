import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryBoundary } from "../feedback";
import { Button, Card, Dialog, ListRow, SearchInput, Text } from "../ui";
import { useMunicipalitySearch } from "./use-municipalities";

type Props = { title: string; emptyLabel?: string; onSelect: (code: string | null) => void; onDismiss: () => void };

export function MunicipalityDialog({ title, emptyLabel, onSelect, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  const query = useMunicipalitySearch(search.trim());
  const firstMatch = query.isPlaceholderData ? undefined : query.data?.[0];

  return (
    <Dialog title={title} onDismiss={onDismiss}>
      <SearchInput
        autoFocus
        value={search}
        onChangeText={setSearch}
        onSubmitEditing={() => firstMatch && onSelect(firstMatch.code)}
      />
      {search.trim() === "" ? (
        <Text variant="detail">{t("common.municipalitySearchHint")}</Text>
      ) : (
        <QueryBoundary query={query}>
          {(municipalities) =>
            municipalities.length === 0 ? (
              <Text variant="detail">{t("common.noResults")}</Text>
            ) : (
              <Card isFlush>
                {municipalities.map(({ code, name, province }) => (
                  <ListRow key={code} title={name} subtitle={province} onPress={() => onSelect(code)} />
                ))}
              </Card>
            )
          }
        </QueryBoundary>
      )}
      {emptyLabel !== undefined && <Button variant="plain" label={emptyLabel} onPress={() => onSelect(null)} />}
    </Dialog>
  );
}
