import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormInput } from "@/components/form/form-input";
import type { SettingsFieldsProps } from "../create-settings-screen";

/** Typing drops the coordinates, which the server then resolves from the address. */
export function DepotField({ control }: SettingsFieldsProps): ReactNode {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: "depot" });
  return (
    <FormInput
      ref={ref}
      label={t("planner.depot")}
      hint={t("planner.depotHint")}
      error={fieldState.error?.message}
      maxLength={300}
      value={value ? (value.address ?? `${value.lat}, ${value.lng}`) : ""}
      onChangeText={(address) => onChange(address.trim() ? { address } : null)}
    />
  );
}
