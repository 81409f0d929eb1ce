import { addMilliseconds } from "@traslia/shared/domain/time/clock";
import { getRetryDelayMs, isSubmissionDue } from "@traslia/shared/domain/verifactu/flow-control";
import { needsCorrection } from "@traslia/shared/domain/verifactu/record-status";
import type { VerifactuQueue, VerifactuRecordRow } from "../../db/schema/verifactu";
import type { TenantContext, TenantSession } from "../../db/tenant-context";
import { AEAT_TIMEOUT_MS } from "../../gateways/aeat/aeat-client";
import type { AeatFailure, AeatResponse, AeatSubmission } from "../../gateways/aeat/aeat-gateway";
import { publishEntityChange } from "../../realtime/publish-events";
import { upsertQueue } from "../../repositories/verifactu-queues";
import {
  addUnansweredAttempts,
  countPendingRecords,
  listNextBatch,
  saveAnswers,
} from "../../repositories/verifactu-records";
import { loadCertificate } from "../certificates/load-certificate";

const LEASE_MS = 2 * AEAT_TIMEOUT_MS;

/** Below the 240 s after which the tax agency flags a record that declares no incident. */
const MAX_RECORD_AGE_MS = 180_000;

type Batch = Omit<AeatSubmission, "credentials"> & { queue: VerifactuQueue; records: VerifactuRecordRow[] };

async function claimBatch(context: TenantContext): Promise<Batch | null> {
  const { company, now } = context;
  const queue = await upsertQueue(context);
  if (!isSubmissionDue(queue, await countPendingRecords(context), now)) return null;

  const records = await listNextBatch(context);
  await upsertQueue(context, { leaseExpiresAt: addMilliseconds(now, LEASE_MS) });
  await addUnansweredAttempts(
    context,
    records.map(({ id }) => id),
    1,
  );
  const isDelayed = queue.failureCount > 0 || addMilliseconds(records[0]!.generatedAt, MAX_RECORD_AGE_MS) < now;
  return { queue, records, isDelayed, issuer: company, recordXmls: records.map(({ xml }) => xml) };
}

async function sendBatch(
  { dependencies: { aeat }, runInTransaction }: TenantSession,
  batch: Batch,
): Promise<AeatResponse | AeatFailure> {
  if (!aeat) return { failure: "not_configured", message: "AEAT_URL is not set" };
  return runInTransaction(loadCertificate).then(
    (credentials) => aeat.submitRecords({ ...batch, credentials }),
    ({ message }: Error) => ({ failure: "certificate", message }),
  );
}

async function storeFailure(
  context: TenantContext,
  { queue, records }: Batch,
  { failure, message }: AeatFailure,
): Promise<void> {
  const failureCount = queue.failureCount + 1;
  const nextSubmissionAt = addMilliseconds(context.now, getRetryDelayMs(failureCount, queue.waitSeconds));
  await upsertQueue(context, {
    failure,
    failureMessage: message,
    failureCount,
    nextSubmissionAt,
    leaseExpiresAt: null,
  });
  if (failure !== "unreachable")
    await addUnansweredAttempts(
      context,
      records.map(({ id }) => id),
      -1,
    );
}

async function storeResponse(context: TenantContext, { queue, records }: Batch, response: AeatResponse): Promise<void> {
  const waitSeconds = response.waitSeconds ?? queue.waitSeconds;
  const nextSubmissionAt = addMilliseconds(context.now, waitSeconds * 1000);
  await upsertQueue(context, {
    failure: null,
    failureMessage: null,
    failureCount: 0,
    waitSeconds,
    nextSubmissionAt,
    leaseExpiresAt: null,
  });

  const linesByRecordId = new Map(response.lines.map((line) => [line.recordId, line]));
  const answers = records.flatMap(({ id, unansweredAttemptCount }) => {
    const line = linesByRecordId.get(id);
    if (!line) return [];
    // A duplicate is this record if an earlier response was lost, and otherwise a numbering conflict.
    const answer = (unansweredAttemptCount > 0 && line.duplicate) || line;
    return [
      {
        ...answer,
        id,
        receiptCode: line.status === "rejected" ? null : response.receiptCode,
        needsCorrection: needsCorrection(answer),
      },
    ];
  });
  await saveAnswers(context, answers);
}

/** Sends the company's pending records, oldest first, for as long as flow control allows. */
export async function submitRecords(session: TenantSession): Promise<void> {
  const batch = await session.runInTransaction(claimBatch);
  if (!batch) return;

  const outcome = await sendBatch(session, batch);
  await session.runInTransaction((context) => {
    for (const entity of ["invoices", "alerts"] as const) publishEntityChange(context, "office", entity);
    return "failure" in outcome ? storeFailure(context, batch, outcome) : storeResponse(context, batch, outcome);
  });
  if ("lines" in outcome && outcome.lines.some(({ recordId }) => recordId === batch.records[0]!.id))
    await submitRecords(session);
}
