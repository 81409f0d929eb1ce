import type { Service } from "@traslia/shared/contract/services";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DetailRow } from "@/components/ui";
import { useFieldFormatters, type DisplayedField } from "./use-field-formatters";

type Props = { service: Service; fields: (DisplayedField & keyof Service)[] };

export function FieldRows({ service, fields }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatField } = useFieldFormatters();
  return fields.map((field) => (
    <DetailRow key={field} label={t(`services.fields.${field}`)} value={formatField(field, service[field])} />
  ));
}
