import { z } from "zod";
import { defineEndpoint } from "./core/endpoint";
import { periodSchema } from "./core/period";
import { expenseSchema } from "./expenses";
import { driverServiceSchema } from "./services";

const driverScheduleSchema = z.object({
  /** The start of yesterday. Earlier services are included only while they are open. */
  from: z.string(),
  services: z.array(driverServiceSchema),
  /** One for each service on which an action of this driver awaits the office, including former services. */
  reviews: z.array(z.object({ serviceId: z.string(), contractNumber: z.string() })),
});

const driverCashSchema = z.object({
  expenses: z.array(expenseSchema),
  /** Closed services that were paid in cash. */
  collections: z.array(
    z.object({ id: z.string(), start: z.string(), pickup: z.string(), dropoff: z.string(), amount: z.number() }),
  ),
});

export type DriverSchedule = z.output<typeof driverScheduleSchema>;
export type DriverCash = z.output<typeof driverCashSchema>;

const common = { method: "GET", permission: "services:drive", entities: ["services"] } as const;

export const driverDayEndpoints = {
  getSchedule: defineEndpoint({
    ...common,
    summary: "Read everything that the calling driver needs in order to work offline",
    path: "/driver-schedule",
    response: driverScheduleSchema,
  }),
  getCash: defineEndpoint({
    ...common,
    summary: "List the calling driver's expenses and cash collections for the services of a period",
    path: "/driver-cash",
    query: periodSchema,
    response: driverCashSchema,
  }),
};
