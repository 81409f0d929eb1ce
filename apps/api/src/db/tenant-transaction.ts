import { createNotFoundError, DomainError } from "@traslia/shared/domain/errors";
import { and, eq, getTableColumns, sql } from "drizzle-orm";
import { escapeLiteral, type Pool, type PoolClient } from "pg";
import type { Dependencies } from "../dependencies";
import { PendingEvents } from "../realtime/pending-events";
import { getDatabase, type Database } from "./pool";
import { definePreparedQuery } from "./prepared-query";
import { selectRowJson } from "./row-json";
import { companies, type CompanyRow } from "./schema/companies";
import { sessions } from "./schema/sessions";
import { users } from "./schema/users";
import type { Actor, TenantContext, UserContext } from "./tenant-context";

/** A refusal that must leave a record: the transaction commits before the error reaches the caller. */
export class CommittedRefusal extends DomainError {}

const ACTOR_COLUMNS = {
  id: users.id,
  role: users.role,
  name: users.name,
  driverId: users.driverId,
  agencyId: users.agencyId,
};

const getScopeQuery = definePreparedQuery((tx) =>
  tx
    .select({
      company: selectRowJson<CompanyRow>(getTableColumns(companies)),
      actor: sql<Actor | null>`case when ${users.id} is not null then ${selectRowJson(ACTOR_COLUMNS)} end`,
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

/** Without the role switch, the table owner bypasses every policy. */
function beginTransaction(
  client: PoolClient,
  { companyId, userId = "", now = "" }: TransactionSettings,
): Promise<unknown> {
  return client.query(`BEGIN; SET LOCAL ROLE traslia_tenant; SET LOCAL app.company_id = ${escapeLiteral(companyId)};
    SET LOCAL app.user_id = ${escapeLiteral(userId)}; SET LOCAL app.now = ${escapeLiteral(now)}`);
}

/** Runs `work` on a pooled connection, then commits or rolls back the transaction that `work` began. */
async function runUntilCommit<Result>(
  pool: Pool,
  work: (client: PoolClient) => Promise<Result>,
  onCommit?: () => void,
): Promise<Result> {
  const client = await pool.connect().catch(rejectAsUnavailable);
  try {
    const result = await work(client);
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

/** A transaction under the tenant role for a company that need not exist yet. */
export function runWithTenantRole<Result>(
  pool: Pool,
  settings: TransactionSettings,
  work: (tx: Database) => Promise<Result>,
): Promise<Result> {
  return runUntilCommit(pool, async (client) => {
    await beginTransaction(client, settings);
    return work(getDatabase(client));
  });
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

  async function runWork(client: PoolClient): Promise<Result> {
    const tx = getDatabase(client);
    const [, [scope]] = await Promise.all([
      beginTransaction(client, { companyId, userId, now }),
      getScopeQuery(tx).execute({ companyId, sessionId: sessionId ?? null }),
    ]);
    if (!scope) {
      throw sessionId ? createEndedSessionError() : createNotFoundError("companies", companyId);
    }
    return work({ ...scope, tx, companyId, dependencies, pendingEvents, now });
  }
  return dependencies.transactionLimiter.runTask(companyId, () =>
    runUntilCommit(dependencies.pool, runWork, publishEvents),
  );
}

/** Unlike a job's transaction, which waits for a connection, this one is refused under overload. */
export async function runInUserTransaction<Result>(
  dependencies: Dependencies,
  session: { companyId: string; sessionId: string; sub: string },
  work: (context: UserContext) => Promise<Result>,
): Promise<Result> {
  dependencies.transactionLimiter.assertCapacity(session.companyId);
  return runInTenantTransaction(dependencies, { ...session, userId: session.sub }, (context) => {
    if (!context.actor) throw createEndedSessionError();
    return work(context as UserContext);
  });
}

export function createEndedSessionError(): DomainError {
  return new DomainError("UNAUTHENTICATED", "Session is unknown, expired or revoked, or its user is deactivated");
}
