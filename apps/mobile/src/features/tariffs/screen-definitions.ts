import type { ScreenDefinition } from "@/navigation/screen-definition";
import { SavedAddressEditorScreen } from "./screens/saved-address-editor-screen";
import { TariffEditorScreen } from "./screens/tariff-editor-screen";
import { TariffsScreen } from "./screens/tariffs-screen";
import { ZoneEditorScreen } from "./screens/zone-editor-screen";

declare module "@/navigation/screen-definition" {
  interface ScreenParams {
    Tariffs: { tab?: string } | undefined;
    Tariff: { id: string };
    Zone: { id: string };
    SavedAddress: { id: string };
  }
}

export const tariffScreens: ScreenDefinition[] = [
  {
    name: "Tariffs",
    path: "tariffs",
    titleKey: "tariffs.lists.tariffs.title",
    component: TariffsScreen,
    menu: { icon: "pricetags" },
  },
  { name: "Tariff", path: "tariffs/:id", titleKey: "tariffs.tariff", component: TariffEditorScreen },
  { name: "Zone", path: "zones/:id", titleKey: "tariffs.zone", component: ZoneEditorScreen },
  { name: "SavedAddress", path: "addresses/:id", titleKey: "fields.address", component: SavedAddressEditorScreen },
];
