import type { ComponentProps } from "react";
import type { ScreenDefinition } from "@/navigation/screen-definition";
import { ReportsScreen } from "./screens/reports-screen";

declare module "@/navigation/screen-definition" {
  interface ScreenParams {
    Reports: ComponentProps<typeof ReportsScreen> | undefined;
  }
}

export const reportScreens: ScreenDefinition[] = [
  {
    name: "Reports",
    path: "reports",
    titleKey: "reports.title",
    component: ReportsScreen,
    menu: { icon: "stats-chart" },
  },
];
