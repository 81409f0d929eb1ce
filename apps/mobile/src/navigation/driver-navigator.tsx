import type { ReactNode } from "react";
import { alertScreens } from "@/features/alerts";
import { ownDocumentScreens } from "@/features/documents";
import { driverDayScreens, LocationTracker, OutboxSender } from "@/features/driver-day";
import { settlementScreens } from "@/features/settlements";
import { RoleNavigator } from "./shell/role-navigator";

const DRIVER_SCREENS = [...driverDayScreens, ...alertScreens, ...ownDocumentScreens, ...settlementScreens];

export default function DriverNavigator(): ReactNode {
  return (
    <RoleNavigator screens={DRIVER_SCREENS}>
      <OutboxSender />
      <LocationTracker />
    </RoleNavigator>
  );
}
