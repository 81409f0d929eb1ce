import type { ScreenDefinition } from "@/navigation/screen-definition";
import { AuditLogScreen } from "./screens/audit-log-screen";

declare module "@/navigation/screen-definition" {
  interface ScreenParams {
    AuditLog: { category?: string } | undefined;
  }
}

export const auditLogScreens: ScreenDefinition[] = [
  {
    name: "AuditLog",
    path: "settings/audit-log",
    titleKey: "auditLog.title",
    component: AuditLogScreen,
    permission: "company:manage",
    settings: { group: "data", icon: "reader-outline", descriptionKey: "auditLog.description" },
  },
];
