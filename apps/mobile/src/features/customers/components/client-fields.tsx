import { COUNTRY_CODES, getCountryName, SPAIN_COUNTRY_CODE } from "@traslia/shared/domain/countries";
import { CLIENT_KINDS, listTaxIdTypes } from "@traslia/shared/domain/customers/tax-id-types";
import { LANGUAGES, type Language } from "@traslia/shared/domain/languages";
import { useMemo, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FieldRow, SelectField, TextField } from "@/components/form";
import type { Option } from "@/components/ui";
import { useLanguage } from "@/services/i18n/use-language";
import type { ClientForm } from "../hooks/use-customer-forms";
import { ContactFields } from "./contact-fields";

type Props = { form: ClientForm };

/** Spain, then the other countries by name. */
function listCountryOptions(language: Language): Option<string>[] {
  const { compare } = new Intl.Collator(language);
  const getSortKey = ({ value, label }: Option<string>): string => (value === SPAIN_COUNTRY_CODE ? "" : label);
  return COUNTRY_CODES.map((value) => ({ value, label: getCountryName(value, language) })).sort((left, right) =>
    compare(getSortKey(left), getSortKey(right)),
  );
}

export function ClientFields({ form: { control, getValues, setValue } }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const countryOptions = useMemo(() => listCountryOptions(language), [language]);
  const [countryCode, kind, taxIdType] = useWatch({ control, name: ["countryCode", "kind", "taxIdType"] });

  function selectDefaultTaxIdType(): void {
    setValue("taxIdType", listTaxIdTypes(getValues("countryCode")!, getValues("kind")!)[0]);
  }

  return (
    <>
      <TextField control={control} name="name" kind="name" label={t("fields.name")} />
      <FieldRow minFieldWidth={200}>
        <SelectField
          isSegmented
          control={control}
          name="kind"
          label={t("customers.kind")}
          options={CLIENT_KINDS.map((value) => ({ value, label: t(`customers.kinds.${value}`) }))}
          onSelect={selectDefaultTaxIdType}
        />
        <SelectField
          control={control}
          name="countryCode"
          label={t("customers.country")}
          options={countryOptions}
          onSelect={selectDefaultTaxIdType}
        />
      </FieldRow>
      <FieldRow minFieldWidth={200}>
        <SelectField
          control={control}
          name="taxIdType"
          label={t("customers.taxIdType")}
          options={listTaxIdTypes(countryCode!, kind!).map((value) => ({
            value,
            label: t(`customers.taxIdTypes.${value}`),
          }))}
        />
        <TextField
          control={control}
          name="taxId"
          kind="code"
          label={t(taxIdType === "nif" ? "fields.taxId" : "customers.documentNumber")}
        />
      </FieldRow>
      <TextField control={control} name="address" label={t("fields.address")} hint={t("customers.addressHint")} />
      <SelectField
        isSegmented
        control={control}
        name="language"
        label={t("customers.language")}
        options={LANGUAGES.map((value) => ({ value, label: t(`customers.languages.${value}`) }))}
      />
      <ContactFields control={control} />
    </>
  );
}
