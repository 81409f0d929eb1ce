import { matchesSearch } from "@traslia/shared/domain/input/normalize-text";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { QueryState } from "@/services/api/combine-queries";
import { useScreenFrame } from "@/theme/screen-frame";
import { NoResults, QueryBoundary } from "../feedback";
import { FieldRow } from "../form";
import { Button, EmptyState, Screen, SearchInput, SegmentedControl, type IconName } from "../ui";
import { DataList } from "../ui/data-list";
import type { DataListProps } from "../ui/data-list";
import { NEW_RECORD_ID } from "./create-record-screen";

type Props<Item> = Pick<DataListProps<Item>, "columns" | "getCardContent"> & {
  query: QueryState<Item[]>;
  icon: IconName;
  texts: { title: string; add: string; emptyTitle: string; emptyMessage: string; inactive?: string };
  getSearchValues: (item: Item) => (string | null | undefined)[];
  /** Receives `NEW_RECORD_ID` from the add button. */
  onOpen: (id: string) => void;
  /** Adds an Import button. */
  onImport?: () => void;
  /** Above the list, for a page that has several. */
  tabs?: ReactNode;
};

/** The searchable list of a resource, with a filter if some records are archived. */
export function RecordListScreen<Item extends { id: string; active?: boolean }>({
  query,
  icon,
  texts,
  getSearchValues,
  onOpen,
  onImport,
  tabs,
  ...listProps
}: Props<Item>): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useScreenFrame();
  const [search, setSearch] = useState("");
  const [isActiveSelected, setActiveSelected] = useState(true);
  const addButtonProps = {
    variant: "primary",
    icon: "add",
    label: texts.add,
    onPress: () => onOpen(NEW_RECORD_ID),
  } as const;
  const filterOptions = [
    { value: true, label: t("records.activeFilter") },
    { value: false, label: texts.inactive ?? t("records.archivedFilter") },
  ];

  function renderItems(items: Item[]): ReactNode {
    if (items.length === 0) {
      return (
        <EmptyState
          icon={icon}
          title={texts.emptyTitle}
          message={texts.emptyMessage}
          action={<Button {...addButtonProps} />}
        />
      );
    }
    const hasArchivedItems = items.some((item) => item.active === false);
    return (
      <>
        <FieldRow minFieldWidth={260}>
          <SearchInput value={search} onChangeText={setSearch} />
          {hasArchivedItems && (
            <SegmentedControl
              label={t("fields.status")}
              options={filterOptions}
              value={isActiveSelected}
              onChange={setActiveSelected}
            />
          )}
        </FieldRow>
        <DataList
          {...listProps}
          items={items.filter(
            (item) =>
              (!hasArchivedItems || item.active === isActiveSelected) && matchesSearch(search, getSearchValues(item)),
          )}
          onPressItem={(item) => onOpen(item.id)}
          emptyState={<NoResults />}
        />
      </>
    );
  }

  return (
    <Screen
      hasOwnScroll
      title={texts.title}
      actions={
        <>
          {onImport && (
            <Button icon="cloud-upload-outline" label={t("imports.import")} isIconOnly={!isWide} onPress={onImport} />
          )}
          {query.data?.length !== 0 && <Button {...addButtonProps} isIconOnly={!isWide} />}
        </>
      }
    >
      {tabs}
      <QueryBoundary query={query}>{renderItems}</QueryBoundary>
    </Screen>
  );
}
