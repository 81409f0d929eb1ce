import { hasAssignment, listAssignments } from "@traslia/shared/domain/services/former-assignments";
import type { TenantContext } from "../../db/tenant-context";
import type { AppliedServiceChange } from "./service-change";

/** Remembers a replaced driver, whose device may still hold actions for the service. */
export function deriveFormerAssignments(_context: TenantContext, changes: readonly AppliedServiceChange[]): void {
  for (const { previous, next } of changes) {
    if (previous && !hasAssignment(next, previous)) {
      next.formerAssignments = listAssignments(previous);
    }
  }
}
