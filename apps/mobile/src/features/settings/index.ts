export { createSettingsScreen, type SettingsFieldsProps } from "./create-settings-screen";
export { useCompany } from "./hooks/use-company";
export { settingsScreens } from "./screen-definitions";
