import type { ImportOptions, ImportPreview } from "@traslia/shared/contract/imports";
import type { ImportField } from "@traslia/shared/domain/imports/import-fields";
import type { ImportIssueCode } from "@traslia/shared/domain/imports/import-issues";

export type CorrectionProps = {
  preview: ImportPreview;
  isDisabled: boolean;
  onChange: (corrections: ImportOptions) => void;
};

export function hasColumn({ columns }: ImportPreview, field: ImportField): boolean {
  return columns.some((column) => column.field === field && column.sample !== null);
}

export function hasIssue({ rows }: ImportPreview, code: ImportIssueCode, ...fields: ImportField[]): boolean {
  return rows.some(({ issues }) =>
    issues.some((issue) => issue.code === code && (fields.length === 0 || fields.includes(issue.field!))),
  );
}

/** Which of the options that supply what a list omits are in use, or would correct an error. */
export function getRelevantDefaults(
  preview: ImportPreview,
): Record<"defaultDate" | "impliedAddress" | "departureLeadMinutes", boolean> {
  const { defaultDate, impliedAddress, departureLeadMinutes } = preview.options;
  return {
    defaultDate: Boolean(defaultDate) || hasIssue(preview, "COLUMN_MISSING", "date"),
    impliedAddress: Boolean(impliedAddress) || hasIssue(preview, "COLUMN_MISSING", "pickup", "dropoff"),
    departureLeadMinutes: Boolean(departureLeadMinutes) || hasIssue(preview, "PICKUP_TIME_MISSING"),
  };
}
