import { FIELDS_BY_IMPORT_KIND, type ImportField } from "@traslia/shared/domain/imports/import-fields";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FieldRow, Select } from "@/components/form";
import { FieldFrame } from "@/components/form/field-frame";
import { Button, Card, Text } from "@/components/ui";
import { hasIssue, type CorrectionProps } from "../inspect-preview";

export function ColumnsCard({ preview, isDisabled, onChange }: CorrectionProps): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setExpanded] = useState(() => hasIssue(preview, "COLUMN_MISSING"));
  const { kind, columns } = preview;
  const ignoredHeadings = columns.filter(({ field }) => !field).map(({ heading }) => heading);
  const fieldOptions = [
    { value: null, label: t("imports.ignoreColumn") },
    ...FIELDS_BY_IMPORT_KIND[kind].map((value) => ({ value, label: t(`imports.fields.${value}`) })),
  ];

  /** The chosen column replaces the one that had `field`; only notes may come from several. */
  function mapColumn(heading: string, field: ImportField | null): void {
    const replacedColumns = columns.filter((column) => field && field !== "notes" && column.field === field);
    onChange({
      mapping: { ...Object.fromEntries(replacedColumns.map((column) => [column.heading, null])), [heading]: field },
    });
  }

  return (
    <Card
      icon="grid-outline"
      title={t("imports.columns", {
        mappedCount: columns.length - ignoredHeadings.length,
        columnCount: columns.length,
      })}
      accessory={
        <Button
          variant="plain"
          label={t(isExpanded ? "common.hide" : "imports.reviewColumns")}
          onPress={() => setExpanded(!isExpanded)}
        />
      }
    >
      {isExpanded ? (
        <FieldRow minFieldWidth={240}>
          {columns.map(({ heading, field, sample }) => (
            <FieldFrame key={heading} label={heading} hint={sample ?? t("imports.emptyValue")}>
              <Select
                label={heading}
                options={fieldOptions}
                value={field}
                isDisabled={isDisabled}
                onChange={(value) => mapColumn(heading, value)}
              />
            </FieldFrame>
          ))}
        </FieldRow>
      ) : (
        <Text variant="detail">
          {ignoredHeadings.length > 0
            ? t("imports.ignoredColumns", { headings: ignoredHeadings.join(", ") })
            : t("imports.allColumnsMapped")}
        </Text>
      )}
    </Card>
  );
}
