import { serviceEndpoints } from "@traslia/shared/contract/service-endpoints";
import type { Service } from "@traslia/shared/contract/services";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CheckboxField, FormDialog, PriceField, TextField, useApiForm } from "@/components/form";
import { mutateApi } from "@/services/api/call-api";

type Props = { service: Service; onDismiss: () => void };

export function CancelServiceDialog({ service, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const form = useApiForm({
    schema: serviceEndpoints.cancel.body,
    onSubmit: (values, id) =>
      mutateApi(serviceEndpoints.cancel, { params: { id: service.id }, body: { ...values, id } }),
    onSuccess: onDismiss,
  });
  return (
    <FormDialog
      isDestructive
      form={form}
      title={t("services.cancel")}
      submitLabel={t("services.confirmCancellation")}
      onDismiss={onDismiss}
    >
      <TextField control={form.control} name="reason" label={t("fields.reason")} />
      <PriceField
        control={form.control}
        name="cancellationFee"
        vatRate={service.vatRate}
        label={t("services.fee")}
        hint={t("services.feeHint")}
      />
      {service.seriesId !== null && (
        <CheckboxField
          control={form.control}
          name="appliesToFollowing"
          label={t("serviceTools.appliesToFollowing")}
          hint={t("serviceTools.appliesToFollowingHint")}
        />
      )}
    </FormDialog>
  );
}
