import { agencyEndpoints } from "@traslia/shared/contract/agencies";
import type { EndpointRequest } from "@traslia/shared/contract/core/endpoint";
import { transferRequestEndpoints } from "@traslia/shared/contract/transfer-request-endpoints";
import type { TransferRequest } from "@traslia/shared/contract/transfer-requests";
import { addTestUser, type TestCompany, type TestUser } from "./test-company";

type RequestBody = Partial<EndpointRequest<typeof transferRequestEndpoints.create>["body"]>;

export const TEST_REQUEST = {
  start: "2027-08-07T10:00:00.000Z",
  pickup: "Hotel Miramar, Marbella",
  dropoff: "Aeropuerto de Málaga (AGP)",
  passengerName: "Ingrid Solberg",
  passengerCount: 2,
};

/** A signed-in portal user of a new agency with a 10% commission. */
export async function addTestPartner(company: TestCompany, name = "Viajes Levante"): Promise<TestUser> {
  const agency = await company.admin.call(agencyEndpoints.create, { body: { name, commissionRate: 10 } });
  return addTestUser(company, { role: "partner", agencyId: agency.id });
}

export function addTestRequest(partner: TestUser, fields: RequestBody = {}): Promise<TransferRequest> {
  return partner.call(transferRequestEndpoints.create, { body: { ...TEST_REQUEST, ...fields } });
}

/** A request that the office has accepted for 100.00 excluding VAT. */
export async function addAcceptedTestRequest(
  { admin }: TestCompany,
  partner: TestUser,
  fields?: RequestBody,
): Promise<TransferRequest> {
  const { id } = await addTestRequest(partner, fields);
  return admin.call(transferRequestEndpoints.accept, { params: { id }, body: { price: 100 } });
}
