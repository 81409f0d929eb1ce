import type { ReactNode } from "react";
import type { Control, FieldValues, Path } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { NumberField } from "@/components/form";

type Props<Values extends FieldValues> = {
  control: Control<Values>;
  name: "startKm" | "endKm" | "handoverKm";
  hint?: string;
};

export function KmField<Values extends FieldValues>({ name, ...props }: Props<Values>): ReactNode {
  const { t } = useTranslation();
  return <NumberField {...props} name={name as Path<Values>} unit="km" label={t(`services.fields.${name}`)} />;
}
