import { randomUUID } from "node:crypto";
import { alertEndpoints } from "@traslia/shared/contract/alerts";
import { certificateEndpoints } from "@traslia/shared/contract/certificate";
import type { EndpointRequest } from "@traslia/shared/contract/core/endpoint";
import { documentEndpoints } from "@traslia/shared/contract/documents";
import { fileEndpoints } from "@traslia/shared/contract/files";
import { maintenanceWindowEndpoints } from "@traslia/shared/contract/maintenance";
import { operationEndpoints } from "@traslia/shared/contract/operations";
import { quoteEndpoints } from "@traslia/shared/contract/quotes";
import { tariffEndpoints } from "@traslia/shared/contract/tariffs";
import { zoneEndpoints } from "@traslia/shared/contract/zones";
import { createPkcs12File, getCompanyCredentials } from "../../certificates/test-certificates";
import { findRecordId } from "../../testing/id-probes";
import { createTestCompany } from "../../testing/test-company";
import { createTestPhoto } from "../../testing/test-images";
import { installTestCertificate } from "../../testing/test-invoices";
import { addTestVehicle } from "../../testing/test-records";
import { TEST_REQUEST } from "../../testing/test-requests";
import { createUniqueText } from "../derive-request";
import { definePreparation } from "../preparation";
import type { WalkedCompany } from "../walked-company";

function buildQuote({ sampleRows, allocateDate }: WalkedCompany): EndpointRequest<typeof quoteEndpoints.create> {
  const [clientId, validUntil] = [findRecordId(sampleRows, "clientId"), allocateDate()];
  return { body: { ...TEST_REQUEST, clientId, validUntil, start: `${validUntil}T10:00:00Z`, price: 100, vatRate: 10 } };
}

async function prepareQuote(company: WalkedCompany): Promise<{ params: { id: string }; body: object }> {
  const params = await company.admin.call(quoteEndpoints.create, buildQuote(company));
  return { params, body: { email: "cuentas@test.example" } };
}

export const RECORD_PREPARATIONS = [
  definePreparation(alertEndpoints.dismiss, () => ({ body: { alertId: `incident_reported:${randomUUID()}` } })),
  definePreparation(certificateEndpoints.upload, () => ({
    body: { file: createPkcs12File(getCompanyCredentials(), "password"), password: "password" },
  })),
  // The walked company invoices under VERI*FACTU, and so must keep its certificate.
  definePreparation(certificateEndpoints.remove, async ({ server }) => {
    const company = await createTestCompany(server);
    await installTestCertificate(company);
    return { client: company.admin };
  }),
  definePreparation(operationEndpoints.cancel, async ({ server, id, admin }) => {
    const { rows } = await server.dependencies.pool.query<{ id: string }>(
      "insert into operations (company_id, user_id, name, input, created_at) values ($1, $2, 'POST /plans', '{}', $3) returning id",
      [id, admin.user.id, server.clock.now()],
    );
    return { params: rows[0]! };
  }),
  definePreparation(documentEndpoints.create, async (company) => {
    const { id: ownerId } = await addTestVehicle(company);
    return { body: { ownerType: "vehicle", ownerId, type: "insurance", expiry: company.allocateDate() } as const };
  }),
  definePreparation(fileEndpoints.upload, async () => ({
    body: { purpose: "document" as const, file: await createTestPhoto() },
  })),
  definePreparation(maintenanceWindowEndpoints.create, ({ sampleRows, allocateDate }) => {
    const [vehicleId, date] = [findRecordId(sampleRows, "vehicleId"), allocateDate()];
    return { body: { vehicleId, start: `${date}T08:00:00Z`, end: `${date}T12:00:00Z` } };
  }),
  definePreparation(quoteEndpoints.create, buildQuote),
  definePreparation(quoteEndpoints.send, prepareQuote),
  definePreparation(quoteEndpoints.accept, prepareQuote),
  definePreparation(quoteEndpoints.reject, prepareQuote),
  definePreparation(tariffEndpoints.create, async ({ admin, sampleRows }) => {
    const { id: originZoneId } = await admin.call(zoneEndpoints.create, { body: { name: createUniqueText() } });
    const priceBands = [{ maxPassengerCount: 4, price: 80 }];
    return { body: { originZoneId, destinationZoneId: findRecordId(sampleRows, "zoneId"), priceBands } };
  }),
];
