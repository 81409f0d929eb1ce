import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CheckboxField, NumberField } from "@/components/form";
import { Card } from "@/components/ui";
import { DepotField } from "../components/depot-field";
import { createSettingsScreen, type SettingsFieldsProps } from "../create-settings-screen";

const MINUTE_SETTINGS = ["conflictWindowMinutes", "turnaroundMinutes", "maxDutyMinutes", "minRestMinutes"] as const;

function DispatchFields({ control }: SettingsFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      {MINUTE_SETTINGS.map((name) => (
        <NumberField
          key={name}
          control={control}
          name={name}
          unit="min"
          label={t(`settings.${name}`)}
          hint={t(`settings.${name}Hint`)}
        />
      ))}
      <DepotField control={control} />
      <CheckboxField
        control={control}
        name="allowOfficeClose"
        label={t("serviceRecords.allowOfficeClose")}
        hint={t("serviceRecords.allowOfficeCloseHint")}
      />
    </Card>
  );
}

export const DispatchSettingsScreen = createSettingsScreen(DispatchFields);
