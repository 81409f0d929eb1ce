export { AgencySelectField } from "./components/agency-select-field";
export { ClientSelectField } from "./components/client-select-field";
export { useAgencies, useClients } from "./hooks/use-customers";
export { customerScreens } from "./screen-definitions";
