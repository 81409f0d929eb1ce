export { privacyScreens } from "./screen-definitions";
