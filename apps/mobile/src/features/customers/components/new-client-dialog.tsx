import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormDialog } from "@/components/form";
import { useClientForm } from "../hooks/use-customer-forms";
import { ClientFields } from "./client-fields";
import type { CreationDialogProps } from "./customer-select-field";

export function NewClientDialog({ onCreate, onDismiss }: CreationDialogProps): ReactNode {
  const { t } = useTranslation();
  const form = useClientForm(undefined, onCreate);
  return (
    <FormDialog form={form} title={t("customers.clients.add")} onDismiss={onDismiss}>
      <ClientFields form={form} />
    </FormDialog>
  );
}
