import type { ScreenDefinition } from "@/navigation/screen-definition";
import { useUnconfirmedUpcomingCount } from "./hooks/use-upcoming-services";
import { CloseServiceScreen } from "./screens/close-service-screen";
import { DriverServiceScreen } from "./screens/driver-service-screen";
import { ExpensesScreen } from "./screens/expenses-screen";
import { NameSignScreen } from "./screens/name-sign-screen";
import { OutboxScreen } from "./screens/outbox-screen";
import { PastServicesScreen } from "./screens/past-services-screen";
import { RouteSheetScreen } from "./screens/route-sheet-screen";
import { ServiceRouteSheetScreen } from "./screens/service-route-sheet-screen";
import { TodayScreen } from "./screens/today-screen";
import { UpcomingScreen } from "./screens/upcoming-screen";

declare module "@/navigation/screen-definition" {
  interface ScreenParams {
    Today: undefined;
    Upcoming: undefined;
    RouteSheet: undefined;
    Expenses: { month?: string } | undefined;
    PastServices: { month?: string } | undefined;
    Outbox: undefined;
    DriverService: { id: string };
    CloseService: { id: string };
    NameSign: { id: string };
    ServiceRouteSheet: { id: string };
  }
}

export const driverDayScreens: ScreenDefinition[] = [
  { name: "Today", path: "today", titleKey: "common.today", component: TodayScreen, menu: { icon: "today" } },
  {
    name: "Upcoming",
    path: "upcoming",
    titleKey: "driverDay.upcoming",
    component: UpcomingScreen,
    menu: { icon: "calendar", useBadgeCount: useUnconfirmedUpcomingCount },
  },
  {
    name: "RouteSheet",
    path: "route-sheet",
    titleKey: "routeSheet.title",
    component: RouteSheetScreen,
    menu: { icon: "qr-code" },
  },
  {
    name: "Expenses",
    path: "expenses",
    titleKey: "driverDay.expenses",
    component: ExpensesScreen,
    menu: { icon: "wallet" },
  },
  {
    name: "PastServices",
    path: "past",
    titleKey: "driverDay.past",
    component: PastServicesScreen,
    menu: { icon: "time" },
  },
  { name: "Outbox", path: "outbox", titleKey: "outbox.title", component: OutboxScreen },
  { name: "DriverService", path: "services/:id", titleKey: "services.service", component: DriverServiceScreen },
  {
    name: "CloseService",
    path: "services/:id/close",
    titleKey: "driverDay.actions.close",
    component: CloseServiceScreen,
  },
  { name: "NameSign", path: "services/:id/sign", titleKey: "driverDay.nameSign", component: NameSignScreen },
  {
    name: "ServiceRouteSheet",
    path: "services/:id/route-sheet",
    titleKey: "routeSheet.title",
    component: ServiceRouteSheetScreen,
  },
];
