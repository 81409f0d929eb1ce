export { reportScreens } from "./screen-definitions";
