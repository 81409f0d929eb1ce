import { z } from "zod";

export const reminderSettingsShape = {
  /** Days before an expiry at which the first reminder is due and the document counts as expiring. */
  reminderDays: z.int().min(1).max(365),
  /** Days before an expiry at which the second reminder is due. There is none unless this is below `reminderDays`. */
  finalReminderDays: z.int().min(0).max(365),
  serviceReminderMinutes: z.int().min(5).max(1440),
  /** How long before its start an unassigned or unconfirmed service raises an alert. */
  dispatchAlertHours: z.int().min(1).max(72),
  /** How long before its start a change that the driver's device lacks raises an alert. */
  deliveryAlertHours: z.int().min(1).max(24),
};
