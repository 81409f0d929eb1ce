import { randomUUID } from "node:crypto";
import type { SettlementScope } from "@traslia/shared/contract/settlement-endpoints";
import type { SettlementItem, SettlementPreview } from "@traslia/shared/contract/settlements";
import { groupBy } from "@traslia/shared/domain/collections";
import { multiplyAmount, sumAmounts } from "@traslia/shared/domain/money/amounts";
import { getOutstandingAmounts, getSettlementTotals } from "@traslia/shared/domain/settlements/settlement-items";
import type { TenantContext } from "../../db/tenant-context";
import { agencyRepository } from "../../repositories/customers";
import { driverRepository } from "../../repositories/drivers";
import { listOutstandingGroups, listOutstandingSources, type SourceGroup } from "../../repositories/settlement-sources";

/** `allItems` adds the items of zero amount, which are stored but not shown. */
type SettlementDraft = SettlementPreview & { allItems: (SettlementItem & { sourceId: string })[] };

type Statement<Group> = Omit<SettlementPreview, "items"> &
  Record<"items" | "allItems", (Group & Pick<SettlementItem, "baseAmount" | "rate" | "amount">)[]>;

/** One statement per party in `scope`, even if it has no items. */
async function buildStatements<Group extends SourceGroup>(
  context: TenantContext,
  { partyType, partyId, from, to }: SettlementScope,
  groups: Group[],
): Promise<Statement<Group>[]> {
  const repository = partyType === "driver" ? driverRepository : agencyRepository;
  const parties = partyId ? [await repository.get(context, partyId)] : await repository.listAll(context);
  const groupsByPartyId = groupBy(groups, (group) => group.partyId);

  return parties.map((party) => {
    const allItems = (groupsByPartyId.get(party.id) ?? []).flatMap((group) => {
      const amounts = getOutstandingAmounts(group, "payType" in party ? party : undefined);
      return amounts ? [Object.assign(group, amounts)] : [];
    });
    const items = allItems.filter((item) => item.amount !== 0);
    const unpricedServiceCount = allItems
      .filter((item) => item.isUnpriced && item.rate !== null)
      .reduce((sum, item) => sum + item.sourceCount, 0);
    const totals = getSettlementTotals(
      items.map(({ kind, amount, sourceCount }) => ({ kind, amount: multiplyAmount(amount, sourceCount) })),
    );
    return {
      partyType,
      partyId: party.id,
      partyName: party.name,
      from,
      to,
      items,
      allItems,
      unpricedServiceCount,
      ...totals,
    };
  });
}

export async function previewSettlements(context: TenantContext, scope: SettlementScope): Promise<SettlementDraft[]> {
  const sources = await listOutstandingSources(context, scope);
  const groups = sources.map((source) => Object.assign(source, { id: randomUUID(), sourceCount: 1 }));
  return buildStatements(context, scope, groups);
}

export async function listPendingSettlements(
  context: TenantContext,
  scope: SettlementScope,
): Promise<{ items: Omit<SettlementPreview, "items">[]; total: number }> {
  return filterPending(await buildStatements(context, scope, await listOutstandingGroups(context, scope)));
}

export function filterPending<Item extends { items: unknown[]; total: number }>(
  statements: Item[],
): { items: Item[]; total: number } {
  const items = statements.filter((statement) => statement.items.length > 0);
  return { items, total: sumAmounts(items.map((statement) => statement.total)) };
}
