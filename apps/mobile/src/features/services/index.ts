export { NewServiceButton } from "./components/new-service-button";
export { serviceScreens } from "./screen-definitions";
