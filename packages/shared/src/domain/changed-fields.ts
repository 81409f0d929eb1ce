import { dequal } from "dequal";

/** The entries of `changes` that are defined and differ from `record`. */
export function pickChangedFields<Fields extends object>(record: Fields, changes: Partial<Fields>): Partial<Fields> {
  const entries = Object.entries(changes).filter(
    ([field, value]) => value !== undefined && !dequal(value, record[field as keyof Fields]),
  );
  return Object.fromEntries(entries) as Partial<Fields>;
}

/** Old and new value of each of `fields` that differs. Without `previous`, every old value is null. */
export function describeChanges<Fields extends object>(
  previous: Fields | null,
  next: Fields,
  fields: readonly (keyof Fields & string)[],
): Record<string, { from: unknown; to: unknown }> {
  const entries = fields.map((field) => [field, { from: previous?.[field] ?? null, to: next[field] }] as const);
  return Object.fromEntries(entries.filter(([, { from, to }]) => !dequal(from, to)));
}
