export { NewServiceButton } from "./components/new-service-button";
export { FareFields } from "./editor/fare-fields";
export { serviceScreens } from "./screen-definitions";
