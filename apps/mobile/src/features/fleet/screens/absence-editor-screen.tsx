import { ABSENCE_REASONS, absenceEndpoints, type Absence } from "@traslia/shared/contract/absences";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DateField, FieldRow, FormScreen, SelectField, TextField, useRecordForm } from "@/components/form";
import { createRecordScreen, DeleteRecordButton, useCloseAfterSave } from "@/components/records";
import { Card } from "@/components/ui";
import { useToday } from "@/hooks/use-now";
import { useDriver } from "../hooks/use-fleet";

type Props = { record: Absence | undefined; driverId: string };

function AbsenceEditor({ record, driverId }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const form = useRecordForm({
    endpoints: absenceEndpoints,
    schema: absenceEndpoints.create.body,
    record,
    defaultValues: { driverId, reason: "holiday", startDate: today, endDate: today },
    onSuccess: useCloseAfterSave(),
  });
  const { control } = form;
  const driver = useDriver(driverId);
  const title = t("availability.absence");

  return (
    <FormScreen form={form} title={title} subtitle={driver?.name}>
      <Card>
        <SelectField
          control={control}
          name="reason"
          label={t("fields.reason")}
          options={ABSENCE_REASONS.map((value) => ({ value, label: t(`availability.reasons.${value}`) }))}
        />
        <FieldRow>
          <DateField control={control} name="startDate" label={t("availability.firstDay")} />
          <DateField control={control} name="endDate" label={t("availability.lastDay")} />
        </FieldRow>
        <TextField control={control} name="notes" kind="multiline" label={t("fields.notes")} />
      </Card>
      {record && <DeleteRecordButton endpoint={absenceEndpoints.remove} id={record.id} name={title} />}
    </FormScreen>
  );
}

export const AbsenceEditorScreen = createRecordScreen(absenceEndpoints.get, AbsenceEditor);
