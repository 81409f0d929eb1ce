import { getAlertKind } from "@traslia/shared/contract/alert-kinds";
import { createValidationError } from "@traslia/shared/domain/errors";
import { assertPermission } from "@traslia/shared/domain/permissions";
import type { UserContext } from "../../db/tenant-context";
import { publishEntityChange } from "../../realtime/publish-events";
import { insertAlertDismissal } from "../../repositories/alert-dismissals";
import { ALERT_SOURCES } from "../../repositories/alerts";

/** Does nothing if the alert has already cleared. */
export async function dismissAlert(context: UserContext, alertId: string): Promise<null> {
  const source = ALERT_SOURCES.find(({ kind }) => alertId.startsWith(`${kind}:`) && getAlertKind(kind).isDismissible);
  if (!source)
    throw createValidationError({
      field: "alertId",
      code: "INVALID",
      message: "Must be the id of a dismissible alert",
    });
  assertPermission(context.actor.role, source.permission);

  if ((await source.listAlerts(context)).some(({ id }) => id === alertId)) await insertAlertDismissal(context, alertId);
  publishEntityChange(context, "office", "alerts");
  return null;
}
