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

async function preparePendingRequest(company: WalkedCompany): Promise<ActionRequest> {
  return { params: await addTestRequest(company.partner, buildTrip(company)), body };
}

async function prepareAcceptedRequest(company: WalkedCompany): Promise<ActionRequest> {
  return { params: await addAcceptedTestRequest(company, company.partner, buildTrip(company)), body };
}

async function prepareAmendedRequest(company: WalkedCompany): Promise<ActionRequest> {
  return { params: await company.partner.call(endpoints.requestChange, await prepareAcceptedRequest(company)), body };
}

export const TRANSFER_REQUEST_PREPARATIONS = [
  definePreparation(endpoints.create, (company) => ({ body: buildTrip(company) })),
  definePreparation(endpoints.update, preparePendingRequest),
  definePreparation(endpoints.withdraw, preparePendingRequest),
  definePreparation(endpoints.accept, preparePendingRequest),
  definePreparation(endpoints.decline, preparePendingRequest),
  definePreparation(endpoints.requestChange, prepareAcceptedRequest),
  definePreparation(endpoints.requestCancellation, prepareAcceptedRequest),
  definePreparation(endpoints.withdrawAmendment, prepareAmendedRequest),
  definePreparation(endpoints.acceptAmendment, prepareAmendedRequest),
  definePreparation(endpoints.declineAmendment, prepareAmendedRequest),
];
