import type { ScreenDefinition } from "@/navigation/screen-definition";
import { ErrorLogScreen } from "./screens/error-log-screen";
import { ErrorLogsScreen } from "./screens/error-logs-screen";

declare module "@/navigation/screen-definition" {
  interface ScreenParams {
    ErrorLogs: undefined;
    ErrorLog: { id: string };
  }
}

const permission = "errorLogs:read";

export const errorLogScreens: ScreenDefinition[] = [
  {
    name: "ErrorLogs",
    path: "settings/errors",
    titleKey: "errorLogs.title",
    component: ErrorLogsScreen,
    permission,
    settings: { group: "data", icon: "bug-outline", descriptionKey: "errorLogs.description" },
  },
  { name: "ErrorLog", path: "settings/errors/:id", titleKey: "errorLogs.entry", component: ErrorLogScreen, permission },
];
