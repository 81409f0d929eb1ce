import {
  invoiceRunEndpoints,
  type InvoicePeriod,
  type InvoiceRunPreview,
  type InvoiceRunResult,
} from "@traslia/shared/contract/invoice-runs";
import { DomainError } from "@traslia/shared/domain/errors";
import { assertInvoicingConfigured } from "@traslia/shared/domain/invoices/check-invoice";
import { planInvoiceRun } from "@traslia/shared/domain/invoices/plan-invoice-run";
import { sumAmounts } from "@traslia/shared/domain/money/amounts";
import type { TenantContext } from "../../db/tenant-context";
import { clientRepository } from "../../repositories/customers";
import { listPeriodServices } from "../../repositories/invoice-services";
import { getServices } from "../../repositories/services";
import { defineOperation, toOperationError, type OperationSession } from "../operations/define-operation";
import { issueInvoice } from "./issue-invoice";
import { runInChainTransaction } from "./run-in-chain-transaction";

const MAX_LISTED_SERVICE_COUNT = 200;

async function assertScopeExists(context: TenantContext, { clientId, serviceIds }: InvoicePeriod): Promise<void> {
  if (clientId) await clientRepository.get(context, clientId);
  if (serviceIds) await getServices(context, serviceIds);
}

export async function previewInvoiceRun(context: TenantContext, period: InvoicePeriod): Promise<InvoiceRunPreview> {
  await assertScopeExists(context, period);
  const { invoices, exclusions } = planInvoiceRun(await listPeriodServices(context, period));
  return {
    invoices,
    exclusions: exclusions.map(({ reason, services }) => ({
      reason,
      serviceCount: services.length,
      services: services.slice(0, MAX_LISTED_SERVICE_COUNT),
    })),
  };
}

/** Each invoice commits by itself, so a cancelled or interrupted run can simply be run again. */
async function issuePeriodInvoices(session: OperationSession, period: InvoicePeriod): Promise<InvoiceRunResult> {
  const { invoices } = await session.runInTransaction((context) => previewInvoiceRun(context, period));

  const result: Omit<InvoiceRunResult, "invoiceIds"> = { invoices: [], total: 0, failures: [] };
  for (const [index, { serviceIds, clientId, clientName }] of invoices.entries()) {
    try {
      const { id, fullNumber, total } = await runInChainTransaction(session, (context) =>
        issueInvoice(context, { serviceIds, isSimplified: false }),
      );
      result.invoices.push({ id, fullNumber, clientId });
      result.total = sumAmounts([result.total, total]);
    } catch (error) {
      if (session.signal.aborted || !(error instanceof DomainError)) throw error;
      result.failures.push({ clientName, error: toOperationError(error) });
    }
    session.reportProgress((index + 1) / invoices.length);
  }
  return { ...result, invoiceIds: result.invoices.map(({ id }) => id) };
}

export const invoiceRunOperation = defineOperation(invoiceRunEndpoints.issue, {
  async checkRequest(context, { body }) {
    await assertScopeExists(context, body);
    assertInvoicingConfigured(context.company);
  },
  run: (session, { body }) => issuePeriodInvoices(session, body),
});
