import { maintenanceWindowEndpoints as endpoints, type MaintenanceWindow } from "@traslia/shared/contract/maintenance";
import { formatPlate } from "@traslia/shared/domain/input/normalize-text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DateTimeField, FormScreen, TextField, useRecordForm } from "@/components/form";
import { createRecordScreen, DeleteRecordButton, useCloseAfterSave } from "@/components/records";
import { Card } from "@/components/ui";
import { useToday } from "@/hooks/use-now";
import { useVehicle } from "../hooks/use-fleet";

type Props = { record: MaintenanceWindow | undefined; vehicleId: string };

function MaintenanceWindowEditor({ record, vehicleId }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const form = useRecordForm({
    endpoints,
    schema: endpoints.create.body,
    record,
    defaultValues: { vehicleId },
    onSuccess: useCloseAfterSave(),
  });
  const { control } = form;
  const vehicle = useVehicle(vehicleId);
  const title = t("maintenance.window");

  return (
    <FormScreen form={form} title={title} subtitle={vehicle && formatPlate(vehicle.plate)}>
      <Card>
        {(["start", "end"] as const).map((name) => (
          <DateTimeField
            key={name}
            control={control}
            name={name}
            defaultDate={today}
            label={t(`maintenance.${name}Date`)}
            timeLabel={t(`maintenance.${name}Time`)}
          />
        ))}
        <TextField control={control} name="notes" kind="multiline" label={t("fields.notes")} />
      </Card>
      {record && <DeleteRecordButton endpoint={endpoints.remove} id={record.id} name={title} />}
    </FormScreen>
  );
}

export const MaintenanceWindowEditorScreen = createRecordScreen(endpoints.get, MaintenanceWindowEditor);
