import { z } from "zod";
import { LANGUAGES } from "../domain/languages";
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

const passwordLinkSchema = z.object({ token: z.string(), url: z.string(), expiresAt: z.string() });

const invitedUserSchema = userSchema.extend({ invitation: passwordLinkSchema.extend({ isEmailed: z.boolean() }) });

const invitationOptionsShape = { sendEmail: z.boolean().optional() };

const userFieldsSchema = z.object({
  name: nameField,
  email: emailField,
  role: z.enum(ROLES),
  phone: allowBlank(phoneField).optional(),
  driverId: idField.nullish(),
  agencyId: idField.nullish(),
});

const newUserSchema = userFieldsSchema.extend({
  ...requestIdShape,
  ...invitationOptionsShape,
  language: z.enum(LANGUAGES).optional(),
});
const userChangesSchema = userFieldsSchema.extend({ active: z.boolean() }).partial().extend(expectedVersionShape);

export type User = z.output<typeof userSchema>;
export type InvitedUser = z.output<typeof invitedUserSchema>;
export type PasswordLink = z.output<typeof passwordLinkSchema>;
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

const userAction = { permission: "users:manage", entities: ["users"], params: idParamsSchema } as const;

export const userEndpoints = {
  list,
  get,
  update,
  invite: defineEndpoint({ ...create, summary: "Invite a user", response: invitedUserSchema }),
  renewInvitation: defineEndpoint({
    ...userAction,
    summary: "Replace the invitation link of a user who has not accepted it",
    method: "POST",
    path: "/users/:id/invitation",
    body: z.object(invitationOptionsShape),
    response: invitedUserSchema,
  }),
  issueResetLink: defineEndpoint({
    ...userAction,
    summary: "Issue a link with which the user sets a new password",
    method: "POST",
    path: "/users/:id/password-reset",
    response: passwordLinkSchema,
  }),
  revokeSessions: defineEndpoint({
    ...userAction,
    summary: "Sign the user out on every device",
    method: "DELETE",
    path: "/users/:id/sessions",
    response: z.null(),
  }),
};
