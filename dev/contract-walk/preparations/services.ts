import { randomUUID } from "node:crypto";
import { actionReviewEndpoints } from "@traslia/shared/contract/action-reviews";
import { companyEndpoints } from "@traslia/shared/contract/company";
import { handoverEndpoints } from "@traslia/shared/contract/handovers";
import { serviceEndpoints } from "@traslia/shared/contract/service-endpoints";
import { voucherEndpoints } from "@traslia/shared/contract/vouchers";
import { vtcEndpoints } from "@traslia/shared/contract/vtc";
import { addTestDriver, advanceTestService, sendDriverAction, type TestDriver } from "../../testing/test-records";
import { addServices, addSingleService, getDriverAssignment } from "../add-services";
import { definePreparation } from "../preparation";
import type { WalkedCompany } from "../walked-company";

async function addStartedService(company: WalkedCompany): Promise<{ client: TestDriver; params: { id: string } }> {
  const client = await addTestDriver(company);
  const params = await addSingleService(company, client.assignment);
  await advanceTestService(client, params.id, "started");
  return { client, params };
}

/** A confirmation that arrives after its service was cancelled. */
async function prepareReview(company: WalkedCompany): Promise<{ body: { actionReviewIds: string[] } }> {
  const params = await addSingleService(company, getDriverAssignment(company));
  await company.admin.call(serviceEndpoints.cancel, { params, body: { reason: "Vuelo cancelado" } });
  const id = randomUUID();
  await sendDriverAction(company.driver, params.id, { id, type: "confirm" });
  return { body: { actionReviewIds: [id] } };
}

async function prepareAssignedService(company: WalkedCompany): Promise<{ params: { id: string } }> {
  return { params: await addSingleService(company, getDriverAssignment(company)) };
}

export const SERVICE_PREPARATIONS = [
  definePreparation(serviceEndpoints.update, async (company) => ({
    params: await addSingleService(company),
    body: getDriverAssignment(company),
  })),
  definePreparation(serviceEndpoints.cancel, async (company) => ({
    ...(await prepareAssignedService(company)),
    body: { reason: "Vuelo cancelado" },
  })),
  definePreparation(serviceEndpoints.performAction, async (company) => ({
    ...(await addStartedService(company)),
    body: { type: "close" as const, occurredAt: company.server.clock.now().toISOString(), endKm: 1060 },
  })),
  definePreparation(serviceEndpoints.closeForDriver, async (company) => {
    await company.admin.call(companyEndpoints.update, { body: { allowOfficeClose: true } });
    return { params: (await addStartedService(company)).params, body: { endKm: 1060, reason: "Sin batería" } };
  }),
  definePreparation(actionReviewEndpoints.apply, prepareReview),
  definePreparation(actionReviewEndpoints.dismiss, prepareReview),
  definePreparation(handoverEndpoints.update, ({ sampleRows }) => {
    const { id, start_km: startKm } = sampleRows.handovers![0]!;
    return { params: { id: String(id) }, body: { endKm: Number(startKm) + 8 } };
  }),
  ...[voucherEndpoints.getPdf, voucherEndpoints.getStatusLink].map((endpoint) =>
    definePreparation(endpoint, async (company) => ({ ...(await prepareAssignedService(company)), query: {} })),
  ),
  definePreparation(vtcEndpoints.communicate, async (company) => ({
    ...(await prepareAssignedService(company)),
    body: {},
    successPattern: /"vtcStatus":"sent"/,
  })),
  definePreparation(vtcEndpoints.enterReference, async (company) => {
    const request = await prepareAssignedService(company);
    const { vtcRef } = await company.admin.call(vtcEndpoints.communicate, { ...request, body: {} });
    return { ...request, body: { vtcRef: vtcRef! } };
  }),
  // Not among the batch writes: it commits each call to the register separately.
  definePreparation(vtcEndpoints.run, async (company) => ({
    body: { serviceIds: (await addServices(company, getDriverAssignment(company))).serviceIds },
    successPattern: /"sentCount":[1-9]/,
  })),
];
