import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { RecordSelectField, type RecordFieldProps } from "@/components/records/record-select-field";
import { useAgencies } from "../hooks/use-customers";
import { NewAgencyDialog } from "./new-agency-dialog";

export function AgencySelectField<Values extends FieldValues>(props: RecordFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  return (
    <RecordSelectField
      label={t("fields.agency")}
      {...props}
      records={useAgencies().data}
      addLabel={t("customers.agencies.add")}
      CreationDialog={NewAgencyDialog}
    />
  );
}
