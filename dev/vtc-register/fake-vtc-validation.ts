import { findMunicipality } from "@traslia/api/gazetteer/gazetteer";
import { normalizeSpanishTaxId } from "@traslia/shared/domain/input/normalize-tax-id";
import type { Attributes } from "./fake-vtc-xml";

/** By result code. A truthy value means that the code applies. */
export type Violations = Record<number, unknown>;

const LOCATION_SUFFIXES = ["contrato", "inicio", "fin", "lejano"];
const PLATE_PATTERN = /^(\d{4}-[A-Z]{3}|[A-Z]{1,2}-\d{4}-[A-Z]{1,2})$/;

export function checkLocations(service: Attributes): Violations {
  const getCode = (suffix: string): string => `${service[`cgprov${suffix}`] ?? ""}${service[`cgmuni${suffix}`] ?? ""}`;
  const violations: Violations = { 66: getCode("inicio") === getCode("fin") && !getCode("lejano") };
  for (const [index, code] of LOCATION_SUFFIXES.map(getCode).entries()) {
    violations[58 + index] = code && !/^(0[1-9]|[1-4]\d|5[0-2])/.test(code);
    violations[62 + index] = code && !findMunicipality(code);
  }
  return violations;
}

export function checkRegistration(service: Attributes, localTime: string): Violations {
  const { nif, niftitular = "", fcontrato = "", fprevistainicio = "", ffin = "", matricula = "" } = service;
  return {
    53: nif && !normalizeSpanishTaxId(nif),
    54: !normalizeSpanishTaxId(niftitular),
    55: fcontrato >= fprevistainicio,
    56: fprevistainicio <= localTime,
    57: ffin < fprevistainicio.slice(0, 10),
    ...checkLocations(service),
    79: !PLATE_PATTERN.test(matricula),
  };
}

/** Integer keys iterate in ascending order, so this is the lowest applicable code. */
export function findResultCode(violations: Violations): string | undefined {
  return Object.entries(violations).find(([, isViolated]) => isViolated)?.[0];
}
