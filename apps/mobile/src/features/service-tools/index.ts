export { serviceToolScreens } from "./screen-definitions";
