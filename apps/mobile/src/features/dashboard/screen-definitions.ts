import type { ScreenDefinition } from "@/navigation/screen-definition";
import { DashboardScreen } from "./screens/dashboard-screen";

declare module "@/navigation/screen-definition" {
  interface ScreenParams {
    Dashboard: undefined;
  }
}

export const dashboardScreens: ScreenDefinition[] = [
  {
    name: "Dashboard",
    path: "dashboard",
    titleKey: "dashboard.title",
    component: DashboardScreen,
    menu: { icon: "grid" },
  },
];
