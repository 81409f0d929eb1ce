import { isDeepStrictEqual } from "node:util";
import { isFinishedState } from "@traslia/shared/domain/services/service-states";
import { getMirroredFields } from "@traslia/shared/domain/transfer-requests/request-fields";
import type { AnswerKind } from "@traslia/shared/domain/transfer-requests/request-states";
import type { ServiceRow } from "../../db/schema/services";
import type { TransferRequestRow } from "../../db/schema/transfer-requests";
import type { TenantContext } from "../../db/tenant-context";
import { publishEntityChange } from "../../realtime/publish-events";
import { lockRequestRows, saveRequestRows } from "../../repositories/transfer-requests";
import type { AppliedServiceChange } from "../services/service-change";
import { notifyPartners } from "./notify-partners";

function affectsRequest({ previous, next }: AppliedServiceChange): boolean {
  if (!previous || !next.transferRequestId) return false;
  return (
    // `publishServiceChanges` reaches no partner for a service without an agency.
    !next.agencyId ||
    previous.agencyId !== next.agencyId ||
    isFinishedState(previous.state) !== isFinishedState(next.state) ||
    !isDeepStrictEqual(getMirroredFields(previous), getMirroredFields(next))
  );
}

function hasOtherAgency(service: ServiceRow, request: TransferRequestRow): boolean {
  return service.agencyId !== null && service.agencyId !== request.agencyId;
}

function getAnswerKind(request: TransferRequestRow, { previous, next }: AppliedServiceChange): AnswerKind | null {
  if (hasOtherAgency(next, request)) return null;
  if (next.state === "cancelled" && previous?.state !== "cancelled")
    return request.amendment?.kind === "cancellation" ? "cancellation_accepted" : "cancelled";
  return next.start === request.start ? null : "rescheduled";
}

function mirrorService(request: TransferRequestRow, service: ServiceRow): TransferRequestRow {
  const row = { ...request, version: request.version + 1 };
  if (hasOtherAgency(service, request)) return { ...row, amendment: null };
  return { ...row, ...getMirroredFields(service), amendment: isFinishedState(service.state) ? null : row.amendment };
}

/** Copies changes of a service to the request that created it, and notifies the partner of a new start or a cancellation. */
export async function syncTransferRequests(
  context: TenantContext,
  changes: readonly AppliedServiceChange[],
): Promise<void> {
  const changesByRequestId = new Map(
    changes.filter(affectsRequest).map((change) => [change.next.transferRequestId, change]),
  );
  if (changesByRequestId.size === 0) return;

  const silentRows: TransferRequestRow[] = [];
  const answeredRows: TransferRequestRow[] = [];
  for (const request of await lockRequestRows(context, [...changesByRequestId.keys()])) {
    const change = changesByRequestId.get(request.id)!;
    const row = mirrorService(request, change.next);
    const answerKind = getAnswerKind(request, change);
    if (answerKind) answeredRows.push({ ...row, answerKind, answerReason: null, answeredAt: context.now });
    else silentRows.push(row);
    publishEntityChange(context, { agencyId: request.agencyId }, "transferRequests", [request.id]);
  }
  await saveRequestRows(context, [...silentRows, ...answeredRows]);
  await notifyPartners(context, answeredRows);
}
