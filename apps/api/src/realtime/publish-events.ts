import { allEndpoints } from "@traslia/shared/contract/all-endpoints";
import type { Endpoint } from "@traslia/shared/contract/core/endpoint";
import { ENTITY_NAMES, type EntityName } from "@traslia/shared/contract/core/entities";
import type { HubEvents } from "@traslia/shared/contract/hub";
import { hasPermission, isOfficeRole, type Role, ROLES } from "@traslia/shared/domain/permissions";
import type { TenantContext, UserContext } from "../db/tenant-context";
import type { HubGroup } from "./hub-message";

/** `office` is each office role that may read the entity. A null id addresses nobody. */
type Audience = "office" | { driverId?: string | null; agencyId?: string | null; userId?: string | null };

function canReadEntity(role: Role, entity: EntityName): boolean {
  return allEndpoints.some(
    ({ method, entities, permission }) =>
      method === "GET" && entities.includes(entity) && permission !== "public" && hasPermission(role, permission),
  );
}

const READER_ROLES_BY_ENTITY = Object.fromEntries(
  ENTITY_NAMES.map((entity) => [entity, ROLES.filter((role) => canReadEntity(role, entity))]),
) as Record<EntityName, Role[]>;

function listGroups(audience: Audience, entity: EntityName): HubGroup[] {
  if (audience === "office")
    return READER_ROLES_BY_ENTITY[entity].filter(isOfficeRole).map((role) => `role:${role}` as const);
  return (["driver", "agency", "user"] as const).flatMap((kind) => {
    const id = audience[`${kind}Id`];
    return id ? [`${kind}:${id}` as const] : [];
  });
}

/** Sends `entityChanged` to `audience` if the transaction commits. Costs no query. */
export function publishEntityChange(
  { pendingEvents }: TenantContext,
  audience: Audience,
  entity: EntityName,
  ids?: readonly string[],
): void {
  for (const group of listGroups(audience, entity)) pendingEvents.addEntityChange(group, entity, ids);
}

/** Sends `reminderDue` to every device of `userId` if the transaction commits. */
export function publishReminderDue(
  { pendingEvents }: TenantContext,
  { userId, id, kind, targetId }: HubEvents["reminderDue"] & { userId: string },
): void {
  pendingEvents.addEvent(`user:${userId}`, { target: "reminderDue", argument: { id, kind, targetId } });
}

/**
 * Announces the entities that a write declares, without ids, to the roles that read them. Other drivers and partners
 * are left out of a driver's or partner's write, and of a write to services, which `publishServiceChanges` addresses.
 */
export function publishEndpointChanges(context: UserContext, { method, entities }: Endpoint): void {
  if (method === "GET") return;
  const { role, driverId, agencyId } = context.actor;
  const isCompanyWide = isOfficeRole(role) && !entities.includes("services");
  for (const entity of entities) {
    const readerRoles = READER_ROLES_BY_ENTITY[entity];
    for (const readerRole of isCompanyWide ? readerRoles : readerRoles.filter(isOfficeRole)) {
      context.pendingEvents.addEntityChange(`role:${readerRole}`, entity);
    }
    if (readerRoles.includes(role)) publishEntityChange(context, { driverId, agencyId }, entity);
  }
}
