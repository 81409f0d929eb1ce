import { driverEndpoints, type Driver } from "@traslia/shared/contract/drivers";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DateField, FieldRow, FormScreen, SelectField, TextField, useRecordForm } from "@/components/form";
import { createRecordScreen, toRecordOptions, useCloseAfterSave } from "@/components/records";
import { Card } from "@/components/ui";
import { PayTermsCard } from "../components/pay-terms-card";
import { describeVehicle } from "../describe-vehicle";
import { useVehicles } from "../hooks/use-fleet";

type Props = { record: Driver | undefined };

function DriverEditor({ record }: Props): ReactNode {
  const { t } = useTranslation();
  const form = useRecordForm({
    endpoints: driverEndpoints,
    schema: driverEndpoints.create.body,
    record,
    defaultValues: { payType: "none", payPercentage: 0, payPerService: 0 },
    onSuccess: useCloseAfterSave(),
  });
  const { control } = form;
  const vehicleOptions = toRecordOptions(useVehicles().data, record?.defaultVehicleId, describeVehicle);

  return (
    <FormScreen form={form} title={record?.name ?? t("fleet.drivers.add")}>
      <Card>
        <TextField control={control} name="name" kind="name" label={t("fields.name")} />
        <FieldRow>
          <TextField control={control} name="phone" kind="phone" label={t("fields.phone")} />
          <TextField control={control} name="taxId" kind="code" label={t("fields.taxId")} />
        </FieldRow>
        {!record && (
          <FieldRow>
            <DateField control={control} name="licenceExpiry" label={t("fleet.licenceExpiry")} />
            <DateField control={control} name="capExpiry" label={t("fleet.capExpiry")} />
          </FieldRow>
        )}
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
      <PayTermsCard form={form} />
    </FormScreen>
  );
}

export const DriverEditorScreen = createRecordScreen(driverEndpoints.get, DriverEditor);
