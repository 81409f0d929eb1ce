import type { UseQueryResult } from "@tanstack/react-query";
import { agencyEndpoints, type Agency } from "@traslia/shared/contract/agencies";
import { clientEndpoints, type Client } from "@traslia/shared/contract/clients";
import { useApiList } from "@/services/api/queries";

export function useAgencies(): UseQueryResult<Agency[]> {
  return useApiList(agencyEndpoints.list);
}

export function useClients(): UseQueryResult<Client[]> {
  return useApiList(clientEndpoints.list);
}
