import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useClients } from "../hooks/use-customers";
import { CustomerSelectField, type CustomerFieldProps } from "./customer-select-field";
import { NewClientDialog } from "./new-client-dialog";

export function ClientSelectField<Values extends FieldValues>(props: CustomerFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  return (
    <CustomerSelectField
      label={t("fields.client")}
      {...props}
      records={useClients().data}
      addLabel={t("customers.clients.add")}
      CreationDialog={NewClientDialog}
    />
  );
}
