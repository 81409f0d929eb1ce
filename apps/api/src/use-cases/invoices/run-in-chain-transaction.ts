import type { InvoiceChain } from "../../db/schema/invoices";
import type { TenantContext, TenantSession } from "../../db/tenant-context";
import { getCompany } from "../../repositories/companies";
import { lockInvoiceChain, saveInvoiceChain } from "../../repositories/invoice-chains";

/** A transaction that holds the chain's lock. `company` and `now` were read after it was granted. */
export type ChainContext = TenantContext & { chain: InvoiceChain };

const lastTransactionByCompany = new Map<string, Promise<unknown>>();

export async function lockChain(context: TenantContext): Promise<ChainContext> {
  const chain = await lockInvoiceChain(context);
  const company = await getCompany(context);
  return { ...context, chain, company, now: context.dependencies.clock.now().toISOString() };
}

/**
 * Runs `work` with the company's chain locked, and stores the chain's new head.
 * An instance's transactions queue in memory first, so that waiting for the lock cannot exhaust the connection pool.
 */
export function runInChainTransaction<Result>(
  { companyId, runInTransaction }: TenantSession,
  work: (context: ChainContext) => Promise<Result>,
): Promise<Result> {
  const transaction: Promise<Result> = Promise.allSettled([lastTransactionByCompany.get(companyId)])
    .then(() =>
      runInTransaction(async (context) => {
        const chainContext = await lockChain(context);
        const result = await work(chainContext);
        await saveInvoiceChain(context, chainContext.chain);
        return result;
      }),
    )
    .finally(() => {
      if (lastTransactionByCompany.get(companyId) === transaction) lastTransactionByCompany.delete(companyId);
    });
  lastTransactionByCompany.set(companyId, transaction);
  return transaction;
}
