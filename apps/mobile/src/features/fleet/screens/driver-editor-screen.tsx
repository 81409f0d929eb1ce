import { driverEndpoints, type Driver } from "@traslia/shared/contract/drivers";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormScreen, SelectField, TextField, useRecordForm } from "@/components/form";
import { createRecordScreen, RecordRemoval, toRecordOptions, useCloseAfterSave } from "@/components/records";
import { Card } from "@/components/ui";
import { DriverAccountCard } from "@/features/users";
import { describeVehicle } from "../describe-vehicle";
import { useVehicles } from "../hooks/use-fleet";

type Props = { record: Driver | undefined };

function DriverEditor({ record }: Props): ReactNode {
  const { t } = useTranslation();
  const form = useRecordForm({
    endpoints: driverEndpoints,
    schema: driverEndpoints.create.body,
    record,
    onSuccess: useCloseAfterSave(),
  });
  const { control } = form;
  const vehicleOptions = toRecordOptions(useVehicles().data, record?.defaultVehicleId, describeVehicle);

  return (
    <FormScreen form={form} title={record?.name ?? t("fleet.drivers.add")}>
      <Card>
        <TextField control={control} name="name" kind="name" label={t("fields.name")} />
        <TextField control={control} name="phone" kind="phone" label={t("fields.phone")} />
        <SelectField
          control={control}
          name="defaultVehicleId"
          label={t("fleet.defaultVehicle")}
          hint={t("fleet.defaultVehicleHint")}
          options={vehicleOptions}
          emptyLabel={t("common.none")}
        />
        <TextField control={control} name="notes" kind="multiline" label={t("fields.notes")} />
      </Card>
      {record && <DriverAccountCard driver={record} />}
      {record && <RecordRemoval endpoints={driverEndpoints} record={record} name={record.name} />}
    </FormScreen>
  );
}

export const DriverEditorScreen = createRecordScreen(driverEndpoints.get, DriverEditor);
