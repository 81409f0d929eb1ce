import type { ImportChange, ImportIssue } from "@traslia/shared/contract/imports";
import type { FieldErrorCode } from "@traslia/shared/domain/error-codes";
import type { ImportField } from "@traslia/shared/domain/imports/import-fields";
import { useTranslation } from "react-i18next";
import { describeFieldError } from "@/services/i18n/describe-error";
import { useFormatter } from "@/services/i18n/use-formatter";

type RowTexts = {
  describeIssue: (issue: ImportIssue) => string;
  describeChange: (change: ImportChange, outcome: "change" | "conflict") => string;
  describeNewValue: (change: ImportChange) => string;
};

export function useRowTexts(): RowTexts {
  const { t } = useTranslation();
  const { formatAmount, formatDate, formatDateTime } = useFormatter();

  function formatValue(field: string, value: ImportChange["to"]): string {
    if (value === null) return t("imports.emptyValue");
    if (field === "price") return t("imports.netPrice", { amount: formatAmount(Number(value)) });
    if (field === "start") return formatDateTime(String(value));
    return field.endsWith("Expiry") ? formatDate(String(value)) : String(value);
  }

  return {
    describeIssue({ code, params, field, column, heading, value }) {
      const replace = { ...params, field: field && t(`imports.fields.${field}`) };
      const cause =
        t(`imports.issues.${code}`, "", { replace }) || describeFieldError({ code: code as FieldErrorCode, params });
      return column
        ? t(value ? "imports.cellIssue" : "imports.emptyCellIssue", { column, heading, value, cause })
        : cause;
    },
    describeNewValue: ({ field, to }) => `${t(`imports.fields.${field as ImportField}`)}: ${formatValue(field, to)}`,
    describeChange: ({ field, from, to }, outcome) =>
      t(`imports.${outcome}`, {
        field: t(`imports.fields.${field as ImportField}`),
        from: formatValue(field, from),
        to: formatValue(field, to),
      }),
  };
}
