import type { DriverAction } from "../../contract/driver-actions";

/** What caused an entry in a service's history. */
export type ServiceHistoryAction = "create" | "update" | "cancel" | DriverAction["type"];
