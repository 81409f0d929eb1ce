import { z } from "zod";
import { ROLES } from "../domain/permissions";
import { defineEndpoint } from "./core/endpoint";
import { createNormalizedField, emailField } from "./core/fields";

export const companyCodeField = createNormalizedField(
  (text) => (/^[a-z\d]{6,12}$/i.test(text) ? text.toUpperCase() : null),
  "INVALID_COMPANY_CODE",
  "Must be 6 to 12 letters and digits",
);

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;

export const newPasswordField = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);

const tokenField = z.string().min(1).max(200);

/** With `useCookie`, the refresh token travels in an `HttpOnly` cookie instead of the body. */
const cookieShape = { useCookie: z.boolean().optional() };
const refreshTokenBodySchema = z.object({ refreshToken: tokenField.optional(), ...cookieShape });

const tenantSchema = z.object({ code: z.string(), name: z.string(), ssoEnabled: z.boolean() });

const sessionUserSchema = z.object({
  id: z.string(),
  companyId: z.string(),
  role: z.enum(ROLES),
  name: z.string(),
  email: z.string(),
  driverId: z.string().nullable(),
  agencyId: z.string().nullable(),
  company: z.object({ code: z.string(), name: z.string(), timeZone: z.string(), phone: z.string().nullable() }),
});

const sessionSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string().optional(),
  user: sessionUserSchema,
});

export type Tenant = z.output<typeof tenantSchema>;
export type SessionUser = z.output<typeof sessionUserSchema>;
export type Session = z.output<typeof sessionSchema>;

const publicPost = { method: "POST", permission: "public", entities: [] } as const;

export const authEndpoints = {
  getTenant: defineEndpoint({
    summary: "Resolve a company code",
    method: "GET",
    path: "/tenants/:code",
    permission: "public",
    entities: [],
    params: z.object({ code: companyCodeField }),
    response: tenantSchema,
  }),
  login: defineEndpoint({
    ...publicPost,
    summary: "Sign in with email and password",
    path: "/auth/login",
    body: z.object({
      companyCode: companyCodeField,
      email: emailField,
      password: z.string().min(1).max(MAX_PASSWORD_LENGTH),
      ...cookieShape,
    }),
    response: sessionSchema,
  }),
  refresh: defineEndpoint({
    ...publicPost,
    summary: "Exchange a refresh token for new tokens",
    path: "/auth/refresh",
    body: refreshTokenBodySchema,
    response: sessionSchema,
  }),
  logout: defineEndpoint({
    ...publicPost,
    summary: "Revoke the session of a refresh token",
    path: "/auth/logout",
    body: refreshTokenBodySchema,
    response: z.null(),
  }),
  inspectInvitation: defineEndpoint({
    ...publicPost,
    summary: "Read whom an invitation is for",
    path: "/auth/invitations/inspect",
    body: z.object({ token: tokenField }),
    response: z.object({ name: z.string(), email: z.string(), companyName: z.string() }),
  }),
  acceptInvitation: defineEndpoint({
    ...publicPost,
    summary: "Set the invited user's password and sign in",
    path: "/auth/invitations/accept",
    body: z.object({ token: tokenField, password: newPasswordField, ...cookieShape }),
    response: sessionSchema,
  }),
};
