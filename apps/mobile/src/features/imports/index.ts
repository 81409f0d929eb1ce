export { importScreens } from "./screen-definitions";
