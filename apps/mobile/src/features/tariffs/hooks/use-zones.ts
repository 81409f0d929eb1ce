import type { UseQueryResult } from "@tanstack/react-query";
import { zoneEndpoints, type Zone } from "@traslia/shared/contract/zones";
import type { z } from "zod";
import { useRecordForm, type ApiForm } from "@/components/form";
import { useApiList } from "@/services/api/queries";

export type ZoneForm = ApiForm<z.input<typeof zoneEndpoints.create.body>>;

export function useZones(): UseQueryResult<Zone[]> {
  return useApiList(zoneEndpoints.list);
}

export function useZoneForm(record: Zone | undefined, onSuccess: (zone: Zone) => void): ZoneForm {
  return useRecordForm({ endpoints: zoneEndpoints, schema: zoneEndpoints.create.body, record, onSuccess });
}
