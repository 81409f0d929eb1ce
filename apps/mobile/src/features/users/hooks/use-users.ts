import type { UseQueryResult } from "@tanstack/react-query";
import { userEndpoints, type User } from "@traslia/shared/contract/users";
import { usePermission } from "@/hooks/use-permission";
import { useApiList } from "@/services/api/queries";

/** Stays without data for a role that may not list users. */
export function useUsers(): UseQueryResult<User[]> {
  return useApiList(userEndpoints.list, {}, { enabled: usePermission(userEndpoints.list.permission) });
}
