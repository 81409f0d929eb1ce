export const VTC_STATUSES = ["none", "sent", "failed"] as const;
export const VTC_OPERATIONS = ["register", "start", "modify", "cancel", "query"] as const;

/** Failures that prevent every call of a company. */
export const VTC_SETUP_FAILURES = ["not_configured", "certificate_missing", "certificate_expired"] as const;

export const VTC_FAILURES = [
  ...VTC_SETUP_FAILURES,
  "not_required",
  "not_assigned",
  "incomplete",
  "trip_begun",
  "manual_update",
  "manual_cancellation",
  "unreachable",
  "unknown_outcome",
  "request_rejected",
  "register_error",
  "not_enrolled",
  "intermediary_not_allowed",
  "plate_not_allowed",
  "plate_not_authorized",
  "invalid_plate",
  "invalid_intermediary",
  "invalid_holder",
  "invalid_contract_date",
  "invalid_contract_location",
  "invalid_end_date",
  "invalid_pickup",
  "invalid_dropoff",
  "invalid_farthest_point",
  "start_in_past",
  "start_out_of_order",
  "unknown_reference",
  "already_finished",
  "refused",
] as const;

export type VtcOperation = (typeof VTC_OPERATIONS)[number];
export type VtcFailure = (typeof VTC_FAILURES)[number];
export type VtcSetupFailure = (typeof VTC_SETUP_FAILURES)[number];

/** From the ministry's integration manual, version 2.4. */
const RESULT_CODES_BY_FAILURE: Partial<Record<VtcFailure, readonly string[]>> = {
  intermediary_not_allowed: ["51"],
  plate_not_allowed: ["52"],
  invalid_intermediary: ["53"],
  invalid_holder: ["54"],
  invalid_contract_date: ["55"],
  start_in_past: ["56"],
  invalid_end_date: ["57"],
  invalid_contract_location: ["58", "62"],
  invalid_pickup: ["59", "63"],
  invalid_dropoff: ["60", "64"],
  invalid_farthest_point: ["61", "65", "66"],
  register_error: ["69", "70", "71", "72", "74", "85", "86", "87", "88", "89"],
  unknown_reference: ["73"],
  already_finished: ["78"],
  invalid_plate: ["79"],
  start_out_of_order: ["82"],
  plate_not_authorized: ["83"],
  not_enrolled: ["84"],
};

export function getResultFailure(resultCode: string): VtcFailure {
  return VTC_FAILURES.find((failure) => RESULT_CODES_BY_FAILURE[failure]?.includes(resultCode)) ?? "refused";
}
