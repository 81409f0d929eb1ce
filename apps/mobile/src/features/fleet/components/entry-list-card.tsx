import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryBoundary } from "@/components/feedback";
import { NEW_RECORD_ID } from "@/components/records";
import { Card, Icon, ListRow, type IconName } from "@/components/ui";
import type { ListRowContent } from "@/components/ui/list-row";
import type { QueryState } from "@/services/api/combine-queries";
import { AddButton } from "./add-button";

const INITIAL_ROW_COUNT = 5;
const ROW_COUNT_STEP = 20;

type Props<Item> = {
  query: QueryState<Item[]>;
  icon: IconName;
  texts: { title: string; add: string; emptyMessage: string };
  getRowContent: (item: Item) => ListRowContent;
  /** Receives `NEW_RECORD_ID` from the add button. */
  onOpen: (id: string) => void;
};

/** The entries of a driver or vehicle, newest first. */
export function EntryListCard<Item extends { id: string }>({
  query,
  icon,
  texts,
  getRowContent,
  onOpen,
}: Props<Item>): ReactNode {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const addEntry = (): void => onOpen(NEW_RECORD_ID);

  return (
    <Card isFlush title={texts.title} icon={icon} accessory={<AddButton label={texts.add} onPress={addEntry} />}>
      <QueryBoundary query={query}>
        {(items) => (
          <>
            {items.length === 0 && <ListRow title={texts.add} subtitle={texts.emptyMessage} onPress={addEntry} />}
            {items.slice(0, rowCount).map((item) => (
              <ListRow key={item.id} {...getRowContent(item)} onPress={() => onOpen(item.id)} />
            ))}
            {items.length > rowCount && (
              <ListRow
                title={t("fleet.showEarlier")}
                accessory={<Icon name="chevron-down" size={16} />}
                onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
              />
            )}
          </>
        )}
      </QueryBoundary>
    </Card>
  );
}
