import { keepPreviousData, type UseQueryResult } from "@tanstack/react-query";
import { municipalityEndpoints, type Municipality } from "@traslia/shared/contract/municipalities";
import { useApiQuery } from "@/services/api/queries";

export function useMunicipalitySearch(search: string): UseQueryResult<Municipality[]> {
  return useApiQuery(
    municipalityEndpoints.search,
    { query: { search } },
    { enabled: search !== "", staleTime: Infinity, placeholderData: keepPreviousData },
  );
}

export function useMunicipality(code: string | null | undefined): Municipality | undefined {
  return useMunicipalitySearch(code ?? "").data?.find((municipality) => municipality.code === code);
}

/** `Nerja (Málaga)` */
export function useMunicipalityLabel(code: string | null | undefined): string | undefined {
  const municipality = useMunicipality(code);
  return municipality && `${municipality.name} (${municipality.province})`;
}
