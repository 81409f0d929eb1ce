import { setTimeout } from "node:timers/promises";
import { getResponseSchema } from "@traslia/shared/contract/core/endpoint";
import { DomainError } from "@traslia/shared/domain/errors";
import { translateDatabaseError } from "../../db/database-errors";
import type { OperationRow } from "../../db/schema/operations";
import type { TenantSession } from "../../db/tenant-context";
import { publishEndpointChanges } from "../../realtime/publish-events";
import { setAuditUser } from "../../repositories/audit-log";
import { getOperation, updateRunningOperation } from "../../repositories/operations";
import { userRepository } from "../../repositories/users";
import { ALL_OPERATIONS } from "./all-operations";
import { createCancellationError } from "./control-operation";
import { toOperationError, type OperationSession } from "./define-operation";

const MONITOR_INTERVAL_MS = 200;

async function executeOperation(
  session: TenantSession,
  operation: OperationRow,
  controls: Pick<OperationSession, "signal" | "reportProgress">,
): Promise<unknown> {
  const { endpoint, run } = ALL_OPERATIONS.find(({ name }) => name === operation.name)!;
  const actor = await session.runInTransaction((context) => userRepository.get(context, operation.userId));
  const runInTransaction: OperationSession["runInTransaction"] = (work) =>
    session.runInTransaction(async (tenantContext) => {
      const context = { ...tenantContext, actor };
      await setAuditUser(context, actor.id);
      controls.signal.throwIfAborted();
      const result = await work(context);
      controls.signal.throwIfAborted();
      return result;
    });
  try {
    const result = await run({ ...session, ...controls, runInTransaction }, operation.input);
    return getResponseSchema(endpoint, actor.role).parse(result);
  } finally {
    // One event at the end, instead of a refetch by every open screen after each transaction.
    await session.runInTransaction(async (context) => publishEndpointChanges({ ...context, actor }, endpoint));
  }
}

function describeFailure({ dependencies }: TenantSession, operationId: string, err: unknown): Partial<OperationRow> {
  const refusal = err instanceof DomainError ? err : translateDatabaseError(err);
  if (!refusal) dependencies.logger.error({ err, operationId }, "Operation failed");
  return {
    state: "failed",
    error: toOperationError(refusal ?? new DomainError("INTERNAL_ERROR", "Unexpected server error")),
  };
}

/** Runs the operation while storing its progress and watching for its cancellation. */
export async function runOperation(session: TenantSession, id: string): Promise<unknown> {
  const saveChanges = (changes: Partial<OperationRow>): Promise<OperationRow | undefined> =>
    session.runInTransaction((context) => updateRunningOperation(context, id, changes));

  if ((await session.runInTransaction((context) => getOperation(context, id))).isStarted) {
    const error = new DomainError("SERVICE_UNAVAILABLE", "The server stopped during the operation");
    return saveChanges(describeFailure(session, id, error));
  }
  const operation = await saveChanges({ isStarted: true });
  if (!operation) return;

  const controller = new AbortController();
  let progress = 0;
  const outcome = executeOperation(session, operation, {
    signal: controller.signal,
    reportProgress: (fraction) => (progress = fraction),
  }).then(
    (result): Partial<OperationRow> => ({ state: "succeeded", progress: 1, result }),
    (error: unknown) => describeFailure(session, id, error),
  );

  try {
    while (!(await Promise.race([outcome, setTimeout(MONITOR_INTERVAL_MS, false)]))) {
      if ((await saveChanges({ progress }))?.isCancelRequested !== false) break;
    }
  } finally {
    controller.abort(createCancellationError());
  }
  return saveChanges(await outcome);
}
