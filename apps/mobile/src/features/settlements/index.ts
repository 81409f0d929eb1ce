export { officeSettlementScreens, partnerCommissionScreens, settlementScreens } from "./screen-definitions";
