export { TariffEstimate } from "./components/tariff-estimate";
export { TariffSuggestion } from "./components/tariff-suggestion";
export { tariffScreens } from "./screen-definitions";
