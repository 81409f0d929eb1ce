import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { FieldProps } from "./field-frame";
import { SelectField } from "./select-field";

export const TIME_ZONE_LABEL_KEYS = {
  "Europe/Madrid": "settings.mainlandTimeZone",
  "Atlantic/Canary": "settings.canaryTimeZone",
} as const;

export function TimeZoneField<Values extends FieldValues>(props: Omit<FieldProps<Values>, "label">): ReactNode {
  const { t } = useTranslation();
  const options = Object.entries(TIME_ZONE_LABEL_KEYS).map(([value, labelKey]) => ({ value, label: t(labelKey) }));
  return <SelectField {...props} label={t("settings.timeZone")} options={options} />;
}
