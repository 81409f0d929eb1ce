import { usePermission } from "@/hooks/use-permission";

/** False for a driver or partner, who only read their own amounts. */
export function useCanSettle(): boolean {
  return usePermission("billing:manage");
}
