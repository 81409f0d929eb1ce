import type { Option } from "../ui";

/** Select options for the active records, plus the archived one that `selectedId` still refers to. */
export function toRecordOptions<Item extends { id: string; active: boolean }>(
  records: readonly Item[] | undefined,
  selectedId: string | null | undefined,
  describeRecord: (record: Item) => Omit<Option<string>, "value">,
): Option<string>[] {
  return (records ?? [])
    .filter((record) => record.active || record.id === selectedId)
    .map((record) => ({ value: record.id, ...describeRecord(record) }));
}
