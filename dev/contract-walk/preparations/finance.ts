import { invoiceEndpoints } from "@traslia/shared/contract/invoice-endpoints";
import { settlementEndpoints, type SettlementScope } from "@traslia/shared/contract/settlement-endpoints";
import { addDays } from "@traslia/shared/domain/time/local-time";
import { findRecordId } from "../../testing/id-probes";
import { definePreparation } from "../preparation";
import type { WalkedCompany } from "../walked-company";

const reason = "Importe incorrecto";

/** Each endpoint ignores the fields of the others. */
type InvoiceAction = {
  params: { id: string };
  body: { reason: string; clientId: string; email: string; date: string; amount: number };
};

async function prepareInvoice(
  { admin, sampleRows, today }: WalkedCompany,
  isSimplified = false,
): Promise<InvoiceAction> {
  const clientId = findRecordId(sampleRows, "clientId");
  const lines = [{ concept: "Traslado al aeropuerto", unitPrice: 100 }];
  return {
    params: await admin.call(invoiceEndpoints.issue, {
      body: { lines, ...(isSimplified ? { isSimplified } : { clientId }) },
    }),
    body: { reason, clientId, email: "cuentas@test.example", date: today, amount: 50 },
  };
}

/** The first `batchSize` days of the previous month, freed from the settlements of earlier requests. */
export async function prepareSettlement(company: WalkedCompany): Promise<{ body: Required<SettlementScope> }> {
  const { server, id, previousMonth, batchSize, driver } = company;
  const period = { from: previousMonth.from, to: addDays(previousMonth.from, batchSize - 1) };
  await server.dependencies.pool.query(`update settlements set state = 'voided' where company_id = $1 and "to" >= $2`, [
    id,
    period.from,
  ]);
  return { body: { ...period, partyType: "driver", partyId: driver.user.driverId! } };
}

async function prepareIssuedSettlement(company: WalkedCompany): Promise<{ id: string }> {
  return company.admin.call(settlementEndpoints.issue, await prepareSettlement(company));
}

export const FINANCE_PREPARATIONS = [
  definePreparation(invoiceEndpoints.getPdf, ({ sampleRows }) => ({
    params: { id: findRecordId(sampleRows, "invoicePdfId") },
  })),
  definePreparation(invoiceEndpoints.previewRectification, prepareInvoice),
  definePreparation(invoiceEndpoints.rectify, prepareInvoice),
  definePreparation(invoiceEndpoints.previewReplacement, (company) => prepareInvoice(company, true)),
  definePreparation(invoiceEndpoints.replace, (company) => prepareInvoice(company, true)),
  definePreparation(invoiceEndpoints.annul, prepareInvoice),
  definePreparation(invoiceEndpoints.send, prepareInvoice),
  definePreparation(invoiceEndpoints.addPayment, prepareInvoice),
  definePreparation(invoiceEndpoints.removePayment, async (company) => {
    const { id, payments } = await company.admin.call(invoiceEndpoints.addPayment, await prepareInvoice(company));
    return { params: { id, invoicePaymentId: payments[0]!.id } };
  }),
  definePreparation(invoiceEndpoints.correctRecord, async (company) => {
    const { params } = await prepareInvoice(company);
    // A real rejection would arrive only after the tax agency's interval between submissions.
    await company.server.dependencies.pool.query(
      "update invoices set needs_record_correction = true where company_id = $1 and id = $2",
      [company.id, params.id],
    );
    return { params, body: {} };
  }),
  definePreparation(settlementEndpoints.markPaid, async (company) => ({
    params: await prepareIssuedSettlement(company),
    body: {},
  })),
  definePreparation(settlementEndpoints.void, async (company) => ({
    params: await prepareIssuedSettlement(company),
    body: { reason },
  })),
];
