import { reasonField } from "@traslia/shared/contract/core/fields";
import { serviceEndpoints } from "@traslia/shared/contract/service-endpoints";
import type { Service } from "@traslia/shared/contract/services";
import { checkAssignment } from "@traslia/shared/domain/assignment/check-assignment";
import { hasAssignment } from "@traslia/shared/domain/services/former-assignments";
import { getLocalDate } from "@traslia/shared/domain/time/local-time";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormDialog, SelectField, TextField, useApiForm } from "@/components/form";
import { Notice, Text } from "@/components/ui";
import { IssueNotices, useDayPlan } from "@/features/assignment";
import { describeVehicle, useDrivers, useVehicles } from "@/features/fleet";
import { KmField } from "@/features/service-records";
import { mutateApi } from "@/services/api/call-api";
import { useFormatter } from "@/services/i18n/use-formatter";

const handoverFormSchema = serviceEndpoints.update.body
  .pick({ driverId: true, vehicleId: true, handoverKm: true })
  .extend({ reason: reasonField });

type Props = { service: Service; onDismiss: () => void };

/** Replaces the driver or vehicle of a started service. */
export function HandoverDialog({ service, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useFormatter();
  const context = useDayPlan(getLocalDate(service.start, timeZone)).data?.context;
  const drivers = useDrivers().data?.filter(({ active }) => active) ?? [];
  const vehicles = useVehicles().data?.filter(({ active }) => active) ?? [];

  const form = useApiForm({
    schema: handoverFormSchema,
    defaultValues: { driverId: service.driverId, vehicleId: service.vehicleId },
    async onSubmit(values) {
      if (hasAssignment({ ...service, ...values }, service)) return;
      await mutateApi(serviceEndpoints.update, {
        params: { id: service.id },
        body: { ...values, version: service.version },
      });
      onDismiss();
    },
  });
  const { control } = form;
  const [driverId = null, vehicleId = null] = useWatch({ control, name: ["driverId", "vehicleId"] });
  const isUnchanged = hasAssignment(service, { driverId, vehicleId });
  const title = t("serviceRecords.handOver");

  return (
    <FormDialog form={form} title={title} submitLabel={title} onDismiss={onDismiss}>
      <Text variant="detail">{t("serviceRecords.handoverHint")}</Text>
      <SelectField
        control={control}
        name="driverId"
        label={t("services.fields.driverId")}
        options={drivers.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <SelectField
        control={control}
        name="vehicleId"
        label={t("services.fields.vehicleId")}
        options={vehicles.map((vehicle) => ({ value: vehicle.id, ...describeVehicle(vehicle) }))}
      />
      {context && !isUnchanged && (
        <IssueNotices issues={checkAssignment({ ...service, driverId, vehicleId }, context)} />
      )}
      <TextField control={control} name="reason" label={t("fields.reason")} />
      <KmField control={control} name="handoverKm" hint={t("serviceRecords.handoverKmHint")} />
      {isUnchanged && form.formState.isSubmitted && (
        <Notice tone="error" message={t("serviceRecords.handoverUnchanged")} />
      )}
    </FormDialog>
  );
}
