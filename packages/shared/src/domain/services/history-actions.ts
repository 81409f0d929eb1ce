import type { DriverAction } from "../../contract/driver-actions";

/** What caused an entry in a service's history. */
export type ServiceHistoryAction =
  | "create"
  | "update"
  | "cancel"
  | "correct"
  | "office_close"
  | "apply_review"
  | "dismiss_review"
  | "update_expense"
  | "delete_expense"
  | "refresh_route_sheet"
  | "enter_vtc_reference"
  | "erase_passenger"
  | "invoice"
  | "rectify"
  | DriverAction["type"];
