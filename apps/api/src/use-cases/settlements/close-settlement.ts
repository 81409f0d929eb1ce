import type { SettlementDetail } from "@traslia/shared/contract/settlements";
import { DomainError } from "@traslia/shared/domain/errors";
import { getToday, type TenantContext } from "../../db/tenant-context";
import { isRepeatedRequest } from "../../repositories/processed-requests";
import { getSettlementDetail, lockSettlements, updateSettlement } from "../../repositories/settlements";

type Closure = { state: "paid"; paidDate: string } | { state: "voided"; voidReason: string };

/** Only an unpaid settlement changes state. */
async function closeSettlement(
  context: TenantContext,
  id: string,
  closure: Closure,
  requestId?: string,
): Promise<SettlementDetail> {
  await lockSettlements(context);
  const settlement = await getSettlementDetail(context, id);
  if (await isRepeatedRequest(context, requestId)) return settlement;
  if (settlement.state !== "issued") {
    throw new DomainError(
      "INVALID_TRANSITION",
      `Settlement ${id} cannot go from ${settlement.state} to ${closure.state}`,
    );
  }
  await updateSettlement(context, id, closure);
  return { ...settlement, ...closure };
}

export function markSettlementPaid(
  context: TenantContext,
  id: string,
  request: { id?: string; paidDate?: string },
): Promise<SettlementDetail> {
  const { paidDate = getToday(context) } = request;
  return closeSettlement(context, id, { state: "paid", paidDate }, request.id);
}

export function voidSettlement(
  context: TenantContext,
  id: string,
  request: { id?: string; reason: string },
): Promise<SettlementDetail> {
  return closeSettlement(context, id, { state: "voided", voidReason: request.reason }, request.id);
}
