import type { UseQueryResult } from "@tanstack/react-query";
import { companyEndpoints, type Company } from "@traslia/shared/contract/company";
import { useApiQuery } from "@/services/api/queries";

export function useCompany(): UseQueryResult<Company> {
  return useApiQuery(companyEndpoints.get, {});
}
