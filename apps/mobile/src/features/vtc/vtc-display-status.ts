import type { Service } from "@traslia/shared/contract/services";
import type { Tone } from "@/theme/tokens";

export const TONE_BY_DISPLAY_STATUS = {
  sent: "success",
  pending: "warning",
  incomplete: "error",
  failed: "error",
  unknown: "error",
  attention: "warning",
  withdrawn: "neutral",
} as const satisfies Record<string, Tone>;

export function getVtcDisplayStatus(service: Service): keyof typeof TONE_BY_DISPLAY_STATUS {
  const { vtcStatus, vtcFailure } = service;
  const isExempt = !service.isVtcRequired || service.state === "cancelled";
  if (vtcFailure && (vtcStatus === "sent" || isExempt)) return "attention";
  if (vtcStatus === "sent") return "sent";
  if (isExempt) return "withdrawn";
  if (service.vtcMissingFields.length > 0) return "incomplete";
  if (vtcFailure === "unknown_outcome") return "unknown";
  // For a company that communicates manually, these two are the normal state.
  const isManual = vtcFailure === "certificate_missing" || vtcFailure === "not_configured";
  return vtcStatus === "failed" && !isManual ? "failed" : "pending";
}
