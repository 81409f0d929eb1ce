import { transferRequestEndpoints } from "@traslia/shared/contract/transfer-request-endpoints";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormDialog, TextField } from "@/components/form";
import { useRequestActionForm, type RequestDialogProps } from "../hooks/use-request-action-form";

type Props = RequestDialogProps & { action: "decline" | "declineAmendment" | "requestCancellation" };

export function ReasonDialog({ action, ...props }: Props): ReactNode {
  const { t } = useTranslation();
  const { title, hint, successMessage } = t(`requests.${action}`, { returnObjects: true });
  const form = useRequestActionForm<{ reason?: string | null }>(props, {
    endpoint: transferRequestEndpoints[action],
    successMessage,
  });
  return (
    <FormDialog isDestructive form={form} title={title} submitLabel={title} onDismiss={props.onDismiss}>
      <TextField autoFocus control={form.control} name="reason" label={t("fields.reason")} hint={hint} />
    </FormDialog>
  );
}
