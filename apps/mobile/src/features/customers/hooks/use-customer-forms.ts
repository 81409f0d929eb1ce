import { agencyEndpoints, type Agency } from "@traslia/shared/contract/agencies";
import { clientEndpoints, type Client } from "@traslia/shared/contract/clients";
import { SPAIN_COUNTRY_CODE } from "@traslia/shared/domain/countries";
import type { z } from "zod";
import { useRecordForm, type ApiForm } from "@/components/form";

export type AgencyForm = ApiForm<z.input<typeof agencyEndpoints.create.body>>;
export type ClientForm = ApiForm<z.input<typeof clientEndpoints.create.body>>;

export function useAgencyForm(record: Agency | undefined, onSuccess: (agency: Agency) => void): AgencyForm {
  return useRecordForm({
    endpoints: agencyEndpoints,
    schema: agencyEndpoints.create.body,
    record,
    defaultValues: { commissionRate: 0 },
    onSuccess,
  });
}

export function useClientForm(record: Client | undefined, onSuccess: (client: Client) => void): ClientForm {
  return useRecordForm({
    endpoints: clientEndpoints,
    schema: clientEndpoints.create.body,
    record,
    defaultValues: { kind: "company", countryCode: SPAIN_COUNTRY_CODE, taxIdType: "nif", language: "es" },
    onSuccess,
  });
}
