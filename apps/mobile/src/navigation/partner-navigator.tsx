import type { ReactNode } from "react";
import { alertScreens } from "@/features/alerts";
import { partnerInvoiceScreens } from "@/features/invoices";
import { partnerCommissionScreens, settlementScreens } from "@/features/settlements";
import { partnerRequestScreens, RequestDraftProvider } from "@/features/transfer-requests";
import type { ScreenDefinition } from "./screen-definition";
import { RoleNavigator } from "./shell/role-navigator";

const PARTNER_SCREENS: ScreenDefinition[] = [
  ...partnerRequestScreens,
  ...partnerCommissionScreens,
  ...partnerInvoiceScreens,
  ...alertScreens,
  ...settlementScreens,
];

export default function PartnerNavigator(): ReactNode {
  return (
    <RequestDraftProvider>
      <RoleNavigator screens={PARTNER_SCREENS} />
    </RequestDraftProvider>
  );
}
