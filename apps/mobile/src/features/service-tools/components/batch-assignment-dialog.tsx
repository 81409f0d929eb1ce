import { serviceBatchEndpoints } from "@traslia/shared/contract/service-batches";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormDialog, SelectField, useApiForm } from "@/components/form";
import { toRecordOptions } from "@/components/records";
import { describeVehicle, useDrivers, useVehicles } from "@/features/fleet";
import { mutateApi } from "@/services/api/call-api";
import { showBatchResult } from "../show-batch-result";
import type { BatchDialogProps } from "./batch-cancellation-dialog";

export function BatchAssignmentDialog({ serviceIds, onDone, onDismiss }: BatchDialogProps): ReactNode {
  const { t } = useTranslation();
  const { data: drivers } = useDrivers();
  const vehicleOptions = toRecordOptions(useVehicles().data, null, describeVehicle);
  const form = useApiForm({
    schema: serviceBatchEndpoints.assign.body,
    defaultValues: { serviceIds, driverId: null, vehicleId: null },
    onSubmit: (values, id) =>
      mutateApi(serviceBatchEndpoints.assign, { body: { ...values, id } }).then(showBatchResult),
    onSuccess: onDone,
  });
  const hasAssignee = useWatch({ control: form.control, name: ["driverId", "vehicleId"] }).some(Boolean);
  const selectProps = { control: form.control, emptyLabel: t("services.states.draft") };

  return (
    <FormDialog
      form={form}
      title={t("serviceTools.assignTitle", { count: serviceIds.length })}
      submitLabel={t(hasAssignee ? "serviceTools.actions.assign" : "serviceTools.unassign")}
      onDismiss={onDismiss}
    >
      <SelectField
        {...selectProps}
        name="driverId"
        label={t("fields.driver")}
        options={toRecordOptions(drivers, null, ({ name }) => ({ label: name }))}
        onSelect={(driverId) =>
          form.setValue("vehicleId", drivers?.find(({ id }) => id === driverId)?.defaultVehicleId ?? null)
        }
      />
      <SelectField {...selectProps} name="vehicleId" label={t("fields.vehicle")} options={vehicleOptions} />
    </FormDialog>
  );
}
