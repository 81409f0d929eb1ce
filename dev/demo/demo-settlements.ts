import { getToday, type TenantContext } from "@traslia/api/db/tenant-context";
import { driverRepository } from "@traslia/api/repositories/drivers";
import { markSettlementPaid } from "@traslia/api/use-cases/settlements/close-settlement";
import { issueSettlements } from "@traslia/api/use-cases/settlements/issue-settlements";
import { listPendingSettlements } from "@traslia/api/use-cases/settlements/preview-settlements";
import { PARTY_TYPES } from "@traslia/shared/contract/settlements";
import type { PayTerms } from "@traslia/shared/domain/settlements/pay-terms";
import { addDays } from "@traslia/shared/domain/time/local-time";

const PAY_TERMS: Partial<PayTerms>[] = [
  { payType: "fixed", payPerService: 22 },
  { payType: "percentage", payPercentage: 35 },
  { payType: "percentage", payPercentage: 40 },
];

export async function loadDemoPayTerms(context: TenantContext): Promise<void> {
  for (const [index, { id }] of (await driverRepository.listAll(context)).entries()) {
    await driverRepository.update(context, id, PAY_TERMS[index % PAY_TERMS.length]!);
  }
}

/** Settles the older half of the past `dayRange` days, and leaves every third settlement unpaid. */
export async function loadDemoSettlements(context: TenantContext, dayRange: number): Promise<void> {
  const today = getToday(context);
  for (const partyType of PARTY_TYPES) {
    const scope = { partyType, from: addDays(today, -dayRange), to: addDays(today, -Math.ceil(dayRange / 2)) };
    if ((await listPendingSettlements(context, scope)).items.length === 0) continue;
    for (const [index, { id }] of (await issueSettlements(context, scope)).entries()) {
      if (index % 3 !== 1) await markSettlementPaid(context, id, {});
    }
  }
}
