import { z } from "zod";

export const auditEntrySchema = z.object({
  id: z.string(),
  action: z.string(),
  /** Null for changes that the system made. */
  userName: z.string().nullable(),
  at: z.string(),
  /** For a driver's action: its time by the device's clock. `at` is when the server received it. */
  occurredAt: z.string().nullable(),
  reason: z.string().nullable(),
  changes: z.record(z.string(), z.object({ from: z.unknown(), to: z.unknown() })),
});

export type AuditEntry = z.output<typeof auditEntrySchema>;
