import type { ScreenDefinition } from "@/navigation/screen-definition";
import { AbsenceEditorScreen } from "./screens/absence-editor-screen";
import { DocumentEditorScreen, type NewDocumentParams } from "./screens/document-editor-screen";
import { DriverEditorScreen } from "./screens/driver-editor-screen";
import { DriverScreen } from "./screens/driver-screen";
import { DriversScreen } from "./screens/drivers-screen";
import { MaintenanceEntryEditorScreen } from "./screens/maintenance-entry-editor-screen";
import { MaintenanceWindowEditorScreen } from "./screens/maintenance-window-editor-screen";
import { ShiftsEditorScreen } from "./screens/shifts-editor-screen";
import { VehicleEditorScreen } from "./screens/vehicle-editor-screen";
import { VehicleScreen } from "./screens/vehicle-screen";
import { VehiclesScreen } from "./screens/vehicles-screen";

declare module "@/navigation/screen-definition" {
  interface ScreenParams {
    Vehicles: undefined;
    Vehicle: { id: string };
    VehicleEditor: { id: string };
    MaintenanceEntry: { vehicleId: string; id: string };
    MaintenanceWindow: { vehicleId: string; id: string };
    Drivers: undefined;
    Driver: { id: string };
    DriverEditor: { id: string };
    Shifts: { id: string };
    Absence: { driverId: string; id: string };
    Document: { id: string } & NewDocumentParams;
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
  { name: "Vehicle", path: "vehicles/:id", titleKey: "fields.vehicle", component: VehicleScreen },
  { name: "VehicleEditor", path: "vehicles/:id/edit", titleKey: "fields.vehicle", component: VehicleEditorScreen },
  {
    name: "MaintenanceEntry",
    path: "vehicles/:vehicleId/maintenance/:id",
    titleKey: "maintenance.log.title",
    component: MaintenanceEntryEditorScreen,
  },
  {
    name: "MaintenanceWindow",
    path: "vehicles/:vehicleId/workshop/:id",
    titleKey: "maintenance.window",
    component: MaintenanceWindowEditorScreen,
  },
  {
    name: "Drivers",
    path: "drivers",
    titleKey: "fleet.drivers.title",
    component: DriversScreen,
    menu: { icon: "people" },
  },
  { name: "Driver", path: "drivers/:id", titleKey: "fields.driver", component: DriverScreen },
  { name: "DriverEditor", path: "drivers/:id/edit", titleKey: "fields.driver", component: DriverEditorScreen },
  { name: "Shifts", path: "drivers/:id/shifts", titleKey: "availability.shifts", component: ShiftsEditorScreen },
  {
    name: "Absence",
    path: "drivers/:driverId/absences/:id",
    titleKey: "availability.absence",
    component: AbsenceEditorScreen,
  },
  { name: "Document", path: "documents/:id", titleKey: "documents.document", component: DocumentEditorScreen },
];
