import type { AlertDetails, AlertKind } from "@traslia/shared/contract/alert-kinds";
import type { Alert } from "@traslia/shared/contract/alerts";
import type { Permission } from "@traslia/shared/domain/permissions";
import type { UserContext } from "../../db/tenant-context";

/** A source returns at most this many alerts, the most urgent first. */
export const MAX_ALERT_COUNT = 500;

type AlertRow<Kind extends AlertKind> = {
  targetId: string;
  /** Distinguishes alerts about one target. A dismissed alert returns when it changes. */
  variant?: string | number;
  details: AlertDetails<Kind>;
};

export type AlertSource = {
  kind: AlertKind;
  permission: Permission;
  listAlerts: (context: UserContext) => Promise<Alert[]>;
};

/** `listRows` queries current state, so an alert clears with its cause. It must confine a driver or partner itself. */
export function defineAlertSource<Kind extends AlertKind>(
  kind: Kind,
  permission: Permission,
  listRows: (context: UserContext) => Promise<AlertRow<Kind>[]>,
): AlertSource {
  return {
    kind,
    permission,
    async listAlerts(context) {
      return (await listRows(context)).map(
        ({ targetId, variant = "", details }) =>
          ({ id: `${kind}:${targetId}:${variant}`, kind, targetId, details }) as Alert,
      );
    },
  };
}
