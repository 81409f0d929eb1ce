export { useAgencies, useClients } from "./hooks/use-customers";
export { customerScreens } from "./screen-definitions";
