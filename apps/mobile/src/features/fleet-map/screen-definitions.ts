import type { ScreenDefinition } from "@/navigation/screen-definition";
import { FleetMapScreen } from "./screens/fleet-map-screen";
import { MapLicencesScreen } from "./screens/map-licences-screen";

declare module "@/navigation/screen-definition" {
  interface ScreenParams {
    FleetMap: undefined;
    MapLicences: undefined;
  }
}

export const fleetMapScreens: ScreenDefinition[] = [
  { name: "FleetMap", path: "map", titleKey: "live.map.title", component: FleetMapScreen, menu: { icon: "map" } },
  { name: "MapLicences", path: "map/licences", titleKey: "live.map.licences", component: MapLicencesScreen },
];
