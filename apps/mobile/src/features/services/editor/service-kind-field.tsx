import { SERVICE_KINDS } from "@traslia/shared/contract/services";
import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { SelectField } from "@/components/form";
import type { FieldProps } from "@/components/form/field-frame";

export function ServiceKindField<Values extends FieldValues>(props: Omit<FieldProps<Values>, "label">): ReactNode {
  const { t } = useTranslation();
  const options = SERVICE_KINDS.map((value) => ({ value, label: t(`services.kinds.${value}`) }));
  return <SelectField {...props} isSegmented label={t("services.fields.kind")} options={options} />;
}
