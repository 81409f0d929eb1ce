import { z } from "zod";
import { defineEndpoint } from "./core/endpoint";
import { emailField, nameField } from "./core/fields";
import { idParamsSchema, requestIdShape } from "./core/resource";
import { userEndpoints } from "./users";

const newAgencyUserSchema = z.object({ ...requestIdShape, name: nameField, email: emailField });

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
