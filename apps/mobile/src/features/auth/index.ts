export { linkScreens, signInScreens } from "./screen-definitions";
