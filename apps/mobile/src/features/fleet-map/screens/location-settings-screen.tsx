import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { NumberField } from "@/components/form";
import { Card } from "@/components/ui";
import { createSettingsScreen, type SettingsFieldsProps } from "@/features/settings";

function LocationFields({ control }: SettingsFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <NumberField
        control={control}
        name="locationRetentionDays"
        unit={t("live.settings.days")}
        label={t("live.settings.retention")}
        hint={t("live.settings.retentionHint")}
      />
    </Card>
  );
}

export const LocationSettingsScreen = createSettingsScreen(LocationFields);
