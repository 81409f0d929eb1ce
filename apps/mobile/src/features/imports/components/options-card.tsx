import { DATE_ORDERS } from "@traslia/shared/domain/input/parse-date";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FieldRow, Select } from "@/components/form";
import { FieldFrame } from "@/components/form/field-frame";
import { toRecordOptions } from "@/components/records";
import { Button, Card, Notice, SegmentedControl } from "@/components/ui";
import { useAgencies, useClients } from "@/features/customers";
import { getRelevantDefaults, hasColumn, hasIssue, type CorrectionProps } from "../inspect-preview";
import { DefaultsDialog } from "./defaults-dialog";

export function OptionsCard({ preview, isDisabled, onChange }: CorrectionProps): ReactNode {
  const { t } = useTranslation();
  const [isEditingDefaults, setEditingDefaults] = useState(false);
  const { kind, options, hasAmbiguousDates } = preview;
  const customerFields = [
    { name: "agencyId", label: t("fields.agency"), emptyLabel: t("services.noAgency"), records: useAgencies().data },
    { name: "clientId", label: t("fields.client"), emptyLabel: t("common.none"), records: useClients().data },
  ] as const;
  const relevantDefaults = getRelevantDefaults(preview);
  const defaultNames = (Object.keys(relevantDefaults) as (keyof typeof relevantDefaults)[]).filter(
    (name) => relevantDefaults[name],
  );

  if (kind !== "services" && !hasAmbiguousDates) return null;
  return (
    <Card>
      {kind === "services" && (
        <FieldRow>
          {customerFields.map(({ name, label, emptyLabel, records }) => (
            <FieldFrame key={name} label={label}>
              <Select
                label={label}
                options={[
                  { value: null, label: emptyLabel },
                  ...toRecordOptions<NonNullable<typeof records>[number]>(records, options[name], (record) => ({
                    label: record.name,
                  })),
                ]}
                value={options[name] ?? null}
                isDisabled={isDisabled}
                onChange={(id) => onChange({ [name]: id })}
              />
            </FieldFrame>
          ))}
        </FieldRow>
      )}
      {(hasColumn(preview, "price") || hasAmbiguousDates) && (
        <FieldRow minFieldWidth={280}>
          {hasColumn(preview, "price") && (
            <FieldFrame label={t("imports.pricesQuestion")}>
              <SegmentedControl
                label={t("imports.pricesQuestion")}
                options={[true, false].map((value) => ({
                  value,
                  label: t(value ? "imports.includeVat" : "imports.excludeVat"),
                }))}
                value={options.pricesIncludeVat}
                isDisabled={isDisabled}
                onChange={(pricesIncludeVat) => onChange({ pricesIncludeVat })}
              />
            </FieldFrame>
          )}
          {hasAmbiguousDates && (
            <FieldFrame label={t("imports.dateOrder")}>
              <SegmentedControl
                label={t("imports.dateOrder")}
                options={DATE_ORDERS.map((value) => ({ value, label: t(`imports.dateOrders.${value}`) }))}
                value={options.dateOrder ?? (hasIssue(preview, "AMBIGUOUS_DATE") ? undefined : "day_first")}
                isDisabled={isDisabled}
                onChange={(dateOrder) => onChange({ dateOrder })}
              />
            </FieldFrame>
          )}
        </FieldRow>
      )}
      {defaultNames.length > 0 && (
        <Notice
          tone={defaultNames.every((name) => options[name]) ? "neutral" : "warning"}
          message={defaultNames.map((name) => t(`imports.omissions.${name}`)).join(" ")}
          action={<Button variant="plain" label={t("imports.editDefaults")} onPress={() => setEditingDefaults(true)} />}
        />
      )}
      {isEditingDefaults && <DefaultsDialog preview={preview} onDismiss={() => setEditingDefaults(false)} />}
    </Card>
  );
}
