export { OutboxSender } from "./outbox/outbox-sender";
export { useOwnServices } from "./hooks/use-own-services";
export { driverDayScreens } from "./screen-definitions";
