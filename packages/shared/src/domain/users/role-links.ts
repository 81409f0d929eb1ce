import { createValidationError } from "../errors";
import type { Role } from "../permissions";

type RoleLinks = { driverId: string | null; agencyId: string | null };

const LINK_FIELD_BY_ROLE: Partial<Record<Role, keyof RoleLinks>> = { driver: "driverId", partner: "agencyId" };

/** A driver needs `driverId` and a partner needs `agencyId`. A link that the role does not use is dropped. */
export function resolveRoleLinks(user: { role: Role } & Partial<RoleLinks>): RoleLinks {
  const field = LINK_FIELD_BY_ROLE[user.role];
  if (field && !user[field]) {
    throw createValidationError({ field, code: "REQUIRED", message: `Required for role ${user.role}` });
  }
  return { driverId: null, agencyId: null, ...(field && { [field]: user[field] }) };
}
