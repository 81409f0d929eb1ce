export { officeSettlementScreens, settlementScreens } from "./screen-definitions";
