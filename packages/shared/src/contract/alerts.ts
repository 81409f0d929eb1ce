import { z } from "zod";
import { ALERT_KINDS, type AlertDetails, type AlertKind } from "./alert-kinds";
import { defineEndpoint } from "./core/endpoint";
import { createTextField } from "./core/fields";
import { createPageSchema, pageQuerySchema } from "./core/page";

export type Alert<Kind extends AlertKind = AlertKind> = {
  [K in Kind]: { id: string; kind: K; targetId: string; details: AlertDetails<K> };
}[Kind];

const [firstVariant, ...otherVariants] = Object.entries(ALERT_KINDS).map(([kind, { details }]) =>
  z.object({ id: z.string(), kind: z.literal(kind), targetId: z.string(), details }),
);

const alertSchema = z.discriminatedUnion("kind", [firstVariant!, ...otherVariants]) as z.ZodType as z.ZodType<
  Alert,
  Alert
>;

export const alertEndpoints = {
  list: defineEndpoint({
    summary: "List the caller's pending alerts, most severe first",
    method: "GET",
    path: "/alerts",
    permission: "account:use",
    entities: ["alerts", "reminders", "services"],
    query: pageQuerySchema,
    response: createPageSchema(alertSchema),
  }),
  dismiss: defineEndpoint({
    summary: "Dismiss an alert for the caller or, from the office, for the whole office",
    method: "POST",
    path: "/alerts/dismissals",
    permission: "account:use",
    entities: [],
    body: z.object({ alertId: createTextField(200) }),
    response: z.null(),
  }),
};
