import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { NumberField } from "@/components/form";
import { Card } from "@/components/ui";
import { createSettingsScreen, type SettingsFieldsProps } from "@/features/settings";

function RetentionFields({ control }: SettingsFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <NumberField
        control={control}
        name="locationRetentionDays"
        unit={t("privacy.retention.days")}
        label={t("privacy.retention.locations")}
        hint={t("privacy.retention.locationsHint")}
      />
      <NumberField
        control={control}
        name="passengerRetentionMonths"
        unit={t("privacy.retention.months")}
        label={t("privacy.retention.passengers")}
        hint={t("privacy.retention.passengersHint")}
      />
    </Card>
  );
}

export const RetentionSettingsScreen = createSettingsScreen(RetentionFields);
