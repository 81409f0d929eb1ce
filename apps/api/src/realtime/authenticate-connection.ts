import { DomainError } from "@traslia/shared/domain/errors";
import { isOfficeRole } from "@traslia/shared/domain/permissions";
import { CompanyLimiter } from "../concurrency/company-limiter";
import type { Actor } from "../db/tenant-context";
import { runInUserTransaction } from "../db/tenant-transaction";
import type { Dependencies } from "../dependencies";
import type { AccessTokenClaims } from "../security/access-tokens";
import type { GroupRegistry } from "./group-registry";
import type { HubConnection } from "./hub-connection";
import { encodeEvent } from "./hub-protocol";

const MAX_CHECK_COUNT = 6;
const MAX_CHECK_COUNT_PER_COMPANY = 4;

/** A whole fleet reconnects at once after a restart. Unqueued, its checks would fill the company's transaction queue. */
const sessionCheckLimiter = new CompanyLimiter(MAX_CHECK_COUNT, MAX_CHECK_COUNT_PER_COMPANY);

function loadActor(dependencies: Dependencies, claims: AccessTokenClaims): Promise<Actor> {
  return sessionCheckLimiter.runTask(claims.companyId, () =>
    runInUserTransaction(dependencies, claims, async ({ actor }) => actor),
  );
}

function rejectConnection({ logger }: Dependencies, connection: HubConnection, err: unknown): void {
  if (err instanceof DomainError && err.code === "UNAUTHENTICATED") return connection.closeWithReason("unauthorized");
  logger.warn({ err }, "Session check of a hub connection failed");
  connection.closeWithReason("unavailable");
}

/** Answers the handshake. The connection's groups come from its token and session, never from the client. */
export async function authenticateConnection(
  dependencies: Dependencies,
  registry: GroupRegistry,
  connection: HubConnection,
  accessToken: string,
): Promise<void> {
  try {
    const claims = (connection.claims = dependencies.accessTokens.verifyToken(accessToken, dependencies.clock.now()));
    const { companyId } = claims;
    // Joined before the session check, so that a revocation that commits during the check closes the connection.
    registry.addConnection(companyId, `user:${claims.sub}`, connection);
    registry.addConnection(companyId, `session:${claims.sessionId}`, connection);

    const actor = await loadActor(dependencies, claims);
    registry.addConnection(companyId, `role:${actor.role}`, connection);
    if (isOfficeRole(actor.role)) registry.addConnection(companyId, "office", connection);
    if (actor.driverId) registry.addConnection(companyId, `driver:${actor.driverId}`, connection);
    if (actor.agencyId) registry.addConnection(companyId, `agency:${actor.agencyId}`, connection);
    connection.acceptHandshake(actor);
  } catch (error) {
    rejectConnection(dependencies, connection, error);
  }
}

/** After missed notifications: closes revoked sessions and tells the others to refetch. Sequential, to spread the load. */
export async function resyncConnections(dependencies: Dependencies, connections: HubConnection[]): Promise<void> {
  for (const connection of connections) {
    if (!connection.claims || !connection.isOpen) continue;
    await loadActor(dependencies, connection.claims).then(
      () => connection.sendFrame(encodeEvent({ target: "resyncRequired", argument: null })),
      (error: unknown) => rejectConnection(dependencies, connection, error),
    );
  }
}
