import { IMPORT_ROW_STATUSES, type ImportPreview, type ImportRow } from "@traslia/shared/contract/imports";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FilterBadges } from "@/components/filter-badges";
import { PagedRows } from "@/components/paged-rows";
import { Card, Text } from "@/components/ui";
import { PreviewRow, TONE_BY_ROW_STATUS } from "./preview-row";

const FILTERS = [...IMPORT_ROW_STATUSES, "warning"] as const;

/** What needs the user's attention comes first. */
const DISPLAY_ORDER: readonly ImportRow["status"][] = ["invalid", "changed", "cancelled", "new", "unchanged"];

type Filter = (typeof FILTERS)[number];

function matchesFilter({ status, issues, conflicts = [] }: ImportRow, filter: Filter): boolean {
  return filter === "warning" ? status !== "invalid" && issues.length + conflicts.length > 0 : status === filter;
}

type Props = { preview: ImportPreview };

export function PreviewRows({ preview: { rows, ignoredRowCount, ignoredSheetNames } }: Props): ReactNode {
  const { t } = useTranslation();
  const [selectedFilter, setSelectedFilter] = useState<Filter>();
  const groups = FILTERS.map((value) => ({ value, items: rows.filter((row) => matchesFilter(row, value)) })).filter(
    ({ items }) => items.length > 0,
  );
  const selectedGroup = groups.find(({ value }) => value === selectedFilter);

  return (
    <>
      <FilterBadges
        isWrapping
        options={groups.map(({ value, items }) => ({
          value,
          tone: value === "warning" ? value : TONE_BY_ROW_STATUS[value],
          label: t(`imports.counts.${value}`, { rowCount: items.length }),
        }))}
        value={selectedGroup?.value}
        onChange={setSelectedFilter}
      />
      <Card isFlush>
        <PagedRows
          items={selectedGroup?.items ?? DISPLAY_ORDER.flatMap((status) => rows.filter((row) => row.status === status))}
          renderRow={(row, index) => <PreviewRow key={index} row={row} />}
        />
      </Card>
      {ignoredRowCount > 0 && <Text variant="detail">{t("imports.ignoredRows", { count: ignoredRowCount })}</Text>}
      {ignoredSheetNames.length > 0 && (
        <Text variant="detail">{t("imports.ignoredSheets", { names: ignoredSheetNames.join(", ") })}</Text>
      )}
    </>
  );
}
