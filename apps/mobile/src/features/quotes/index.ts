export { quoteScreens } from "./screen-definitions";
