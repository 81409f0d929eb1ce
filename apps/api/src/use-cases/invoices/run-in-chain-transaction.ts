import { CompanyLimiter } from "../../concurrency/company-limiter";
import type { InvoiceChain } from "../../db/schema/invoices";
import type { TenantContext, TenantSession } from "../../db/tenant-context";
import { getCompany } from "../../repositories/companies";
import { lockInvoiceChain, saveInvoiceChain } from "../../repositories/invoice-chains";

/** A transaction that holds the chain's lock. `company` and `now` were read after it was granted. */
export type ChainContext = TenantContext & { chain: InvoiceChain };

/** Longer than the largest invoice takes. */
const MAX_QUEUE_DELAY_MS = 20_000;

const chainLimiter = new CompanyLimiter(Infinity, 1);

export async function lockChain(context: TenantContext): Promise<ChainContext> {
  const chain = await lockInvoiceChain(context);
  const company = await getCompany(context);
  return { ...context, chain, company, now: context.dependencies.clock.now().toISOString() };
}

/**
 * Runs `work` with the company's chain locked, and stores the chain's new head.
 * An instance's transactions queue in memory first, so that waiting for the lock cannot exhaust the connection pool.
 */
export async function runInChainTransaction<Result>(
  { companyId, runInTransaction }: TenantSession,
  work: (context: ChainContext) => Promise<Result>,
): Promise<Result> {
  chainLimiter.assertCapacity(companyId, MAX_QUEUE_DELAY_MS);
  return chainLimiter.runTask(companyId, () =>
    runInTransaction(async (context) => {
      const chainContext = await lockChain(context);
      const result = await work(chainContext);
      await saveInvoiceChain(context, chainContext.chain);
      return result;
    }),
  );
}
