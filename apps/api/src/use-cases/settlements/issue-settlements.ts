import { randomUUID } from "node:crypto";
import type { SettlementScope } from "@traslia/shared/contract/settlement-endpoints";
import type { Settlement } from "@traslia/shared/contract/settlements";
import { DomainError } from "@traslia/shared/domain/errors";
import type { TenantContext } from "../../db/tenant-context";
import { allocateDocumentNumbers } from "../../repositories/document-numbers";
import { deleteSettledMarks } from "../../repositories/settlement-differences";
import { insertSettlements, listRequestSettlements, lockSettlements } from "../../repositories/settlements";
import { filterPending, previewSettlements } from "./preview-settlements";

type IssueRequest = SettlementScope & { id?: string; expectedTotal?: number };

/** Issues at least one settlement, or none at all. A repeated `id` returns the settlements that it issued. */
export async function issueSettlements(
  context: TenantContext,
  { id: requestId = randomUUID(), expectedTotal, ...scope }: IssueRequest,
): Promise<Settlement[]> {
  await lockSettlements(context);
  const issuedSettlements = await listRequestSettlements(context, requestId);
  if (issuedSettlements.length > 0) return issuedSettlements;

  const { items: drafts, total } = filterPending(await previewSettlements(context, scope));
  if (drafts.length === 0) {
    throw new DomainError(
      "NOTHING_TO_SETTLE",
      `No ${scope.partyType} item is outstanding from ${scope.from} to ${scope.to}`,
    );
  }
  if (expectedTotal !== undefined && expectedTotal !== total) {
    throw new DomainError("SETTLEMENT_CHANGED", `total is ${total}, but expectedTotal is ${expectedTotal}`);
  }

  const numbers = await allocateDocumentNumbers(context, "L", drafts.length);
  const rows = drafts.map(({ allItems, ...draft }, index) => ({
    ...draft,
    id: scope.partyId ? requestId : randomUUID(),
    requestId,
    number: numbers[index]!,
    issuedAt: context.now,
    items: allItems,
  }));
  await insertSettlements(context, rows);
  await deleteSettledMarks(context, scope);
  return listRequestSettlements(context, requestId);
}
