import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { NumberField } from "@/components/form";
import { Card } from "@/components/ui";
import { createSettingsScreen, type SettingsFieldsProps } from "../create-settings-screen";

const SETTINGS = [
  ["serviceReminderMinutes", "minutes"],
  ["reminderDays", "days"],
  ["finalReminderDays", "days"],
  ["dispatchAlertHours", "hours"],
  ["deliveryAlertHours", "hours"],
] as const;

function ReminderFields({ control }: SettingsFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      {SETTINGS.map(([name, unit]) => (
        <NumberField
          key={name}
          control={control}
          name={name}
          unit={t(`alerts.settings.units.${unit}`)}
          label={t(`alerts.settings.${name}`)}
          hint={t(`alerts.settings.${name}Hint`)}
        />
      ))}
    </Card>
  );
}

export const ReminderSettingsScreen = createSettingsScreen(ReminderFields);
