import { transferRequestEndpoints as endpoints } from "@traslia/shared/contract/transfer-request-endpoints";
import { addAcceptedTestRequest, addTestRequest, TEST_REQUEST } from "../../testing/test-requests";
import { definePreparation } from "../preparation";
import type { WalkedCompany } from "../walked-company";

/** Each endpoint ignores the fields of the others. */
const body = { reason: "Cambio de planes", notes: "Llamar al llegar.", price: 100 };

type ActionRequest = { params: { id: string }; body: typeof body & { id?: string } };

function buildTrip({ allocateDate }: WalkedCompany): typeof TEST_REQUEST {
  return { ...TEST_REQUEST, start: `${allocateDate()}T10:00:00Z` };
}

async function preparePending(company: WalkedCompany): Promise<ActionRequest> {
  return { params: await addTestRequest(company.partner, buildTrip(company)), body };
}

async function prepareAccepted(company: WalkedCompany): Promise<ActionRequest> {
  return { params: await addAcceptedTestRequest(company, company.partner, buildTrip(company)), body };
}

async function prepareAmended(company: WalkedCompany): Promise<ActionRequest> {
  return { params: await company.partner.call(endpoints.requestChange, await prepareAccepted(company)), body };
}

export const TRANSFER_REQUEST_PREPARATIONS = [
  definePreparation(endpoints.create, (company) => ({ body: buildTrip(company) })),
  definePreparation(endpoints.update, preparePending),
  definePreparation(endpoints.withdraw, preparePending),
  definePreparation(endpoints.accept, preparePending),
  definePreparation(endpoints.decline, preparePending),
  definePreparation(endpoints.requestChange, prepareAccepted),
  definePreparation(endpoints.requestCancellation, prepareAccepted),
  definePreparation(endpoints.withdrawAmendment, prepareAmended),
  definePreparation(endpoints.acceptAmendment, prepareAmended),
  definePreparation(endpoints.declineAmendment, prepareAmended),
];
