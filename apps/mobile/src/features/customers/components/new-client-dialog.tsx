import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormDialog } from "@/components/form";
import type { CreationDialogProps } from "@/components/records/record-select-field";
import { useClientForm } from "../hooks/use-customer-forms";
import { ClientFields } from "./client-fields";

export function NewClientDialog({ onCreate, onDismiss }: CreationDialogProps): ReactNode {
  const { t } = useTranslation();
  const form = useClientForm(undefined, onCreate);
  return (
    <FormDialog form={form} title={t("customers.clients.add")} onDismiss={onDismiss}>
      <ClientFields form={form} />
    </FormDialog>
  );
}
