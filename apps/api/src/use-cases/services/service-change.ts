import type { ServiceHistoryAction } from "@traslia/shared/domain/services/history-actions";
import type { ServiceRow } from "../../db/schema/services";
import type { TenantContext } from "../../db/tenant-context";

type ChangeDetails = {
  /** For a driver's action: its time by the device's clock. */
  occurredAt?: string;
  /** For a hand-over: the odometer reading of the vehicle that was in use. */
  handoverKm?: number | null;
};

export type ServiceChange = ChangeDetails & {
  /** A row that this transaction has locked or, for `create`, an unsaved row with version 0. */
  service: ServiceRow;
  changes: Partial<ServiceRow>;
  action: ServiceHistoryAction;
  reason?: string | null;
};

export type AppliedServiceChange = ChangeDetails & {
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
