import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "./ui";

const PAGE_SIZE = 100;

type Props<Item> = {
  items: readonly Item[];
  initialRowCount?: number;
  renderRow: (item: Item, index: number) => ReactNode;
};

/** The rows of a flush card, of which there may be thousands, revealed a page at a time. */
export function PagedRows<Item>({ items, initialRowCount = 10, renderRow }: Props<Item>): ReactNode {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(initialRowCount);
  const hiddenCount = items.length - visibleCount;
  return (
    <>
      {items.slice(0, visibleCount).map(renderRow)}
      {hiddenCount > 0 && (
        <Button
          variant="plain"
          label={t("common.showMore", { hiddenCount })}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
