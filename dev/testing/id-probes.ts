import type { Endpoint } from "@traslia/shared/contract/core/endpoint";
import { toSnakeCase } from "drizzle-orm/casing";
import { buildSampleValue, listVariants, toJsonSchema, type JsonSchema } from "./sample-value";

type Fields = Record<string, unknown>;
export type RowsByTable = Record<string, Fields[]>;
type RequestPart = "params" | "query" | "body";
export type Request = Partial<Record<RequestPart, Fields>>;
type IdSource = (fieldName: string) => string;

/** A valid request in which exactly one id, at `field` of `part`, belongs to another company. */
type IdProbe = { part: RequestPart; field: string; request: Request };

/** For id fields and path segments whose name does not end in their table's name. */
const TABLE_BY_NAME: Record<string, string> = { partyId: "drivers", ownerId: "vehicles" };

/** Selects the row whose id a request uses, where the row's state matters. */
const ROW_FILTER_BY_TABLE: Record<string, (row: Fields) => boolean> = {
  quotes: (row) => row.state === "draft",
  services: (row) => row.state === "draft",
  users: (row) => row.role === "dispatcher",
};

/** Fields without which an id in the body has no effect, by `<first path segment> <id field>`. */
const COMPANION_FIELDS: Record<string, Fields> = {
  "users driverId": { role: "driver" },
  "users agencyId": { role: "partner" },
  "invoices clientId": { lines: [{ concept: "Sample", unitPrice: 1 }] },
};

export function findRecordId(rowsByTable: RowsByTable, name: string): string {
  const pluralName = toSnakeCase(name.replace(/yIds?$/, "ies").replace(/Ids?$/, "s"));
  const tableName =
    TABLE_BY_NAME[name] ??
    [pluralName, ...Object.keys(rowsByTable)].find((table) => table in rowsByTable && pluralName.endsWith(table)) ??
    "";
  const rows = rowsByTable[tableName] ?? [];
  const row = rows.find(ROW_FILTER_BY_TABLE[tableName] ?? Boolean) ?? rows[0];
  if (!row) throw new Error(`No demo row for id "${name}": add demo data or an entry in TABLE_BY_NAME`);
  return String(row.id);
}

/** One valid value per id field at any depth of `schema`, with a foreign id in that field only. */
function listProbeValues(
  schema: JsonSchema,
  getOwnId: IdSource,
  getForeignId: IdSource,
  field = "",
): { field: string; value: unknown }[] {
  return listVariants(schema).flatMap((variant): { field: string; value: unknown }[] => {
    if (variant.format === "uuid" && variant.type === "string") return [{ field, value: getForeignId(field) }];
    if (variant.type === "array") {
      const itemProbes = listProbeValues(variant.items as JsonSchema, getOwnId, getForeignId, field);
      return itemProbes.map((probe) => ({ ...probe, value: [probe.value] }));
    }
    return Object.entries(variant.properties ?? {}).flatMap(([name, property]) =>
      listProbeValues(property as JsonSchema, getOwnId, getForeignId, name).map((probe) => ({
        ...probe,
        value: { ...(buildSampleValue(variant, getOwnId) as Fields), [name]: probe.value },
      })),
    );
  });
}

/** Derives from the contract a request with the caller's own ids, and one probe per id that the endpoint accepts. */
export function buildIdProbes(
  endpoint: Endpoint,
  ownRows: RowsByTable,
  foreignRows: RowsByTable,
): { ownRequest: Request; probes: IdProbe[] } {
  const [, collection = ""] = endpoint.path.split("/");
  const schemas = (["params", "query", "body"] as const).flatMap((part) => {
    const schema = endpoint[part];
    // Outside the path, `id` is a new client-generated id and refers to no record.
    const createIdSource =
      (rows: RowsByTable): IdSource =>
      (field) =>
        field === "id" && part !== "params"
          ? crypto.randomUUID()
          : findRecordId(rows, field === "id" ? collection : field);
    return schema
      ? [
          {
            part,
            schema: toJsonSchema(schema),
            getOwnId: createIdSource(ownRows),
            getForeignId: createIdSource(foreignRows),
          },
        ]
      : [];
  });

  const ownRequest: Request = Object.fromEntries(
    schemas.map(({ part, schema, getOwnId }) => [part, buildSampleValue(schema, getOwnId)]),
  );
  const probes = schemas.flatMap(({ part, schema, getOwnId, getForeignId }) =>
    listProbeValues(schema, getOwnId, getForeignId)
      .filter(({ field }) => part === "params" || field !== "id")
      .map(({ field, value }) => {
        const fields = { ...(value as Fields), ...COMPANION_FIELDS[`${collection} ${field}`] };
        return { part, field, request: { ...ownRequest, [part]: fields } };
      }),
  );
  return { ownRequest, probes };
}
