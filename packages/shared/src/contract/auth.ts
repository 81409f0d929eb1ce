import { z } from "zod";
import { TAX_TYPES } from "../domain/invoices/invoice-types";
import { ROLES } from "../domain/permissions";
import { defineEndpoint } from "./core/endpoint";
import { createNormalizedField, emailField } from "./core/fields";

function normalizeCompanyCode(text: string): string | null {
  return /^[a-z\d]{6,12}$/i.test(text) ? text.toUpperCase() : null;
}

const COMPANY_CODE_MESSAGE = "Must be 6 to 12 letters and digits";

export const companyCodeField = createNormalizedField(
  normalizeCompanyCode,
  "INVALID_COMPANY_CODE",
  COMPANY_CODE_MESSAGE,
);
export const newCompanyCodeField = createNormalizedField(
  normalizeCompanyCode,
  "INVALID_NEW_COMPANY_CODE",
  COMPANY_CODE_MESSAGE,
);

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;

export const newPasswordField = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);

export const currentPasswordField = z.string().min(1).max(MAX_PASSWORD_LENGTH);

export const tokenField = z.string().min(1).max(200);

/** With `useCookie`, the refresh token travels in an `HttpOnly` cookie instead of the body. */
export const cookieShape = { useCookie: z.boolean().optional() };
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
  company: z.object({
    code: z.string(),
    name: z.string(),
    timeZone: z.string(),
    phone: z.string().nullable(),
    taxType: z.enum(TAX_TYPES),
  }),
});

export const sessionSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string().optional(),
  user: sessionUserSchema,
});

export type Tenant = z.output<typeof tenantSchema>;
export type SessionUser = z.output<typeof sessionUserSchema>;
export type Session = z.output<typeof sessionSchema>;

export const publicPost = { method: "POST", permission: "public", entities: [] } as const;

const inspectLink = {
  ...publicPost,
  body: z.object({ token: tokenField }),
  response: z.object({ name: z.string(), email: z.string(), companyName: z.string() }),
};
const acceptLink = {
  ...publicPost,
  body: z.object({ token: tokenField, password: newPasswordField, ...cookieShape }),
  response: sessionSchema,
};

export const authEndpoints = {
  getOptions: defineEndpoint({
    summary: "Read whether this server offers sign-up and sends email",
    method: "GET",
    path: "/auth/options",
    permission: "public",
    entities: [],
    response: z.object({ signupEnabled: z.boolean(), mailEnabled: z.boolean() }),
  }),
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
      password: currentPasswordField,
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
    ...inspectLink,
    summary: "Read whom an invitation is for",
    path: "/auth/invitations/inspect",
  }),
  acceptInvitation: defineEndpoint({
    ...acceptLink,
    summary: "Set the invited user's password and sign in",
    path: "/auth/invitations/accept",
  }),
  requestPasswordReset: defineEndpoint({
    ...publicPost,
    summary: "Email a reset link. The response is the same for an unknown address",
    path: "/auth/password-resets",
    body: z.object({ companyCode: companyCodeField, email: emailField }),
    response: z.null(),
  }),
  inspectPasswordReset: defineEndpoint({
    ...inspectLink,
    summary: "Read whom a reset link is for",
    path: "/auth/password-resets/inspect",
  }),
  acceptPasswordReset: defineEndpoint({
    ...acceptLink,
    summary: "Set a new password, revoke the user's sessions and sign in",
    path: "/auth/password-resets/accept",
  }),
};
