import { z } from "zod";
import { companyCodeField, cookieShape, publicPost, sessionSchema, tokenField } from "./auth";
import { defineEndpoint, type EndpointInput } from "./core/endpoint";
import { createOptionalTextField, createTextField } from "./core/fields";

export const NATIVE_SSO_RETURN_URL = "traslia://sso";
export const WEB_SSO_RETURN_PATH = "/sso";

const ssoSettingsSchema = z.object({
  /** The redirect URI to register with the provider. */
  callbackUrl: z.string(),
  connection: z.object({ issuer: z.string(), clientId: z.string() }).nullable(),
});

export type SsoSettings = z.output<typeof ssoSettingsSchema>;

const redirect = { method: "GET", permission: "public", entities: [], response: z.null() } as const;
const settings = {
  path: "/company/sso",
  permission: "company:manage",
  entities: ["company"],
  response: ssoSettingsSchema,
} as const;

export const ssoEndpoints = {
  authorize: defineEndpoint({
    ...redirect,
    summary: "Redirect a browser to the identity provider of the company whose code is client_id",
    path: "/auth/sso",
    query: z.object({
      client_id: companyCodeField,
      redirect_uri: createTextField(500),
      state: createTextField(200),
      code_challenge: z.base64url().length(43),
      code_challenge_method: z.literal("S256"),
    }),
  }),
  callback: defineEndpoint({
    ...redirect,
    summary: "Receive the provider's response and redirect to the app with a one-time code or an error code",
    path: "/auth/sso/callback",
    query: z.object({
      state: tokenField,
      code: z.string().max(8000).optional(),
      iss: z.string().max(500).optional(),
      error: z.string().max(200).optional(),
    }),
  }),
  exchangeCode: defineEndpoint({
    ...publicPost,
    summary: "Exchange the one-time code for a session",
    path: "/auth/sso/token",
    body: z.object({ code: tokenField, codeVerifier: z.string().min(43).max(128), ...cookieShape }),
    response: sessionSchema,
  }),
  getSettings: defineEndpoint({ ...settings, summary: "Read the single sign-on settings", method: "GET" }),
  saveSettings: defineEndpoint({
    ...settings,
    summary: "Verify an OpenID Connect issuer and enable single sign-on",
    method: "POST",
    body: z.object({
      issuer: createTextField(500).pipe(z.url()),
      clientId: createTextField(500),
      /** May be omitted while `issuer` and `clientId` stay the same. */
      clientSecret: createOptionalTextField(1000).optional(),
    }),
  }),
  removeSettings: defineEndpoint({ ...settings, summary: "Disable single sign-on", method: "DELETE" }),
};

export type SsoAuthorizationQuery = EndpointInput<typeof ssoEndpoints.authorize>["query"];
export type SsoCallbackQuery = EndpointInput<typeof ssoEndpoints.callback>["query"];
export type SsoSettingsInput = EndpointInput<typeof ssoEndpoints.saveSettings>["body"];
