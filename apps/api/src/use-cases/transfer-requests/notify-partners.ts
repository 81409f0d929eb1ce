import type { AnswerKind } from "@traslia/shared/domain/transfer-requests/request-states";
import type { TransferRequestRow } from "../../db/schema/transfer-requests";
import type { TenantContext } from "../../db/tenant-context";
import { defineJob } from "../../jobs/core/define-job";
import { publishEntityChange } from "../../realtime/publish-events";
import { requestRepository } from "../../repositories/transfer-requests";

export type AnswerEmailData = { transferRequestId: string; userId: string; answerKind: AnswerKind };

export const answerEmailJob = defineJob<AnswerEmailData>("request-answer-email");

/** Announces each request's stored answer to its agency, and emails the authors of the request and of its amendment. */
export async function notifyPartners(context: TenantContext, requests: readonly TransferRequestRow[]): Promise<void> {
  for (const { id, agencyId } of requests) {
    publishEntityChange(context, { agencyId }, "transferRequests", [id]);
    publishEntityChange(context, { agencyId }, "alerts");
  }
  if (!context.dependencies.mail.isConfigured) return;
  const jobs = requests.flatMap(({ id, requestedById, amendedById, answerKind }) =>
    [...new Set([requestedById, amendedById ?? requestedById])].map((userId) => ({
      data: { transferRequestId: id, userId, answerKind: answerKind! },
    })),
  );
  await answerEmailJob.enqueueJobs(context, jobs);
}

export async function recordAnswer(
  context: TenantContext,
  id: string,
  changes: Partial<TransferRequestRow> & { answerKind: AnswerKind },
): Promise<void> {
  const answer = { amendment: null, answerReason: null, answeredAt: context.now, ...changes };
  await notifyPartners(context, [await requestRepository.update(context, id, answer)]);
}
