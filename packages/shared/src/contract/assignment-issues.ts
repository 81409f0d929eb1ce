import { z } from "zod";

export const assignmentIssueSchema = z.object({
  code: z.enum(["RESOURCE_ARCHIVED", "DRIVER_CONFLICT", "VEHICLE_CONFLICT", "SEATS_EXCEEDED", "DUTY_EXCEEDED"]),
  /** Start of the other service in a conflict. */
  conflictStart: z.string().optional(),
});

export type AssignmentIssue = z.output<typeof assignmentIssueSchema>;
