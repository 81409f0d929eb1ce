import type { ScreenDefinition } from "@/navigation/screen-definition";
import { useAlertCount } from "./hooks/use-alerts";
import { AlertsScreen } from "./screens/alerts-screen";

declare module "@/navigation/screen-definition" {
  interface ScreenParams {
    Alerts: undefined;
  }
}

export const alertScreens: ScreenDefinition[] = [
  {
    name: "Alerts",
    path: "alerts",
    titleKey: "alerts.title",
    component: AlertsScreen,
    menu: { icon: "notifications", useBadgeCount: useAlertCount },
  },
];
