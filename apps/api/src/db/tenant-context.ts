import { getLocalDate } from "@traslia/shared/domain/time/local-time";
import type { Dependencies } from "../dependencies";
import type { PendingEvents } from "../realtime/pending-events";
import type { Database } from "./pool";
import type { CompanyRow } from "./schema/companies";
import type { UserRow } from "./schema/users";

export type Actor = Pick<UserRow, "id" | "role" | "name" | "driverId" | "agencyId">;

/** One open transaction, confined to one company by row-level security. */
export type TenantContext = {
  tx: Database;
  companyId: string;
  company: CompanyRow;
  /** Null in jobs, commands and links that work without a session. */
  actor: Actor | null;
  /** The instant at which the transaction began, by the injected clock. */
  now: string;
  pendingEvents: PendingEvents;
  dependencies: Dependencies;
};

export type UserContext = TenantContext & { actor: Actor };

/** Work for one company, such as a job, with no transaction open. */
export type TenantSession<Context extends TenantContext = TenantContext> = {
  companyId: string;
  dependencies: Dependencies;
  runInTransaction: <Result>(work: (context: Context) => Promise<Result>) => Promise<Result>;
};

/** A signed-in caller with no transaction open. */
export type UserSession = TenantSession<UserContext>;

/** The current calendar date in the company's time zone. */
export function getToday({ now, company }: Pick<TenantContext, "now" | "company">): string {
  return getLocalDate(now, company.timeZone);
}
