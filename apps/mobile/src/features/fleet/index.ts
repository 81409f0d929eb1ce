export { ResourceStatusBadge } from "./components/resource-status-badge";
export { describeVehicle } from "./describe-vehicle";
export { useDrivers, useFleet, useVehicles } from "./hooks/use-fleet";
export { fleetScreens } from "./screen-definitions";
