import type { ScreenDefinition } from "@/navigation/screen-definition";
import { CompanySettingsScreen } from "./screens/company-settings-screen";
import { DispatchSettingsScreen } from "./screens/dispatch-settings-screen";
import { ReminderSettingsScreen } from "./screens/reminder-settings-screen";
import { SettingsScreen } from "./screens/settings-screen";

declare module "@/navigation/screen-definition" {
  interface ScreenParams {
    Settings: undefined;
    CompanySettings: undefined;
    DispatchSettings: undefined;
    ReminderSettings: undefined;
  }
}

export const settingsScreens: ScreenDefinition[] = [
  {
    name: "Settings",
    path: "settings",
    titleKey: "settings.title",
    component: SettingsScreen,
    permission: "company:manage",
    menu: { icon: "settings" },
  },
  {
    name: "CompanySettings",
    path: "settings/company",
    titleKey: "settings.company",
    component: CompanySettingsScreen,
    permission: "company:manage",
    settings: { group: "company", icon: "business-outline", descriptionKey: "settings.companyDescription" },
  },
  {
    name: "DispatchSettings",
    path: "settings/dispatch",
    titleKey: "settings.dispatch",
    component: DispatchSettingsScreen,
    permission: "company:manage",
    settings: { group: "company", icon: "calendar-outline", descriptionKey: "settings.dispatchDescription" },
  },
  {
    name: "ReminderSettings",
    path: "settings/reminders",
    titleKey: "alerts.settings.title",
    component: ReminderSettingsScreen,
    permission: "company:manage",
    settings: { group: "company", icon: "notifications-outline", descriptionKey: "alerts.settings.description" },
  },
];
