import { randomUUID } from "node:crypto";
import type { ImportChange, ImportIssue, ImportRow } from "@traslia/shared/contract/imports";
import { groupBy } from "@traslia/shared/domain/collections";
import type { DocumentType } from "@traslia/shared/domain/fleet/documents";
import type { RecordImportKind } from "@traslia/shared/domain/imports/import-fields";
import type { ListedRecord, RecordFields } from "@traslia/shared/domain/imports/read-records";
import { rejectDuplicateRows, type ParsedRow } from "@traslia/shared/domain/imports/row-reader";
import { normalizeSearchText } from "@traslia/shared/domain/input/normalize-text";
import type { TenantContext } from "../../db/tenant-context";
import { clientRepository } from "../../repositories/customers";
import { driverRepository } from "../../repositories/drivers";
import { vehicleRepository } from "../../repositories/vehicles";

const REPOSITORIES = { drivers: driverRepository, vehicles: vehicleRepository, clients: clientRepository };

type Identity = { name?: unknown; plate?: unknown; taxId?: unknown };
type StoredRecord = { id: string; documentExpiries?: ListedRecord["documentExpiries"] } & Record<string, unknown>;

/** For a stored record, only what differs from it. */
export type RecordWrite = {
  id: string;
  isNew: boolean;
  fields: RecordFields;
  documents: { type: DocumentType; expiry: string }[];
};

/** A vehicle has no name, so its plate identifies it. */
function getNameKey({ name, plate }: Identity): string {
  return normalizeSearchText(String(name ?? plate));
}

/** Matches by tax id, else by name unless the tax ids differ. */
function createRecordFinder(records: readonly StoredRecord[]): (fields: RecordFields) => StoredRecord | undefined {
  const recordsByTaxId = new Map<unknown, StoredRecord>(records.map((record) => [record.taxId ?? record.id, record]));
  const recordsByName = groupBy(records, (record) => getNameKey(record as Identity));
  return (fields) =>
    recordsByTaxId.get(fields.taxId) ??
    recordsByName.get(getNameKey(fields))?.find(({ taxId }) => !taxId || !fields.taxId);
}

function planWrite({ fields, documentExpiries }: ListedRecord, stored: StoredRecord | undefined): RecordWrite {
  return {
    id: stored?.id ?? randomUUID(),
    isNew: !stored,
    fields: Object.fromEntries(Object.entries(fields).filter(([field, value]) => stored?.[field] !== value)),
    documents: (Object.entries(documentExpiries) as [DocumentType, string][])
      .filter(([type, expiry]) => expiry > (stored?.documentExpiries?.[type] ?? ""))
      .map(([type, expiry]) => ({ type, expiry })),
  };
}

function listChanges(
  { fields, documents }: RecordWrite,
  stored: StoredRecord | undefined,
  platesById: Map<unknown, string>,
): ImportChange[] {
  return [
    ...Object.entries(fields).map(([field, to]) =>
      field === "defaultVehicleId"
        ? { field: "plate", from: platesById.get(stored?.[field]) ?? null, to: platesById.get(to)! }
        : { field, from: (stored?.[field] ?? null) as ImportChange["from"], to },
    ),
    ...documents.map(({ type, expiry }) => ({
      field: `${type}Expiry`,
      from: stored?.documentExpiries?.[type] ?? null,
      to: expiry,
    })),
  ];
}

export async function planRecords(
  context: TenantContext,
  kind: RecordImportKind,
  parsedRows: readonly ParsedRow<ListedRecord>[],
): Promise<{ rows: ImportRow[]; writes: RecordWrite[] }> {
  const findRecord = createRecordFinder(await REPOSITORIES[kind].listAll(context));
  const vehicles = kind === "drivers" ? await vehicleRepository.listAll(context) : [];
  const vehicleIdsByPlate = new Map<unknown, string>(vehicles.map(({ id, plate }) => [plate, id]));
  const platesById = new Map(vehicles.map(({ id, plate }) => [id, plate]));
  const writes: RecordWrite[] = [];

  function linkDefaultVehicle({ plate, ...fields }: RecordFields, issues: ImportIssue[]): RecordFields {
    const defaultVehicleId = vehicleIdsByPlate.get(plate);
    if (plate && !defaultVehicleId) issues.push({ code: "UNKNOWN_VEHICLE", field: "plate", params: { plate } });
    return defaultVehicleId ? { ...fields, defaultVehicleId } : fields;
  }

  const uniqueRows = rejectDuplicateRows(
    parsedRows,
    ({ fields }) => findRecord(fields)?.id ?? String(fields.taxId ?? getNameKey(fields)),
  );
  const rows = uniqueRows.map(({ values, ...row }): ImportRow => {
    if (!values) return { ...row, status: "invalid" };
    const stored = findRecord(values.fields);
    const fields = kind === "drivers" ? linkDefaultVehicle(values.fields, row.issues) : values.fields;
    const write = planWrite({ ...values, fields }, stored);
    const changes = listChanges(write, stored, platesById);
    if (changes.length === 0) return { ...row, status: "unchanged" };
    writes.push(write);
    if (stored) return { ...row, status: "changed", changes };
    const labelFields = kind === "vehicles" ? ["plate", "model"] : ["name"];
    return { ...row, status: "new", newValues: changes.filter(({ field }) => !labelFields.includes(field)) };
  });
  return { rows, writes };
}
