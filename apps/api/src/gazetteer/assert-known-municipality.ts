import { createValidationError } from "@traslia/shared/domain/errors";
import { findMunicipality } from "./gazetteer";

export function assertKnownMunicipality(field: string, code: string | null | undefined): void {
  if (code && !findMunicipality(code)) {
    throw createValidationError({ field, code: "UNKNOWN_REFERENCE", message: `No municipality has INE code ${code}` });
  }
}
