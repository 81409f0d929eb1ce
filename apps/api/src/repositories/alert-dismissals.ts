import { isOfficeRole } from "@traslia/shared/domain/permissions";
import { eq, sql } from "drizzle-orm";
import { alertDismissals } from "../db/schema/alert-dismissals";
import type { UserContext } from "../db/tenant-context";
import { whereInCompany } from "./core/tenant-filter";

function getAudienceId({ actor, companyId }: UserContext): string {
  return isOfficeRole(actor.role) ? companyId : actor.id;
}

export async function findDismissedAlertIds(context: UserContext, alertIds: readonly string[]): Promise<Set<string>> {
  const { alertId, audienceId } = alertDismissals;
  const rows = await context.tx
    .select({ alertId })
    .from(alertDismissals)
    .where(
      whereInCompany(
        context,
        alertDismissals,
        eq(audienceId, getAudienceId(context)),
        sql`${alertId} = any(${sql.param(alertIds)})`,
      ),
    );
  return new Set(rows.map((row) => row.alertId));
}

export async function insertAlertDismissal(context: UserContext, alertId: string): Promise<void> {
  await context.tx
    .insert(alertDismissals)
    .values({ companyId: context.companyId, audienceId: getAudienceId(context), alertId, dismissedAt: context.now })
    .onConflictDoNothing();
}
