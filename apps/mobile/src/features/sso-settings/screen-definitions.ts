import type { ScreenDefinition } from "@/navigation/screen-definition";
import { SsoSettingsScreen } from "./screens/sso-settings-screen";

declare module "@/navigation/screen-definition" {
  interface ScreenParams {
    SsoSettings: undefined;
  }
}

export const ssoSettingsScreens: ScreenDefinition[] = [
  {
    name: "SsoSettings",
    path: "settings/sso",
    titleKey: "sso.title",
    component: SsoSettingsScreen,
    permission: "company:manage",
    settings: { group: "access", icon: "log-in-outline", descriptionKey: "sso.description" },
  },
];
