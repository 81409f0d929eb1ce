import type { ScreenDefinition } from "@/navigation/screen-definition";
import { DriverEditorScreen } from "./screens/driver-editor-screen";
import { DriversScreen } from "./screens/drivers-screen";
import { VehicleEditorScreen } from "./screens/vehicle-editor-screen";
import { VehiclesScreen } from "./screens/vehicles-screen";

declare module "@/navigation/screen-definition" {
  interface ScreenParams {
    Vehicles: undefined;
    Vehicle: { id: string };
    Drivers: undefined;
    Driver: { id: string };
  }
}

export const fleetScreens: ScreenDefinition[] = [
  {
    name: "Vehicles",
    path: "vehicles",
    titleKey: "fleet.vehicles.title",
    component: VehiclesScreen,
    menu: { icon: "car" },
  },
  { name: "Vehicle", path: "vehicles/:id", titleKey: "fields.vehicle", component: VehicleEditorScreen },
  {
    name: "Drivers",
    path: "drivers",
    titleKey: "fleet.drivers.title",
    component: DriversScreen,
    menu: { icon: "people" },
  },
  { name: "Driver", path: "drivers/:id", titleKey: "fields.driver", component: DriverEditorScreen },
];
