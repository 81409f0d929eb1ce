import { randomUUID } from "node:crypto";
import { setTimeout } from "node:timers/promises";
import type { TenantContext, UserSession } from "@traslia/api/db/tenant-context";
import { runInTenantTransaction } from "@traslia/api/db/tenant-transaction";
import type { Dependencies } from "@traslia/api/dependencies";
import { updateCompany } from "@traslia/api/repositories/companies";
import { getInvoice } from "@traslia/api/repositories/invoices";
import { insertOperation, updateRunningOperation } from "@traslia/api/repositories/operations";
import { listServices } from "@traslia/api/repositories/service-lists";
import { userRepository } from "@traslia/api/repositories/users";
import { upsertQueue } from "@traslia/api/repositories/verifactu-queues";
import { installCertificate } from "@traslia/api/use-cases/certificates/install-certificate";
import { addPayment } from "@traslia/api/use-cases/invoices/invoice-payments";
import { invoiceRunOperation } from "@traslia/api/use-cases/invoices/invoice-run";
import { issueInvoice } from "@traslia/api/use-cases/invoices/issue-invoice";
import { rectifyInvoice } from "@traslia/api/use-cases/invoices/rectify-invoice";
import { runInChainTransaction } from "@traslia/api/use-cases/invoices/run-in-chain-transaction";
import { getVerifactuStatus } from "@traslia/api/use-cases/verifactu/submission-queue";
import { submitRecords } from "@traslia/api/use-cases/verifactu/submit-records";
import type { InvoiceRunResult } from "@traslia/shared/contract/invoice-runs";
import { DAY_MS } from "@traslia/shared/domain/time/clock";
import { addDays, DEFAULT_TIME_ZONE, getLocalDate } from "@traslia/shared/domain/time/local-time";
import { getCompanyCredentials } from "../certificates/test-certificates";

const INVOICING_SETTINGS = {
  invoicingRegime: "verifactu",
  paymentTermDays: 10,
  invoiceFooter: "Pago por transferencia a ES00 0000 0000 0000 0000 0000. Inscrita en el Registro Mercantil de Málaga.",
} as const;

/** How many days ago the office invoiced the preceding week. */
const RUN_AGES_IN_DAYS = [15, 8, 1];

/** The admin's session, with the clock set back by `dayCount` days. */
function createAdminSession(currentDependencies: Dependencies, companyId: string, dayCount: number): UserSession {
  const clock = { now: () => new Date(currentDependencies.clock.now().getTime() - dayCount * DAY_MS) };
  const dependencies = { ...currentDependencies, clock };
  return {
    companyId,
    dependencies,
    runInTransaction: (work) =>
      runInTenantTransaction(dependencies, { companyId }, async (context) => {
        const actor = (await userRepository.listAll(context)).find(({ role }) => role === "admin")!;
        return work({ ...context, actor });
      }),
  };
}

/** Invoices the past week, collects most invoices, grants one discount and gives a passenger a receipt. */
async function invoiceWeek(session: UserSession): Promise<void> {
  const date = getLocalDate(session.dependencies.clock.now(), DEFAULT_TIME_ZONE);
  const period = { from: addDays(date, -7), to: addDays(date, -1) };
  const operation = { id: randomUUID(), name: invoiceRunOperation.name, input: { body: period } };
  const controls = { signal: new AbortController().signal, reportProgress: () => undefined };
  const result = (await invoiceRunOperation.run({ ...session, ...controls }, operation.input)) as InvoiceRunResult;
  await session.runInTransaction((context) => insertOperation(context, operation));

  await runInChainTransaction(session, async (context) => {
    await updateRunningOperation(context, operation.id, { state: "succeeded", progress: 1, result });
    for (const id of result.invoiceIds.filter((_, index) => index % 3 !== 2)) {
      await addPayment(context, id, { date, amount: (await getInvoice(context, id)).total, method: "transfer" });
    }
    for (const id of result.invoiceIds.slice(2, 3)) {
      const corrections = [{ lineIndex: 0, unitPrice: 20 }];
      await rectifyInvoice(context, id, {
        cause: "price_change",
        reason: "Descuento por retraso en la recogida",
        corrections,
      });
    }
    const { items } = await listServices(context, { ...period, state: "closed", limit: 50 });
    const service = items.find(({ paymentMethod, invoiceId }) => paymentMethod === "prepaid" && !invoiceId);
    if (service) await issueInvoice(context, { serviceIds: [service.id] });
  });
}

async function setUpInvoicing(context: TenantContext): Promise<{ isFirstLoad: boolean }> {
  // Each process has its own test authority.
  await installCertificate(context, getCompanyCredentials({ taxId: context.company.taxId }));
  const isFirstLoad = context.company.invoicingRegime === null;
  if (isFirstLoad) await updateCompany(context, INVOICING_SETTINGS);
  return { isFirstLoad };
}

export async function loadDemoInvoices(dependencies: Dependencies, companyId: string): Promise<void> {
  const session = createAdminSession(dependencies, companyId, 0);
  if (!(await session.runInTransaction(setUpInvoicing)).isFirstLoad) return;
  for (const dayCount of RUN_AGES_IN_DAYS) await invoiceWeek(createAdminSession(dependencies, companyId, dayCount));

  for (;;) {
    const { pendingCount, failure } = await session.runInTransaction(getVerifactuStatus);
    if (pendingCount === 0 || failure) return;
    await session.runInTransaction((context) => upsertQueue(context, { nextSubmissionAt: null }));
    await Promise.all([submitRecords(session), setTimeout(20)]);
  }
}
