export { errorLogScreens } from "./screen-definitions";
