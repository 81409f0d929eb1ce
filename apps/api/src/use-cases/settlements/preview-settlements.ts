import { randomUUID } from "node:crypto";
import type { SettlementScope } from "@traslia/shared/contract/settlement-endpoints";
import type { SettlementItem, SettlementPreview } from "@traslia/shared/contract/settlements";
import { groupBy } from "@traslia/shared/domain/collections";
import { sumAmounts } from "@traslia/shared/domain/money/amounts";
import { getOutstandingAmounts, getSettlementTotals } from "@traslia/shared/domain/settlements/settlement-items";
import type { TenantContext } from "../../db/tenant-context";
import { agencyRepository } from "../../repositories/customers";
import { driverRepository } from "../../repositories/drivers";
import { listOutstandingSources } from "../../repositories/settlement-sources";

/** `allItems` adds the items of zero amount, which are stored but not shown. */
type SettlementDraft = SettlementPreview & { allItems: (SettlementItem & { sourceId: string })[] };

/** One draft per party in `scope`, even if it has no items. */
export async function previewSettlements(context: TenantContext, scope: SettlementScope): Promise<SettlementDraft[]> {
  const { partyType, partyId, from, to } = scope;
  const repository = partyType === "driver" ? driverRepository : agencyRepository;
  const parties = partyId ? [await repository.get(context, partyId)] : await repository.listAll(context);
  const sourcesByPartyId = groupBy(await listOutstandingSources(context, scope), (source) => source.partyId);

  return parties.map((party) => {
    const allItems = (sourcesByPartyId.get(party.id) ?? []).flatMap((source) => {
      const amounts = getOutstandingAmounts(source, "payType" in party ? party : undefined);
      return amounts ? [{ ...source, ...amounts, id: randomUUID() }] : [];
    });
    const items = allItems.filter((item) => item.amount !== 0);
    const unpricedServiceCount = allItems.filter((item) => item.isUnpriced && item.rate !== null).length;
    return {
      partyType,
      partyId: party.id,
      partyName: party.name,
      from,
      to,
      items,
      allItems,
      unpricedServiceCount,
      ...getSettlementTotals(items),
    };
  });
}

export async function listPendingSettlements(
  context: TenantContext,
  scope: SettlementScope,
): Promise<{ items: SettlementDraft[]; total: number }> {
  const drafts = (await previewSettlements(context, scope)).filter((draft) => draft.items.length > 0);
  return { items: drafts, total: sumAmounts(drafts.map((draft) => draft.total)) };
}
