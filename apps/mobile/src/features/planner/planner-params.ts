import { dateField, idField } from "@traslia/shared/contract/core/fields";
import { z } from "zod";

export const plannerParamsSchema = z.object({
  date: dateField.optional().catch(undefined),
  /** Without it, the screen requests a plan for `date`. */
  planId: idField.optional().catch(undefined),
});

export type PlannerParams = z.output<typeof plannerParamsSchema>;
