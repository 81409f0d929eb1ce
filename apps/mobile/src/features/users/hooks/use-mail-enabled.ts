import { authEndpoints } from "@traslia/shared/contract/auth";
import { useApiQuery } from "@/services/api/queries";

export function useMailEnabled(): boolean {
  return useApiQuery(authEndpoints.getOptions, {}).data?.mailEnabled ?? false;
}
