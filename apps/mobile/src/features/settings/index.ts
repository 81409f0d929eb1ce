export { useCompany } from "./hooks/use-company";
export { settingsScreens } from "./screen-definitions";
