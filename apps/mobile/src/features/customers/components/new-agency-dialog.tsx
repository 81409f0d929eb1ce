import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormDialog } from "@/components/form";
import type { CreationDialogProps } from "@/components/records/record-select-field";
import { useAgencyForm } from "../hooks/use-customer-forms";
import { AgencyFields } from "./agency-fields";

export function NewAgencyDialog({ onCreate, onDismiss }: CreationDialogProps): ReactNode {
  const { t } = useTranslation();
  const form = useAgencyForm(undefined, onCreate);
  return (
    <FormDialog form={form} title={t("customers.agencies.add")} onDismiss={onDismiss}>
      <AgencyFields form={form} />
    </FormDialog>
  );
}
