import { hasPermission } from "@traslia/shared/domain/permissions";
import { useSessionUser } from "@/store/session-store";

/** False for a driver or partner, who only read their own amounts. */
export function useCanSettle(): boolean {
  return hasPermission(useSessionUser().role, "billing:manage");
}
