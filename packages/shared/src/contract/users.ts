import { z } from "zod";
import { ROLES } from "../domain/permissions";
import { phoneField } from "./core/contact-fields";
import { defineEndpoint } from "./core/endpoint";
import { allowBlank, emailField, idField, nameField } from "./core/fields";
import { defineResource, expectedVersionShape, idParamsSchema, recordShape, requestIdShape } from "./core/resource";

const userSchema = z.object({
  ...recordShape,
  role: z.enum(ROLES),
  name: z.string(),
  email: z.string(),
  phone: z.string().nullable(),
  driverId: z.string().nullable(),
  agencyId: z.string().nullable(),
  active: z.boolean(),
  /** Null until the user accepts the invitation. */
  activatedAt: z.string().nullable(),
});

const invitedUserSchema = userSchema.extend({
  invitation: z.object({ token: z.string(), url: z.string(), expiresAt: z.string() }),
});

const userFieldsSchema = z.object({
  name: nameField,
  email: emailField,
  role: z.enum(ROLES),
  phone: allowBlank(phoneField).optional(),
  driverId: idField.nullish(),
  agencyId: idField.nullish(),
});

const newUserSchema = userFieldsSchema.extend(requestIdShape);
const userChangesSchema = userFieldsSchema.extend({ active: z.boolean() }).partial().extend(expectedVersionShape);

export type User = z.output<typeof userSchema>;
export type InvitedUser = z.output<typeof invitedUserSchema>;
export type NewUser = z.output<typeof newUserSchema>;
export type UserChanges = z.output<typeof userChangesSchema>;

const { list, get, create, update } = defineResource({
  entity: "users",
  path: "/users",
  permission: "users:manage",
  record: userSchema,
  create: newUserSchema,
  update: userChangesSchema,
});

export const userEndpoints = {
  list,
  get,
  update,
  invite: defineEndpoint({ ...create, summary: "Invite a user", response: invitedUserSchema }),
  renewInvitation: defineEndpoint({
    summary: "Replace the invitation link of a user who has not accepted it",
    method: "POST",
    path: "/users/:id/invitation",
    permission: "users:manage",
    entities: ["users"],
    params: idParamsSchema,
    response: invitedUserSchema,
  }),
};
