import type { ReactNode } from "react";
import { driverDayScreens } from "@/features/driver-day";
import { RoleNavigator } from "./shell/role-navigator";

export default function DriverNavigator(): ReactNode {
  return <RoleNavigator screens={driverDayScreens} />;
}
