import { type ReactNode } from "react";
import { QueryBoundary } from "@/components/feedback";
import { PagedRows } from "@/components/paged-rows";
import { NEW_RECORD_ID } from "@/components/records";
import { Card, ListRow, type IconName } from "@/components/ui";
import type { ListRowContent } from "@/components/ui/list-row";
import type { QueryState } from "@/services/api/combine-queries";
import { AddButton } from "./add-button";

const INITIAL_ROW_COUNT = 5;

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
  const addEntry = (): void => onOpen(NEW_RECORD_ID);

  return (
    <Card isFlush title={texts.title} icon={icon} accessory={<AddButton label={texts.add} onPress={addEntry} />}>
      <QueryBoundary query={query}>
        {(items) => (
          <>
            {items.length === 0 && <ListRow title={texts.add} subtitle={texts.emptyMessage} onPress={addEntry} />}
            <PagedRows
              items={items}
              initialRowCount={INITIAL_ROW_COUNT}
              renderRow={(item) => <ListRow key={item.id} {...getRowContent(item)} onPress={() => onOpen(item.id)} />}
            />
          </>
        )}
      </QueryBoundary>
    </Card>
  );
}
