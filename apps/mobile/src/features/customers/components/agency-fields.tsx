import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { NumberField, TextField } from "@/components/form";
import type { AgencyForm } from "../hooks/use-customer-forms";
import { ClientSelectField } from "./client-select-field";
import { ContactFields } from "./contact-fields";

type Props = { form: AgencyForm };

export function AgencyFields({ form: { control } }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <TextField control={control} name="name" kind="name" label={t("fields.name")} />
      <NumberField
        control={control}
        name="commissionRate"
        isDecimal
        unit="%"
        label={t("customers.commissionRate")}
        hint={t("customers.commissionRateHint")}
      />
      <ClientSelectField
        control={control}
        name="billingClientId"
        label={t("customers.billingClient")}
        hint={t("customers.billingClientHint")}
        emptyLabel={t("common.none")}
      />
      <ContactFields control={control} />
    </>
  );
}
