import { z } from "zod";
import { IMPORT_FIELDS, IMPORT_KINDS } from "../domain/imports/import-fields";
import type { ImportIssueCode } from "../domain/imports/import-issues";
import { DATE_ORDERS } from "../domain/input/parse-date";
import { BYTES_PER_MEGABYTE, uploadField } from "./core/binary";
import { defineEndpoint } from "./core/endpoint";
import { describeIssue } from "./core/field-errors";
import { addressField, allowBlank, createTextField, dateField, idField } from "./core/fields";
import { deletedRecordSchema, idParamsSchema, requestIdShape } from "./core/resource";

export const MAX_IMPORT_ROW_COUNT = 20_000;
export const MAX_IMPORT_COLUMN_COUNT = 500;
export const MAX_UNPACKED_IMPORT_BYTES = 100 * BYTES_PER_MEGABYTE;
export const IMPORT_ROW_STATUSES = ["new", "changed", "cancelled", "unchanged", "invalid"] as const;

const importFieldSchema = z.enum(IMPORT_FIELDS);

/** The options that are remembered for an agency. */
export const importProfileSchema = z
  .object({
    /** The field of each heading whose detected field is wrong; null ignores the column. */
    mapping: z.record(createTextField(200), importFieldSchema.nullable()).refine(
      (mapping) => Object.keys(mapping).length <= MAX_IMPORT_COLUMN_COUNT,
      describeIssue("TOO_BIG", `Must have at most ${MAX_IMPORT_COLUMN_COUNT} keys`, {
        limit: MAX_IMPORT_COLUMN_COUNT,
      }),
    ),
    /** Without it, prices are stored as listed. */
    pricesIncludeVat: z.boolean(),
    dateOrder: z.enum(DATE_ORDERS),
    /** The airport of a list that names only hotels. */
    impliedAddress: allowBlank(addressField),
    /** How long before its flight a departure without a pickup time is picked up. Without it, such a row is invalid. */
    departureLeadMinutes: z.int().min(30).max(720).nullable(),
  })
  .partial();

export const importOptionsSchema = importProfileSchema.extend({
  agencyId: idField.nullish(),
  /** The client of the services that the import creates. */
  clientId: idField.nullish(),
  /** The day of a list that has no date column. */
  defaultDate: dateField.nullish(),
});

const importIssueSchema = z.object({
  code: z.string() as z.ZodType<ImportIssueCode, ImportIssueCode>,
  params: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
  field: importFieldSchema.optional(),
  /** The column's letters, as a spreadsheet shows them. */
  column: z.string().optional(),
  heading: z.string().optional(),
  value: z.string().optional(),
});

const changedValueSchema = z.union([z.string(), z.number()]).nullable();
const importChangeSchema = z.object({ field: z.string(), from: changedValueSchema, to: changedValueSchema });

const importRowSchema = z.object({
  /** Null unless several sheets were read. */
  sheetName: z.string().nullable(),
  rowNumber: z.number(),
  status: z.enum(IMPORT_ROW_STATUSES),
  /** The passenger's or the record's name. */
  label: z.string(),
  issues: z.array(importIssueSchema),
  changes: z.array(importChangeSchema).optional(),
  /** The fields and expiry dates of a new driver, vehicle or client, other than its `label`. */
  newValues: z.array(importChangeSchema).optional(),
  /** Changes that are not applied, because the office has edited the same field. */
  conflicts: z.array(importChangeSchema).optional(),
  trip: z
    .object({
      start: z.string(),
      pickup: z.string(),
      dropoff: z.string(),
      externalReference: z.string().optional(),
      passengerCount: z.number().optional(),
      flightNumber: z.string().nullish(),
      /** Excludes VAT. */
      price: z.number().optional(),
      isTariffPrice: z.boolean().optional(),
    })
    .optional(),
});

const importColumnSchema = z.object({
  heading: z.string(),
  field: importFieldSchema.nullable(),
  sample: z.string().nullable(),
});

const importLayoutSchema = z.object({
  columns: z.array(importColumnSchema),
  /** Totals and lines of text below the header. */
  ignoredRowCount: z.number(),
  ignoredSheetNames: z.array(z.string()),
});

const importCountsSchema = z.object({
  createdCount: z.number(),
  updatedCount: z.number(),
  cancelledCount: z.number(),
  unchangedCount: z.number(),
  errorCount: z.number(),
});

const importPreviewSchema = z.object({
  id: z.string(),
  kind: z.enum(IMPORT_KINDS),
  fileName: z.string(),
  /** Includes what is remembered for the agency. */
  options: importOptionsSchema.extend({ impliedAddress: z.string().nullish() }),
  hasAmbiguousDates: z.boolean(),
  ...importLayoutSchema.shape,
  ...importCountsSchema.shape,
  rows: z.array(importRowSchema),
});

const newImportSchema = z.object({
  file: uploadField,
  kind: z.enum(IMPORT_KINDS).default("services"),
  agencyId: idField.nullish(),
});

export type NewImport = z.output<typeof newImportSchema>;
export type ImportProfile = z.output<typeof importProfileSchema>;
export type ImportOptions = z.output<typeof importOptionsSchema>;
export type ImportIssue = z.output<typeof importIssueSchema>;
export type ImportChange = z.output<typeof importChangeSchema>;
export type ImportRow = z.output<typeof importRowSchema>;
export type ImportColumn = z.output<typeof importColumnSchema>;
export type ImportLayout = z.output<typeof importLayoutSchema>;
export type ImportCounts = z.output<typeof importCountsSchema>;
export type ImportPreview = z.output<typeof importPreviewSchema>;

const common = { permission: "imports:manage", entities: [], response: importPreviewSchema } as const;
const member = { ...common, path: "/imports/:id", params: idParamsSchema } as const;

export const importEndpoints = {
  create: defineEndpoint({
    ...common,
    summary: "Upload an xlsx or CSV list and preview its effect",
    method: "POST",
    path: "/imports",
    maxUploadBytes: 10 * BYTES_PER_MEGABYTE,
    body: newImportSchema,
  }),
  get: defineEndpoint({ ...member, summary: "Preview an import against the current records", method: "GET" }),
  update: defineEndpoint({
    ...member,
    summary: "Correct an import's mapping or options",
    method: "PATCH",
    body: importOptionsSchema,
  }),
  remove: defineEndpoint({
    ...member,
    summary: "Discard an import and its file",
    method: "DELETE",
    response: deletedRecordSchema,
  }),
  apply: defineEndpoint({
    ...member,
    summary: "Apply an import's valid rows in one transaction; a repeat returns the first result",
    method: "POST",
    path: "/imports/:id/apply",
    entities: ["services", "drivers", "vehicles", "documents", "clients"],
    isLongRunning: true,
    body: importOptionsSchema.extend(requestIdShape),
    response: importCountsSchema,
  }),
};
