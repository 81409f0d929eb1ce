import type { SessionUser } from "@traslia/shared/contract/auth";
import { createNotFoundError } from "@traslia/shared/domain/errors";
import { getLocalDate } from "@traslia/shared/domain/time/local-time";
import { createFakeId, FAKE_COMPANY } from "./fake-sessions";

export type Fields = Record<string, unknown>;
export type StoredRecord = Fields & { id: string; version: number };

function matchesFilter(record: StoredRecord, { from, to, ...filter }: Fields): boolean {
  const date = typeof record.start === "string" ? getLocalDate(record.start, FAKE_COMPANY.timeZone) : undefined;
  if (date && (date < String(from ?? date) || date > String(to ?? date))) return false;
  return Object.entries(filter).every(([field, value]) => !value || !(field in record) || record[field] === value);
}

/** Records by collection: the first segment of an endpoint's path, such as `services`. */
export class FakeStore {
  private readonly collections = new Map<string, Map<string, StoredRecord>>();
  private nextIdNumber = 100;

  saveRecord(collection: string, fields: Fields): StoredRecord {
    const record = { id: createFakeId(this.nextIdNumber++), companyId: FAKE_COMPANY.id, version: 1, ...fields };
    const records = this.collections.get(collection) ?? new Map<string, StoredRecord>();
    this.collections.set(collection, records.set(record.id, record));
    return record;
  }

  /** With `user`, a record that names a driver or an agency is visible only to that driver or agency. */
  listRecords(collection: string, filter: Fields = {}, user?: SessionUser): StoredRecord[] {
    const scope = { driverId: user?.driverId, agencyId: user?.agencyId };
    const records = [...(this.collections.get(collection)?.values() ?? [])];
    return records.filter((record) => matchesFilter(record, filter) && matchesFilter(record, scope));
  }

  /** Without `id`, returns the only record of a singleton collection. */
  getRecord(collection: string, id: string | undefined, user?: SessionUser): StoredRecord {
    const [record] = this.listRecords(collection, { id }, user);
    if (!record) throw createNotFoundError(collection, String(id));
    return record;
  }

  deleteRecord(collection: string, id: string): void {
    this.collections.get(collection)?.delete(id);
  }
}
