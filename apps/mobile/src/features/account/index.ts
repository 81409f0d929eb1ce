export { accountScreens } from "./screen-definitions";
