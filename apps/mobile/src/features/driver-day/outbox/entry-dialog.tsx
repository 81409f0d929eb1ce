import type { LocalFile } from "@traslia/shared/contract/core/binary";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormDialog, useApiForm } from "@/components/form";
import { correctEntry } from "@/services/outbox/edit-outbox";
import type { LocalService } from "@/services/outbox/local-schedule";
import type { OutboxEntry } from "@/services/outbox/outbox-store";
import { ActionFields } from "../actions/action-fields";
import { actionFormSchema } from "../actions/use-action-form";

type Props = { entry: OutboxEntry; service: LocalService | undefined; photo: LocalFile | null; onDismiss: () => void };

/** Corrects an action that the server has rejected. */
export function EntryDialog({ entry, service, photo: storedPhoto, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const { id, type } = entry.action;
  const form = useApiForm({
    schema: actionFormSchema,
    defaultValues: { ...entry.action, photo: storedPhoto },
    onSubmit: ({ photo, ...action }) => correctEntry(entry, { ...action, id }, photo),
    onSuccess: onDismiss,
  });
  return (
    <FormDialog
      form={form}
      title={t(`driverDay.actions.${type}`)}
      submitLabel={t("outbox.resend")}
      onDismiss={onDismiss}
    >
      <ActionFields form={form} type={type} service={service} />
    </FormDialog>
  );
}
