import { DomainError } from "@traslia/shared/domain/errors";
import { ERASED_NAME } from "@traslia/shared/domain/privacy/passenger-data";
import type { TenantContext } from "../../db/tenant-context";
import { recordAuditEvent } from "../../repositories/audit-log";
import { driverRepository } from "../../repositories/drivers";
import { countOpenServices, deleteUserData } from "../../repositories/privacy/user-data";
import { userRepository } from "../../repositories/users";

/** The rows stay, without identity, because services, settlements and history refer to them. */
export async function eraseUser(context: TenantContext, id: string): Promise<{ id: string }> {
  const user = await userRepository.lock(context, id);
  if (user.erasedAt) return { id };
  if (user.active) throw new DomainError("INVALID_TRANSITION", `User ${id} must be deactivated before erasure`);

  if (user.driverId) {
    if ((await countOpenServices(context, user.driverId)) > 0)
      throw new DomainError("ERASURE_BLOCKED", `Driver ${user.driverId} has open services`);
    await driverRepository.update(context, user.driverId, {
      name: ERASED_NAME,
      phone: null,
      taxId: null,
      notes: null,
      shifts: [],
      active: false,
    });
  }
  const erasedUser = await userRepository.update(context, id, {
    name: ERASED_NAME,
    email: `${id}@erased.invalid`,
    phone: null,
    passwordHash: null,
    erasedAt: context.now,
  });
  await deleteUserData(context, erasedUser);
  await recordAuditEvent(context, "erase_user");
  return { id };
}
