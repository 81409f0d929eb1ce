import { serviceBatchEndpoints } from "@traslia/shared/contract/service-batches";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormDialog, TextField, useApiForm } from "@/components/form";
import { mutateApi } from "@/services/api/call-api";
import { showBatchResult } from "../show-batch-result";

export type BatchDialogProps = { serviceIds: string[]; onDone: () => void; onDismiss: () => void };

export function BatchCancellationDialog({ serviceIds, onDone, onDismiss }: BatchDialogProps): ReactNode {
  const { t } = useTranslation();
  const form = useApiForm({
    schema: serviceBatchEndpoints.cancel.body,
    defaultValues: { serviceIds },
    onSubmit: (values, id) =>
      mutateApi(serviceBatchEndpoints.cancel, { body: { ...values, id } }).then(showBatchResult),
    onSuccess: onDone,
  });
  return (
    <FormDialog
      isDestructive
      form={form}
      title={t("serviceTools.cancelTitle", { count: serviceIds.length })}
      submitLabel={t("services.confirmCancellation")}
      onDismiss={onDismiss}
    >
      <TextField control={form.control} name="reason" label={t("fields.reason")} />
    </FormDialog>
  );
}
