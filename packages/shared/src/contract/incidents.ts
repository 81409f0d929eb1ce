import { z } from "zod";

export const incidentSchema = z.object({
  id: z.string(),
  serviceId: z.string(),
  driverId: z.string(),
  text: z.string(),
  photoFileId: z.string().nullable(),
  photoUrl: z.string().nullable(),
  /** By the clock of the driver's device. */
  at: z.string(),
  receivedAt: z.string(),
});

export type Incident = z.output<typeof incidentSchema>;
