export { ssoSettingsScreens } from "./screen-definitions";
