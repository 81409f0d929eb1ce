import { getDocumentStatus, type DocumentStatus } from "./documents";

export const DUE_SOON_KM = 1000;

type MaintenanceDue = { nextDueDate: string | null; nextDueKm: number | null };

/** `expired` once the date or the reading has passed, `expiring` when either is near. */
export function getMaintenanceStatus(
  { nextDueDate, nextDueKm }: MaintenanceDue,
  { odometerKm, today, reminderDays }: { odometerKm: number | null; today: string; reminderDays: number },
): DocumentStatus {
  const dateStatus = nextDueDate ? getDocumentStatus(nextDueDate, today, reminderDays) : "valid";
  const remainingKm = nextDueKm === null || odometerKm === null ? Infinity : nextDueKm - odometerKm;
  if (remainingKm < 0) return "expired";
  return dateStatus === "valid" && remainingKm <= DUE_SOON_KM ? "expiring" : dateStatus;
}
