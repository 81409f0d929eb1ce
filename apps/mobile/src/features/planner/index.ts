export { plannerScreens } from "./screen-definitions";
