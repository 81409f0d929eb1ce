import { randomUUID } from "node:crypto";
import { setTimeout } from "node:timers/promises";
import { createValidationError, DomainError } from "@traslia/shared/domain/errors";
import { addMilliseconds, DAY_MS } from "@traslia/shared/domain/time/clock";
import type { OperationRow } from "../../db/schema/operations";
import type { TenantSession, UserContext, UserSession } from "../../db/tenant-context";
import { runInTenantTransaction } from "../../db/tenant-transaction";
import { defineJob } from "../../jobs/core/define-job";
import {
  deleteOperationsBefore,
  getOperation,
  insertOperation,
  updateRunningOperation,
} from "../../repositories/operations";
import { toOperationError, type OperationDefinition } from "./define-operation";

const RESULT_TIMEOUT_MS = 10_000;
const RETENTION_MS = 7 * DAY_MS;
const MIN_POLL_INTERVAL_MS = 15;

/** The one retry does not run the work again: it records that an instance stopped during the first attempt. */
export const operationJob = defineJob<{ operationId: string }>("operation", {
  retryLimit: 1,
  retryDelay: 1,
  expireInSeconds: 7200,
});

export function createCancellationError(): DomainError {
  return new DomainError("OPERATION_CANCELLED", "The caller cancelled the operation");
}

/** The body's `id` is the operation's, so a repeated request joins the first unless that one failed. */
export async function startOperation(
  context: UserContext,
  { name, checkRequest }: OperationDefinition,
  input: { body?: Record<string, unknown> & { id?: string } },
): Promise<string> {
  const id = input.body?.id ?? randomUUID();
  await checkRequest?.(context, input);
  await deleteOperationsBefore(context, addMilliseconds(context.now, -RETENTION_MS));
  if (await insertOperation(context, { id, name, input })) {
    await operationJob.enqueueJobs(context, [{ data: { operationId: id } }]);
  } else if ((await getOperation(context, id)).name !== name) {
    throw createValidationError({
      field: "id",
      code: "DUPLICATE",
      message: "Belongs to an operation of another endpoint",
    });
  }
  return id;
}

/** The operation once it has ended, or as it is after `RESULT_TIMEOUT_MS`. Any instance may be running it. */
export async function waitForOperation({ dependencies, companyId }: TenantSession, id: string): Promise<OperationRow> {
  const startMs = performance.now();
  for (;;) {
    const operation = await runInTenantTransaction(dependencies, { companyId }, (context) => getOperation(context, id));
    const elapsedMs = performance.now() - startMs;
    if (operation.state !== "running" || elapsedMs >= RESULT_TIMEOUT_MS) return operation;
    await setTimeout(MIN_POLL_INTERVAL_MS + elapsedMs / 50);
  }
}

export async function cancelOperation(session: UserSession, id: string): Promise<OperationRow> {
  await session.runInTransaction(async (context) => {
    await getOperation(context, id);
    const operation = await updateRunningOperation(context, id, { isCancelRequested: true });
    if (operation?.isStarted === false) {
      await updateRunningOperation(context, id, {
        state: "failed",
        error: toOperationError(createCancellationError()),
      });
    }
  });
  return waitForOperation(session, id);
}
