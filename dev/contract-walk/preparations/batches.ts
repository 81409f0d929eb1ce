import { randomInt } from "node:crypto";
import { importEndpoints } from "@traslia/shared/contract/imports";
import { invoiceEndpoints } from "@traslia/shared/contract/invoice-endpoints";
import { invoiceRunEndpoints } from "@traslia/shared/contract/invoice-runs";
import { locationEndpoints } from "@traslia/shared/contract/locations";
import { planEndpoints } from "@traslia/shared/contract/plans";
import { reminderEndpoints } from "@traslia/shared/contract/reminders";
import { serviceBatchEndpoints } from "@traslia/shared/contract/service-batches";
import { settlementEndpoints } from "@traslia/shared/contract/settlement-endpoints";
import { addMilliseconds } from "@traslia/shared/domain/time/clock";
import { addDays } from "@traslia/shared/domain/time/local-time";
import { buildBookingList } from "../../testing/test-imports";
import { addServices, addSingleService, getDriverAssignment } from "../add-services";
import { definePreparation } from "../preparation";
import type { WalkedCompany } from "../walked-company";
import { prepareSettlement } from "./finance";

type InvoiceScope = { from: string; to: string; serviceIds: string[] };

async function prepareAssignedServices(company: WalkedCompany): Promise<{ serviceIds: string[] }> {
  return addServices(company, getDriverAssignment(company));
}

async function preparePlan(company: WalkedCompany): Promise<{ params: { id: string } }> {
  return { params: await company.admin.call(planEndpoints.create, { body: await addServices(company) }) };
}

function prepareUpload({ batchSize, allocateDate }: WalkedCompany): { body: { file: File } } {
  const date = allocateDate();
  return { body: { file: new File([buildBookingList(batchSize, () => date).join("\n")], "list.csv") } };
}

async function prepareImport(company: WalkedCompany): Promise<{ params: { id: string }; body: object }> {
  const params = await company.admin.call(importEndpoints.create, prepareUpload(company));
  return { params, body: { agencyId: company.partner.user.agencyId } };
}

/** Needs a history, whose previous month is not invoiced. */
async function prepareInvoiceScope(company: WalkedCompany): Promise<{ body: InvoiceScope }> {
  const { admin, previousMonth, batchSize } = company;
  const { invoices } = await admin.call(invoiceRunEndpoints.preview, { query: previousMonth });
  const { serviceIds } = invoices.find((invoice) => invoice.agencyName && invoice.serviceIds.length >= batchSize)!;
  return { body: { ...previousMonth, serviceIds: serviceIds.slice(0, batchSize) } };
}

/** The writes whose number of records follows `company.batchSize`, and whose number of statements must not. */
export const BATCH_PREPARATIONS = [
  definePreparation(serviceBatchEndpoints.assign, async (company) => ({
    body: { ...(await addServices(company)), ...getDriverAssignment(company) },
  })),
  definePreparation(serviceBatchEndpoints.cancel, async (company) => ({
    body: { ...(await prepareAssignedServices(company)), reason: "Vuelo cancelado" },
  })),
  definePreparation(serviceBatchEndpoints.delay, async (company) => ({
    body: { ...(await prepareAssignedServices(company)), minutes: 30 },
  })),
  definePreparation(serviceBatchEndpoints.repeat, async (company) => {
    const params = await addSingleService(company, getDriverAssignment(company));
    const until = addDays(params.date, company.batchSize);
    while (company.allocateDate() < until);
    return { params, body: { weekdays: [1, 2, 3, 4, 5, 6, 7], until, keepsAssignment: true } };
  }),
  definePreparation(planEndpoints.create, async (company) => ({ body: await addServices(company) })),
  definePreparation(planEndpoints.apply, preparePlan),
  definePreparation(planEndpoints.undo, async (company) => ({
    params: await company.admin.call(planEndpoints.apply, await preparePlan(company)),
  })),
  definePreparation(importEndpoints.create, prepareUpload),
  definePreparation(importEndpoints.update, prepareImport),
  definePreparation(importEndpoints.apply, prepareImport),
  definePreparation(invoiceEndpoints.preview, prepareInvoiceScope),
  definePreparation(invoiceEndpoints.issue, prepareInvoiceScope),
  definePreparation(invoiceRunEndpoints.previewSelection, prepareInvoiceScope),
  definePreparation(invoiceRunEndpoints.issue, async (company) => ({
    ...(await prepareInvoiceScope(company)),
    successPattern: /"failures":\[]/,
  })),
  definePreparation(settlementEndpoints.issue, prepareSettlement),
  definePreparation(settlementEndpoints.issueAll, prepareSettlement),
  definePreparation(reminderEndpoints.reportDelivery, async (company) => ({
    body: { services: (await prepareAssignedServices(company)).serviceIds.map((id) => ({ id, version: 1 })) },
  })),
  definePreparation(locationEndpoints.create, ({ sampleRows, batchSize }) => {
    const startedAt = sampleRows.services![0]!.started_at as Date;
    const createPing = () => ({ lat: 36.67, lng: -4.49, at: addMilliseconds(startedAt, randomInt(600_000)) });
    return { body: { pings: Array.from({ length: batchSize }, createPing) } };
  }),
];
