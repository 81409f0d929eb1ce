import { createNotFoundError, DomainError } from "@traslia/shared/domain/errors";
import { and, eq, sql } from "drizzle-orm";
import { escapeLiteral, type Pool } from "pg";
import type { Dependencies } from "../dependencies";
import { PendingEvents } from "../realtime/pending-events";
import { getDatabase, type Database } from "./pool";
import { definePreparedQuery } from "./prepared-query";
import { companies } from "./schema/companies";
import { sessions } from "./schema/sessions";
import { users } from "./schema/users";
import type { TenantContext, UserContext } from "./tenant-context";

/** A refusal that must leave a record: the transaction commits before the error reaches the caller. */
export class CommittedRefusal extends DomainError {}

const getScopeQuery = definePreparedQuery((tx) =>
  tx
    .select({
      company: companies,
      actor: { id: users.id, role: users.role, name: users.name, driverId: users.driverId, agencyId: users.agencyId },
    })
    .from(companies)
    .leftJoin(sessions, and(eq(sessions.companyId, companies.id), eq(sessions.id, sql.placeholder("sessionId"))))
    .leftJoin(users, and(eq(users.companyId, companies.id), eq(users.id, sessions.userId), eq(users.active, true)))
    .where(eq(companies.id, sql.placeholder("companyId"))),
);

/** Row-level security reads `companyId`, and the audit triggers read the others. */
type TransactionSettings = { companyId: string; userId?: string; now?: string };

function rejectAsUnavailable(cause: unknown): never {
  throw Object.assign(new DomainError("SERVICE_UNAVAILABLE", "No database connection is available"), { cause });
}

/** Runs `work` in a transaction under the tenant role. Without the role switch, the table owner bypasses every policy. */
export async function runWithTenantRole<Result>(
  pool: Pool,
  { companyId, userId = "", now = "" }: TransactionSettings,
  work: (tx: Database) => Promise<Result>,
  onCommit?: () => void,
): Promise<Result> {
  const client = await pool.connect().catch(rejectAsUnavailable);
  try {
    await client.query(`BEGIN; SET LOCAL ROLE traslia_tenant; SET LOCAL app.company_id = ${escapeLiteral(companyId)};
      SET LOCAL app.user_id = ${escapeLiteral(userId)}; SET LOCAL app.now = ${escapeLiteral(now)}`);
    const result = await work(getDatabase(client));
    await client.query("COMMIT");
    onCommit?.();
    return result;
  } catch (error) {
    await client.query(error instanceof CommittedRefusal ? "COMMIT" : "ROLLBACK").catch(rejectAsUnavailable);
    if (error instanceof CommittedRefusal) onCommit?.();
    throw error;
  } finally {
    client.release();
  }
}

/** `context.actor` is the user of `sessionId`, provided that the session exists and the user is active. */
export function runInTenantTransaction<Result>(
  dependencies: Dependencies,
  { companyId, sessionId, userId }: { companyId: string; sessionId?: string; userId?: string },
  work: (context: TenantContext) => Promise<Result>,
): Promise<Result> {
  const now = dependencies.clock.now().toISOString();
  const pendingEvents = new PendingEvents(companyId);
  const publishEvents = (): void => dependencies.hubPublisher.publish(pendingEvents.listMessages());

  async function runWork(tx: Database): Promise<Result> {
    const [scope] = await getScopeQuery(tx).execute({ companyId, sessionId: sessionId ?? null });
    if (!scope) {
      throw sessionId ? createEndedSessionError() : createNotFoundError("companies", companyId);
    }
    return work({ ...scope, tx, companyId, dependencies, pendingEvents, now });
  }
  return dependencies.transactionLimiter.runTask(companyId, () =>
    runWithTenantRole(dependencies.pool, { companyId, userId, now }, runWork, publishEvents),
  );
}

/** Unlike a job's transaction, which waits for a connection, this one is refused under overload. */
export async function runInUserTransaction<Result>(
  dependencies: Dependencies,
  session: { companyId: string; sessionId: string; sub: string },
  work: (context: UserContext) => Promise<Result>,
): Promise<Result> {
  dependencies.transactionLimiter.assertCapacity(session.companyId);
  return runInTenantTransaction(dependencies, { ...session, userId: session.sub }, ({ actor, ...context }) => {
    if (!actor) throw createEndedSessionError();
    return work({ ...context, actor });
  });
}

export function createEndedSessionError(): DomainError {
  return new DomainError("UNAUTHENTICATED", "Session is unknown, expired or revoked, or its user is deactivated");
}
