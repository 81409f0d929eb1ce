import { DomainError } from "./errors";

export const ROLES = ["admin", "dispatcher", "driver", "partner"] as const;
export type Role = (typeof ROLES)[number];

const OFFICE_ROLES = ["admin", "dispatcher"] as const;

const ROLES_BY_PERMISSION = {
  "account:use": ROLES,
  "company:read": OFFICE_ROLES,
  "company:manage": ["admin"],
  "users:manage": ["admin"],
  "errorLogs:read": ["admin"],
  "fleet:manage": OFFICE_ROLES,
  "documents:read": [...OFFICE_ROLES, "driver"],
  "customers:manage": OFFICE_ROLES,
  "invoices:read": [...OFFICE_ROLES, "partner"],
  "services:read": [...OFFICE_ROLES, "driver"],
  "services:manage": OFFICE_ROLES,
  "services:closeForDriver": ["admin"],
  "services:drive": ["driver"],
  "requests:read": [...OFFICE_ROLES, "partner"],
  "requests:submit": ["partner"],
  "imports:manage": OFFICE_ROLES,
  "tariffs:manage": OFFICE_ROLES,
  "trips:estimate": [...OFFICE_ROLES, "partner"],
  "quotes:manage": OFFICE_ROLES,
  "billing:manage": OFFICE_ROLES,
  "commissions:read": [...OFFICE_ROLES, "partner"],
  "settlements:read": ROLES,
} as const satisfies Record<string, readonly Role[]>;

export type Permission = keyof typeof ROLES_BY_PERMISSION;

export function hasPermission(role: Role, permission: Permission): boolean {
  const allowedRoles: readonly Role[] = ROLES_BY_PERMISSION[permission];
  return allowedRoles.includes(role);
}

export function assertPermission(role: Role, permission: Permission): void {
  if (!hasPermission(role, permission))
    throw new DomainError("FORBIDDEN", `Role ${role} lacks permission ${permission}`);
}

export function isOfficeRole(role: Role): boolean {
  return hasPermission(role, "services:manage");
}
