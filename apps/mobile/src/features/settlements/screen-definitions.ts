import type { ComponentProps } from "react";
import type { ScreenDefinition } from "@/navigation/screen-definition";
import { CommissionsScreen } from "./screens/commissions-screen";
import { PendingSettlementsScreen } from "./screens/pending-settlements-screen";
import { SettlementPreviewScreen } from "./screens/settlement-preview-screen";
import { SettlementScreen } from "./screens/settlement-screen";
import { SettlementsScreen } from "./screens/settlements-screen";

declare module "@/navigation/screen-definition" {
  interface ScreenParams {
    Settlements: ComponentProps<typeof SettlementsScreen> | undefined;
    Settlement: { id: string };
    PendingSettlements: ComponentProps<typeof PendingSettlementsScreen> | undefined;
    SettlementPreview: ComponentProps<typeof SettlementPreviewScreen>;
    Commissions: ComponentProps<typeof CommissionsScreen> | undefined;
  }
}

/** For every role: a driver or partner sees their own settlements, without the office's actions. */
export const settlementScreens: ScreenDefinition[] = [
  {
    name: "Settlements",
    path: "settlements",
    titleKey: "settlements.title",
    component: SettlementsScreen,
    menu: { icon: "wallet" },
  },
  { name: "Settlement", path: "settlements/:id", titleKey: "settlements.settlement", component: SettlementScreen },
];

const commissionsScreen: ScreenDefinition = {
  name: "Commissions",
  path: "commissions",
  titleKey: "settlements.commissions",
  component: CommissionsScreen,
};

export const partnerCommissionScreens: ScreenDefinition[] = [{ ...commissionsScreen, menu: { icon: "cash" } }];

export const officeSettlementScreens: ScreenDefinition[] = [
  ...settlementScreens,
  {
    name: "PendingSettlements",
    path: "settlements/pending",
    titleKey: "settlements.settlePeriod",
    component: PendingSettlementsScreen,
  },
  {
    name: "SettlementPreview",
    path: "settlements/pending/:partyId",
    titleKey: "settlements.preview",
    component: SettlementPreviewScreen,
  },
  commissionsScreen,
];
