import type { z } from "zod";
import { defineEndpoint } from "./core/endpoint";
import { idParamsSchema } from "./core/resource";
import { userEndpoints } from "./users";

const newAgencyUserSchema = userEndpoints.invite.body.pick({
  id: true,
  name: true,
  email: true,
  language: true,
  sendEmail: true,
});

export type NewAgencyUser = z.output<typeof newAgencyUserSchema>;

const scope = { path: "/agencies/:id/users", permission: "customers:manage", params: idParamsSchema } as const;

export const agencyUserEndpoints = {
  list: defineEndpoint({ ...userEndpoints.list, ...scope, summary: "List an agency's portal users" }),
  invite: defineEndpoint({
    ...userEndpoints.invite,
    ...scope,
    summary: "Invite a portal user, or replace the link of one who has not accepted it",
    body: newAgencyUserSchema,
  }),
};
