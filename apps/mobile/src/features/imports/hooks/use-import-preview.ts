import type { UseQueryResult } from "@tanstack/react-query";
import { importEndpoints, type ImportPreview } from "@traslia/shared/contract/imports";
import { useApiQuery } from "@/services/api/queries";
import { getQueryKey, queryClient } from "@/services/api/query-client";

/** Never refetched by itself, because each request parses the file again. */
export function useImportPreview(id: string): UseQueryResult<ImportPreview> {
  return useApiQuery(importEndpoints.get, { params: { id } }, { staleTime: Infinity, structuralSharing: false });
}

export function cachePreview(preview: ImportPreview): void {
  queryClient.setQueryData(getQueryKey(importEndpoints.get, "record", { params: { id: preview.id } }), preview);
}
