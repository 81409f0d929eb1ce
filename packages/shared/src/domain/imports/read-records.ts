import { clientEndpoints } from "../../contract/clients";
import { parseInput } from "../../contract/core/field-errors";
import { dateField } from "../../contract/core/fields";
import { driverEndpoints } from "../../contract/drivers";
import { vehicleEndpoints } from "../../contract/vehicles";
import { findCountryCode, SPAIN_COUNTRY_CODE } from "../countries";
import { resolveTaxIdentity } from "../customers/tax-identity";
import { DomainError } from "../errors";
import type { DocumentType } from "../fleet/documents";
import { normalizeIdentifier } from "../input/normalize-text";
import { InvalidInput } from "../input/parse-result";
import { parseCountCell } from "./booking-cells";
import type { CellFormat } from "./cell-format";
import type { ImportField, RecordImportKind } from "./import-fields";
import type { MappedTable } from "./map-tables";
import { readDateCell } from "./read-start";
import { RowReader, type ParsedRow } from "./row-reader";

const IMPORTED_DOCUMENT_TYPES = ["licence", "cap", "inspection", "insurance"] as const;

/** Fields of the body that creates the record. Empty cells are omitted, so that they clear nothing. */
export type RecordFields = Record<string, string | number>;

export type ListedRecord = { fields: RecordFields; documentExpiries: Partial<Record<DocumentType, string>> };

function readContactFields(reader: RowReader): object {
  return {
    name: reader.readText("name", "lastName"),
    phone: reader.readText("phone"),
    taxId: reader.readText("taxId"),
    notes: reader.readMultilineText("notes"),
  };
}

/** A spreadsheet stores the Spanish postal code 07001 as the number 7001. */
function readAddress(reader: RowReader, countryCode = SPAIN_COUNTRY_CODE): string {
  const listedCode = reader.readText("postalCode");
  const postalCode = countryCode === SPAIN_COUNTRY_CODE ? listedCode?.replace(/^\d{4}$/, "0$&") : listedCode;
  const parts = [reader.readMultilineText("address"), postalCode, reader.readMultilineText("city")];
  return parts.filter(Boolean).join(", ").replaceAll("\n", ", ");
}

/** Each throws `VALIDATION_FAILED`. */
const FIELD_READERS: Record<RecordImportKind, (reader: RowReader) => object> = {
  drivers: (reader) => ({
    ...parseInput(driverEndpoints.create.body, readContactFields(reader)),
    plate: reader.readValue("plate", (cell) => normalizeIdentifier(String(cell))),
  }),
  vehicles: (reader) =>
    parseInput(vehicleEndpoints.create.body, {
      plate: reader.readText("plate"),
      model: reader.readText("make", "model"),
      seats: reader.readValue("seats", parseCountCell),
      notes: reader.readMultilineText("notes"),
    }),
  clients(reader) {
    const countryCode =
      reader.readValue("countryCode", (cell) => findCountryCode(String(cell)) ?? new InvalidInput("INVALID")) ??
      undefined;
    const fields = parseInput(clientEndpoints.create.body, {
      ...readContactFields(reader),
      email: reader.readText("email"),
      address: readAddress(reader, countryCode),
      countryCode,
    });
    return { ...fields, taxId: resolveTaxIdentity(fields).taxId };
  },
};

function readRecord(kind: RecordImportKind, reader: RowReader, format: CellFormat): ListedRecord | undefined {
  const documentExpiries: ListedRecord["documentExpiries"] = {};
  for (const type of IMPORTED_DOCUMENT_TYPES) {
    // An expiry such as `05/28` is a month and a year, so no year is assumed.
    const { date } = readDateCell(reader, `${type}Expiry`, { ...format, today: undefined });
    if (date && dateField.safeParse(date).success) documentExpiries[type] = date;
    else if (date) reader.reportIssue(`${type}Expiry`, "INVALID_DATE");
  }
  try {
    const entries = Object.entries(FIELD_READERS[kind](reader)).filter(([, value]) => (value ?? null) !== null);
    return { fields: Object.fromEntries(entries), documentExpiries };
  } catch (error) {
    if (!(error instanceof DomainError)) throw error;
    for (const { field, code, params } of error.details.fields!) reader.reportIssue(field as ImportField, code, params);
    return undefined;
  }
}

export function readRecords(
  kind: RecordImportKind,
  tables: readonly MappedTable[],
  format: CellFormat,
): ParsedRow<ListedRecord>[] {
  return tables.flatMap((table) =>
    table.rows.map((row) => {
      const reader = new RowReader(table, row);
      const label =
        kind === "vehicles" ? reader.readText("plate", "make", "model") : reader.readText("name", "lastName");
      return reader.toParsedRow(label, readRecord(kind, reader, format));
    }),
  );
}
