import { vehicleEndpoints, type Vehicle } from "@traslia/shared/contract/vehicles";
import { formatPlate } from "@traslia/shared/domain/input/normalize-text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FieldRow, FormScreen, NumberField, TextField, useRecordForm } from "@/components/form";
import { createRecordScreen, useCloseAfterSave } from "@/components/records";
import { Card } from "@/components/ui";

type Props = { record: Vehicle | undefined };

function VehicleEditor({ record }: Props): ReactNode {
  const { t } = useTranslation();
  const form = useRecordForm({
    endpoints: vehicleEndpoints,
    schema: vehicleEndpoints.create.body,
    record,
    onSuccess: useCloseAfterSave(),
  });
  const { control } = form;
  const title = record ? formatPlate(record.plate) : t("fleet.vehicles.add");

  return (
    <FormScreen form={form} title={title}>
      <Card>
        <FieldRow>
          <TextField control={control} name="plate" kind="code" label={t("fleet.plate")} />
          <NumberField control={control} name="seats" label={t("fleet.seats")} hint={t("fleet.seatsHint")} />
        </FieldRow>
        <TextField control={control} name="model" kind="name" label={t("fleet.model")} />
        <TextField control={control} name="notes" kind="multiline" label={t("fields.notes")} />
      </Card>
    </FormScreen>
  );
}

export const VehicleEditorScreen = createRecordScreen(vehicleEndpoints.get, VehicleEditor);
