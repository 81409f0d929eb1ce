import type { ScreenDefinition } from "@/navigation/screen-definition";
import { TodayScreen } from "./screens/today-screen";

declare module "@/navigation/screen-definition" {
  interface ScreenParams {
    Today: undefined;
  }
}

export const driverDayScreens: ScreenDefinition[] = [
  { name: "Today", path: "today", titleKey: "common.today", component: TodayScreen, menu: { icon: "today" } },
];
