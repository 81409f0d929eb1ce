import { parseInput } from "@traslia/shared/contract/core/field-errors";
import { SEND_POSITION_METHOD } from "@traslia/shared/contract/hub";
import { locationEndpoints, pingSchema, type PingReceipt, type Position } from "@traslia/shared/contract/locations";
import { DomainError } from "@traslia/shared/domain/errors";
import { assertPermission } from "@traslia/shared/domain/permissions";
import { runInTenantTransaction } from "../db/tenant-transaction";
import type { Dependencies } from "../dependencies";
import { createRequestLimiter } from "../middlewares/rate-limit";
import { recordPings } from "../use-cases/locations/record-pings";
import { createBatcher, type Batcher } from "./create-batcher";
import type { HubConnection } from "./hub-connection";
import { encodeRecord, MESSAGE_TYPES, type Invocation } from "./hub-protocol";

const PING_BATCH_INTERVAL_MS = 50;

type InvocationHandler = (connection: HubConnection, invocation: Invocation) => Promise<void>;
type PingBatcher = Batcher<Position, Set<string>>;

/** The pings of one company that arrive together share a transaction. */
function createPingBatcher(dependencies: Dependencies, companyId: string): PingBatcher {
  return createBatcher(PING_BATCH_INTERVAL_MS, (pings) =>
    runInTenantTransaction(dependencies, { companyId }, (context) => recordPings(context, pings)).catch(
      (err: unknown) => {
        dependencies.logger.error({ err, pingCount: pings.length }, "Storing a ping batch failed");
        throw new DomainError("SERVICE_UNAVAILABLE", "The ping was not stored");
      },
    ),
  );
}

export function createInvocationHandler(dependencies: Dependencies): InvocationHandler {
  const limitRequest = createRequestLimiter(dependencies.config.rateLimitPerMinute);
  const batchersByCompanyId = new Map<string, PingBatcher>();

  async function invokeMethod({ claims, actor }: HubConnection, invocation: Invocation): Promise<PingReceipt> {
    if (!claims || !actor) throw new DomainError("UNAUTHENTICATED", "The handshake is not complete");
    const { companyId } = claims;
    await limitRequest(`${companyId}:${actor.id}`);
    if (invocation.target.toLowerCase() !== SEND_POSITION_METHOD.toLowerCase()) {
      throw new DomainError("NOT_FOUND", `target must be ${SEND_POSITION_METHOD}`);
    }
    assertPermission(actor.role, locationEndpoints.create.permission);

    const ping = { ...parseInput(pingSchema, invocation.arguments[0]), driverId: actor.driverId! };
    const enqueuePings = batchersByCompanyId.get(companyId) ?? createPingBatcher(dependencies, companyId);
    batchersByCompanyId.set(companyId, enqueuePings);
    return { shouldStop: (await enqueuePings([ping])).has(ping.driverId) };
  }

  return async (connection, invocation) => {
    const outcome = await invokeMethod(connection, invocation).then(
      (result) => ({ result }),
      ({ code, message }: DomainError) => ({ error: `${code}: ${message}` }),
    );
    const { invocationId } = invocation;
    if (invocationId) connection.sendFrame(encodeRecord({ type: MESSAGE_TYPES.completion, invocationId, ...outcome }));
  };
}
