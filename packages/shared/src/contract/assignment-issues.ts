import { z } from "zod";
import { UNAVAILABILITY_CAUSES } from "../domain/fleet/availability";
import { documentExpirySchema } from "./documents";

export const assignmentIssueSchema = z.object({
  code: z.enum([
    "RESOURCE_ARCHIVED",
    "DOCUMENT_EXPIRED",
    "DRIVER_UNAVAILABLE",
    "VEHICLE_UNAVAILABLE",
    "VEHICLE_NOT_AUTHORIZED",
    "DRIVER_CONFLICT",
    "VEHICLE_CONFLICT",
    "SEATS_EXCEEDED",
    "DUTY_EXCEEDED",
  ]),
  /** Start of the other service in a conflict. */
  conflictStart: z.string().optional(),
  /** The document behind `DOCUMENT_EXPIRED`. */
  document: documentExpirySchema.optional(),
  /** Why the driver or vehicle is unavailable. */
  cause: z.enum(UNAVAILABILITY_CAUSES).optional(),
});

export type AssignmentIssue = z.output<typeof assignmentIssueSchema>;
