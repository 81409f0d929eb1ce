import { periodSchema } from "@traslia/shared/contract/core/period";
import { toCalendarDate } from "@traslia/shared/domain/time/local-time";
import type { Period } from "@traslia/shared/domain/time/month";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useToday } from "@/hooks/use-now";
import { DateField, FieldRow, FormDialog, useApiForm } from "../form";
import { Button } from "../ui";

const PRESETS = [
  { name: "thisWeek", unit: "week", offset: 0 },
  { name: "lastWeek", unit: "week", offset: -1 },
  { name: "thisQuarter", unit: "quarter", offset: 0 },
  { name: "lastQuarter", unit: "quarter", offset: -1 },
  { name: "thisYear", unit: "year", offset: 0 },
  { name: "lastYear", unit: "year", offset: -1 },
] as const;

type Props = { period: Period; onSelect: (period: Period) => void; onDismiss: () => void };

export function PeriodDialog({ period, onSelect, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const today = toCalendarDate(useToday());
  const form = useApiForm({
    schema: periodSchema,
    defaultValues: period,
    onSubmit: async (values) => onSelect(values),
  });

  function selectPreset({ unit, offset }: (typeof PRESETS)[number]): void {
    const date = today.plus({ [unit]: offset });
    onSelect({ from: date.startOf(unit).toISODate()!, to: date.endOf(unit).toISODate()! });
  }

  return (
    <FormDialog form={form} title={t("period.choose")} submitLabel={t("common.accept")} onDismiss={onDismiss}>
      <FieldRow minFieldWidth={150}>
        {PRESETS.map((preset) => (
          <Button key={preset.name} label={t(`period.${preset.name}`)} onPress={() => selectPreset(preset)} />
        ))}
      </FieldRow>
      <FieldRow minFieldWidth={170}>
        <DateField control={form.control} name="from" label={t("period.from")} />
        <DateField control={form.control} name="to" label={t("period.to")} />
      </FieldRow>
    </FormDialog>
  );
}
