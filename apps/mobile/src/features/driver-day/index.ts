export { driverDayScreens } from "./screen-definitions";
