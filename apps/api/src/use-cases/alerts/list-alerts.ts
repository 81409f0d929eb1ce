import { ALERT_SEVERITIES, getAlertKind } from "@traslia/shared/contract/alert-kinds";
import type { Alert } from "@traslia/shared/contract/alerts";
import type { Page, PageQuery } from "@traslia/shared/contract/core/page";
import { hasPermission } from "@traslia/shared/domain/permissions";
import type { UserContext } from "../../db/tenant-context";
import { findDismissedAlertIds } from "../../repositories/alert-dismissals";
import { ALERT_SOURCES } from "../../repositories/alerts";
import { slicePage } from "../../repositories/core/select-page";

const SOURCES_BY_SEVERITY = ALERT_SEVERITIES.flatMap((severity) =>
  ALERT_SOURCES.filter(({ kind }) => getAlertKind(kind).severity === severity),
);

export async function listAlerts(context: UserContext, query: PageQuery): Promise<Page<Alert>> {
  const alerts: Alert[] = [];
  for (const source of SOURCES_BY_SEVERITY) {
    if (hasPermission(context.actor.role, source.permission)) alerts.push(...(await source.listAlerts(context)));
  }
  const dismissibleIds = alerts.filter(({ kind }) => getAlertKind(kind).isDismissible).map(({ id }) => id);
  const dismissedIds = await findDismissedAlertIds(context, dismissibleIds);
  return slicePage(
    alerts.filter(({ id }) => !dismissedIds.has(id)),
    query,
  );
}
