import type { UseQueryResult } from "@tanstack/react-query";
import { userEndpoints, type User } from "@traslia/shared/contract/users";
import { hasPermission } from "@traslia/shared/domain/permissions";
import { useApiList } from "@/services/api/queries";
import { useSessionUser } from "@/store/session-store";

/** Stays without data for a role that may not list users. */
export function useUsers(): UseQueryResult<User[]> {
  const { role } = useSessionUser();
  return useApiList(userEndpoints.list, {}, { enabled: hasPermission(role, userEndpoints.list.permission) });
}
