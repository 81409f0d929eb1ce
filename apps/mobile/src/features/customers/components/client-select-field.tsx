import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { RecordSelectField, type RecordFieldProps } from "@/components/records/record-select-field";
import { useClients } from "../hooks/use-customers";
import { NewClientDialog } from "./new-client-dialog";

export function ClientSelectField<Values extends FieldValues>(props: RecordFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  return (
    <RecordSelectField
      label={t("fields.client")}
      {...props}
      records={useClients().data}
      addLabel={t("customers.clients.add")}
      CreationDialog={NewClientDialog}
    />
  );
}
