import type { Client, ClientFields } from "@traslia/shared/contract/clients";
import { resolveTaxIdentity } from "@traslia/shared/domain/customers/tax-identity";
import type { TenantContext } from "../../db/tenant-context";
import { clientRepository } from "../../repositories/customers";

export function createClient(context: TenantContext, fields: ClientFields): Promise<Client> {
  return clientRepository.create(context, { ...fields, ...resolveTaxIdentity(fields) });
}

export async function updateClient(
  context: TenantContext,
  id: string,
  changes: Partial<ClientFields>,
): Promise<Client> {
  const client = await clientRepository.lock(context, id);
  return clientRepository.update(context, id, { ...changes, ...resolveTaxIdentity({ ...client, ...changes }) });
}
