import type { Service } from "@traslia/shared/contract/services";
import type { VtcMissingField } from "@traslia/shared/contract/vtc-data";
import type { VtcFailure } from "@traslia/shared/domain/vtc/vtc-failures";
import { t } from "i18next";
import type { es } from "@/locales/es";

export type VtcFix = keyof (typeof es)["vtc"]["fixes"];

/** The form that holds the value to correct. */
const FIX_BY_CAUSE: Partial<Record<VtcMissingField | VtcFailure, VtcFix>> = {
  pickupMunicipality: "data",
  dropoffMunicipality: "data",
  farthestPoint: "data",
  contractDate: "data",
  contractLocation: "settings",
  intermediaryTaxId: "agency",
  certificate_missing: "certificate",
  certificate_expired: "certificate",
  request_rejected: "certificate",
  not_enrolled: "settings",
  intermediary_not_allowed: "agency",
  invalid_intermediary: "agency",
  plate_not_allowed: "vehicle",
  plate_not_authorized: "vehicle",
  invalid_plate: "vehicle",
  invalid_holder: "company",
  invalid_contract_date: "data",
  invalid_contract_location: "settings",
  invalid_end_date: "service",
  invalid_pickup: "data",
  invalid_dropoff: "data",
  invalid_farthest_point: "data",
};

export function listVtcProblems({ state, vtcMissingFields, vtcFailure }: Service): { message: string; fix?: VtcFix }[] {
  const missingFields = state === "cancelled" ? [] : vtcMissingFields;
  const failures = vtcFailure && vtcFailure !== "incomplete" ? [vtcFailure] : [];
  return [
    ...missingFields.map((field) => ({ message: t(`vtc.missing.${field}`), fix: FIX_BY_CAUSE[field] })),
    ...failures.map((failure) => ({ message: t(`vtc.failures.${failure}`), fix: FIX_BY_CAUSE[failure] })),
  ];
}
