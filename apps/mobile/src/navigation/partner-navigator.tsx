import type { ReactNode } from "react";
import { alertScreens } from "@/features/alerts";
import type { ScreenDefinition } from "./screen-definition";
import { RoleNavigator } from "./shell/role-navigator";

const PARTNER_SCREENS: ScreenDefinition[] = [...alertScreens];

export default function PartnerNavigator(): ReactNode {
  return <RoleNavigator screens={PARTNER_SCREENS} />;
}
