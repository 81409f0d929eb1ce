import type { ServiceHistoryAction } from "@traslia/shared/domain/services/history-actions";
import type { ServiceRow } from "../../db/schema/services";
import type { TenantContext } from "../../db/tenant-context";

export type ServiceChange = {
  /** A row that this transaction has locked or, for `create`, an unsaved row with version 0. */
  service: ServiceRow;
  changes: Partial<ServiceRow>;
  action: ServiceHistoryAction;
  reason?: string | null;
};

export type AppliedServiceChange = {
  /** Null for a new service. */
  previous: ServiceRow | null;
  next: ServiceRow;
  action: ServiceHistoryAction;
  reason: string | null;
};

export type ServiceChangeStep = (
  context: TenantContext,
  changes: readonly AppliedServiceChange[],
) => Promise<void> | void;
