import type { ScreenDefinition } from "@/navigation/screen-definition";
import { FlightDelayScreen } from "./screens/flight-delay-screen";
import { ServiceSearchScreen } from "./screens/service-search-screen";
import { ServiceSelectionScreen } from "./screens/service-selection-screen";

declare module "@/navigation/screen-definition" {
  interface ScreenParams {
    ServiceSearch: { date?: string } | undefined;
    ServiceSelection: { date?: string };
    FlightDelay: { date?: string; flightNumber?: string };
  }
}

export const serviceToolScreens: ScreenDefinition[] = [
  { name: "ServiceSearch", path: "agenda/search", titleKey: "serviceTools.search", component: ServiceSearchScreen },
  {
    name: "ServiceSelection",
    path: "agenda/selection",
    titleKey: "serviceTools.selectMany",
    component: ServiceSelectionScreen,
  },
  {
    name: "FlightDelay",
    path: "agenda/flight-delay",
    titleKey: "serviceTools.delayFlight",
    component: FlightDelayScreen,
  },
];
