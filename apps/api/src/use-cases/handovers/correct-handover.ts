import type { Handover } from "@traslia/shared/contract/handovers";
import { assertKmOrder } from "@traslia/shared/domain/services/service-result";
import type { TenantContext } from "../../db/tenant-context";
import { handoverRepository } from "../../repositories/handovers";
import { logRecordChange } from "../services/log-record-change";

export async function correctHandover(
  context: TenantContext,
  id: string,
  changes: { endKm: number; version?: number },
): Promise<Handover> {
  const handover = await handoverRepository.lock(context, id);
  assertKmOrder(handover.startKm, changes.endKm);
  await logRecordChange(context, handover, "correct", { handoverKm: { from: handover.endKm, to: changes.endKm } });
  return handoverRepository.update(context, id, changes);
}
