import type { Role } from "@traslia/shared/domain/permissions";
import { lazy, useEffect, type ComponentType, type ReactNode } from "react";
import { SessionUserContext, useSessionStore } from "@/store/session-store";
import { AuthNavigator } from "./auth-navigator";
import { resetLaunchUrl } from "./launch-url";

const OfficeNavigator = lazy(() => import("./office-navigator"));

const NAVIGATOR_BY_ROLE: Record<Role, ComponentType> = {
  admin: OfficeNavigator,
  dispatcher: OfficeNavigator,
  driver: lazy(() => import("./driver-navigator")),
  partner: lazy(() => import("./partner-navigator")),
};

export function RootNavigator(): ReactNode {
  const user = useSessionStore((state) => state.user);
  useEffect(() => resetLaunchUrl, []);
  if (!user) return <AuthNavigator />;

  const Navigator = NAVIGATOR_BY_ROLE[user.role];
  return (
    <SessionUserContext key={user.id} value={user}>
      <Navigator />
    </SessionUserContext>
  );
}
