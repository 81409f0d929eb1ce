export { dashboardScreens } from "./screen-definitions";
