import type { ScreenDefinition } from "@/navigation/screen-definition";
import { CompanyDataScreen } from "./screens/company-data-screen";
import { PassengerDataScreen } from "./screens/passenger-data-screen";
import { RetentionSettingsScreen } from "./screens/retention-settings-screen";

declare module "@/navigation/screen-definition" {
  interface ScreenParams {
    RetentionSettings: undefined;
    PassengerData: undefined;
    CompanyData: undefined;
  }
}

const permission = "company:manage";

export const privacyScreens: ScreenDefinition[] = [
  {
    name: "RetentionSettings",
    path: "settings/retention",
    titleKey: "privacy.retention.title",
    component: RetentionSettingsScreen,
    permission,
    settings: { group: "data", icon: "hourglass-outline", descriptionKey: "privacy.retention.description" },
  },
  {
    name: "PassengerData",
    path: "settings/passenger-data",
    titleKey: "privacy.passenger.title",
    component: PassengerDataScreen,
    permission,
    settings: { group: "data", icon: "person-remove-outline", descriptionKey: "privacy.passenger.description" },
  },
  {
    name: "CompanyData",
    path: "settings/export",
    titleKey: "privacy.company.title",
    component: CompanyDataScreen,
    permission,
    settings: { group: "data", icon: "cloud-download-outline", descriptionKey: "privacy.company.description" },
  },
];
