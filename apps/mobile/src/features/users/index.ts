export { AgencyUsersCard } from "./components/agency-users-card";
export { DriverAccountCard } from "./components/driver-account-card";
export { useMailEnabled } from "./hooks/use-mail-enabled";
export { useUsers } from "./hooks/use-users";
export { userScreens } from "./screen-definitions";
