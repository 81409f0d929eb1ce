import { hasPermission, type Permission } from "@traslia/shared/domain/permissions";
import { useSessionUser } from "@/store/session-store";

export function usePermission(permission: Permission): boolean {
  return hasPermission(useSessionUser().role, permission);
}
