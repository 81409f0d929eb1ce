import {
  MAINTENANCE_KINDS,
  maintenanceEntryEndpoints as endpoints,
  type MaintenanceEntry,
} from "@traslia/shared/contract/maintenance";
import { formatPlate } from "@traslia/shared/domain/input/normalize-text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DateField, FieldRow, FormScreen, NumberField, SelectField, TextField, useRecordForm } from "@/components/form";
import { createRecordScreen, DeleteRecordButton, useCloseAfterSave } from "@/components/records";
import { Card, Text } from "@/components/ui";
import { useToday } from "@/hooks/use-now";
import { useVehicle } from "../hooks/use-fleet";

type Props = { record: MaintenanceEntry | undefined; vehicleId: string };

function MaintenanceEntryEditor({ record, vehicleId }: Props): ReactNode {
  const { t } = useTranslation();
  const vehicle = useVehicle(vehicleId);
  const form = useRecordForm({
    endpoints,
    schema: endpoints.create.body,
    record,
    defaultValues: { vehicleId, kind: "scheduled", date: useToday(), odometerKm: vehicle?.odometerKm },
    onSuccess: useCloseAfterSave(),
  });
  const { control } = form;

  return (
    <FormScreen form={form} title={t("maintenance.log.title")} subtitle={vehicle && formatPlate(vehicle.plate)}>
      <Card>
        <FieldRow>
          <SelectField
            control={control}
            name="kind"
            label={t("maintenance.kind")}
            options={MAINTENANCE_KINDS.map((value) => ({ value, label: t(`maintenance.kinds.${value}`) }))}
          />
          <DateField control={control} name="date" label={t("fields.date")} />
        </FieldRow>
        <TextField control={control} name="description" label={t("maintenance.description")} />
        <FieldRow>
          <NumberField control={control} name="odometerKm" unit="km" label={t("fleet.odometer")} />
          <NumberField isDecimal control={control} name="cost" unit="€" label={t("maintenance.cost")} />
        </FieldRow>
      </Card>
      <Card title={t("maintenance.nextDueTitle")} icon="alarm-outline">
        <Text variant="detail">{t("maintenance.nextDueHint")}</Text>
        <FieldRow>
          <DateField control={control} name="nextDueDate" label={t("maintenance.nextDueDate")} />
          <NumberField control={control} name="nextDueKm" unit="km" label={t("maintenance.nextDueKm")} />
        </FieldRow>
      </Card>
      {record && (
        <DeleteRecordButton endpoint={endpoints.remove} id={record.id} name={t(`maintenance.kinds.${record.kind}`)} />
      )}
    </FormScreen>
  );
}

export const MaintenanceEntryEditorScreen = createRecordScreen(endpoints.get, MaintenanceEntryEditor);
