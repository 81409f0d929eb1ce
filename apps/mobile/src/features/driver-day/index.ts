export { LocationTracker } from "./components/location-tracker";
export { OutboxSender } from "./outbox/outbox-sender";
export { useOwnServices } from "./hooks/use-own-services";
export { driverDayScreens } from "./screen-definitions";
