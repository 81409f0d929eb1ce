import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useAgencies } from "../hooks/use-customers";
import { CustomerSelectField, type CustomerFieldProps } from "./customer-select-field";
import { NewAgencyDialog } from "./new-agency-dialog";

export function AgencySelectField<Values extends FieldValues>(props: CustomerFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  return (
    <CustomerSelectField
      label={t("fields.agency")}
      {...props}
      records={useAgencies().data}
      addLabel={t("customers.agencies.add")}
      CreationDialog={NewAgencyDialog}
    />
  );
}
