import type { ScreenDefinition } from "@/navigation/screen-definition";
import type { PlannerParams } from "./planner-params";
import { PlannerScreen } from "./screens/planner-screen";

declare module "@/navigation/screen-definition" {
  interface ScreenParams {
    Planner: PlannerParams | undefined;
  }
}

export const plannerScreens: ScreenDefinition[] = [
  { name: "Planner", path: "planner", titleKey: "planner.title", component: PlannerScreen, panelWidth: 1600 },
];
