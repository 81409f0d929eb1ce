import { matchesSearch } from "@traslia/shared/domain/input/normalize-text";
import { useRef, useState, type ComponentRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, type TextInput } from "react-native";
import { colors } from "@/theme/tokens";
import { Card, Dialog, Icon, ListRow, SearchInput, Text, type Option } from "../ui";

const MIN_SEARCHABLE_OPTION_COUNT = 7;
const MAX_VISIBLE_OPTION_COUNT = 50;

type Props<Value> = {
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
  onDismiss: () => void;
};

export function OptionDialog<Value>({ title, options, value, onSelect, onDismiss }: Props<Value>): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  const matches = options.filter((option) => matchesSearch(search, [option.label, option.description]));
  const [firstMatch] = matches;
  const searchRef = useRef<ComponentRef<typeof TextInput>>(null);
  // A browser gives the initial focus to the scroll container of a long list, where typing does nothing.
  const focusSearch = Platform.OS === "web" ? () => searchRef.current?.focus() : undefined;

  return (
    <Dialog title={title} onShow={focusSearch} onDismiss={onDismiss}>
      {options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
        <SearchInput
          ref={searchRef}
          // Options that load after `onShow` mount the input later.
          autoFocus={Platform.OS === "web"}
          value={search}
          onChangeText={setSearch}
          onSubmitEditing={() => search && firstMatch && onSelect(firstMatch.value)}
        />
      )}
      {firstMatch ? (
        <Card isFlush>
          {matches.slice(0, MAX_VISIBLE_OPTION_COUNT).map((option) => (
            <ListRow
              key={String(option.value)}
              title={option.label}
              subtitle={option.description}
              accessory={
                <Icon name={option.value === value ? "checkmark-circle" : "ellipse-outline"} color={colors.primary} />
              }
              onPress={() => onSelect(option.value)}
            />
          ))}
        </Card>
      ) : (
        <Text variant="detail">{t("common.noResults")}</Text>
      )}
      {matches.length > MAX_VISIBLE_OPTION_COUNT && <Text variant="detail">{t("common.refineSearch")}</Text>}
    </Dialog>
  );
}
