import { serviceEndpoints } from "@traslia/shared/contract/service-endpoints";
import type { Service } from "@traslia/shared/contract/services";
import { getAmountToCollect, isPaidOnBoard } from "@traslia/shared/domain/money/amount-to-collect";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormDialog, TextField, useApiForm } from "@/components/form";
import { ClosingFields, KmField } from "@/features/service-records";
import { mutateApi } from "@/services/api/call-api";

type Props = { service: Service; onDismiss: () => void };

export function OfficeCloseDialog({ service, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const form = useApiForm({
    schema: serviceEndpoints.closeForDriver.body,
    defaultValues: {
      startKm: service.startKm ?? undefined,
      outcome: "completed",
      collectedAmount: getAmountToCollect(service),
    },
    onSubmit: (values, id) =>
      mutateApi(serviceEndpoints.closeForDriver, { params: { id: service.id }, body: { ...values, id } }),
    onSuccess: onDismiss,
  });
  return (
    <FormDialog
      form={form}
      title={t("serviceRecords.closeForDriver")}
      submitLabel={t("driverDay.actions.close")}
      onDismiss={onDismiss}
    >
      <KmField control={form.control} name="startKm" />
      <ClosingFields control={form.control} hasCollection={isPaidOnBoard(service.paymentMethod)} />
      <TextField control={form.control} name="reason" label={t("fields.reason")} />
    </FormDialog>
  );
}
