import { dateField } from "@traslia/shared/contract/core/fields";
import { SERVICE_STATES } from "@traslia/shared/domain/services/service-states";
import { z } from "zod";

/** The URL is user input: an unreadable parameter falls back to its default. */
export const agendaParamsSchema = z.object({
  date: dateField.optional().catch(undefined),
  range: z.enum(["day", "week"]).catch("day"),
  view: z.enum(["driver", "vehicle", "table"]).catch("driver"),
  // React Navigation reserves the parameter name `state`.
  filter: z.enum(SERVICE_STATES).optional().catch(undefined),
});

export type AgendaParams = Partial<z.output<typeof agendaParamsSchema>>;
export type AgendaSelection = z.output<typeof agendaParamsSchema> & { date: string };
