export { certificateScreens } from "./screen-definitions";
