import type { ScreenDefinition } from "@/navigation/screen-definition";
import { ServiceVtcScreen } from "./screens/service-vtc-screen";
import { VtcDataScreen } from "./screens/vtc-data-screen";
import { VtcDayScreen } from "./screens/vtc-day-screen";
import { VtcSettingsScreen } from "./screens/vtc-settings-screen";

declare module "@/navigation/screen-definition" {
  interface ScreenParams {
    VtcDay: { date?: string; filter?: string } | undefined;
    ServiceVtc: { id: string };
    VtcData: { id: string };
    VtcSettings: undefined;
  }
}

export const vtcScreens: ScreenDefinition[] = [
  { name: "VtcDay", path: "vtc", titleKey: "vtc.title", component: VtcDayScreen, menu: { icon: "shield-checkmark" } },
  { name: "ServiceVtc", path: "services/:id/vtc", titleKey: "vtc.communication", component: ServiceVtcScreen },
  { name: "VtcData", path: "services/:id/vtc/edit", titleKey: "vtc.data.title", component: VtcDataScreen },
];

export const vtcSettingsScreens: ScreenDefinition[] = [
  {
    name: "VtcSettings",
    path: "settings/vtc",
    titleKey: "vtc.title",
    component: VtcSettingsScreen,
    permission: "company:manage",
    settings: { group: "compliance", icon: "shield-checkmark-outline", descriptionKey: "vtc.settings.description" },
  },
];
