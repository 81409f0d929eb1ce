import { randomBytes, randomUUID } from "node:crypto";
import { createCompany } from "@traslia/api/use-cases/companies/create-company";
import { authEndpoints, type Session, type SessionUser } from "@traslia/shared/contract/auth";
import { userEndpoints, type NewUser } from "@traslia/shared/contract/users";
import { DEMO_PASSWORD } from "../demo/demo-logins";
import type { LocalServer } from "../server/start-local-server";
import { createApiClient, type ApiClient } from "./api-client";

export type TestUser = ApiClient & { user: SessionUser; getAccessToken: () => string };

export type TestCompany = { id: string; code: string; server: LocalServer; admin: TestUser };

/** The access token is signed anew for each request, so that it stays valid when a test moves the clock. */
function createTestUser({ url, dependencies, clock }: LocalServer, { accessToken, user }: Session): TestUser {
  const claims = dependencies.accessTokens.verifyToken(accessToken, clock.now());
  const getAccessToken = (): string => dependencies.accessTokens.signToken(claims, clock.now());
  return { ...createApiClient(url, getAccessToken), user, getAccessToken };
}

export async function signInTestUser(server: LocalServer, companyCode: string, email: string): Promise<TestUser> {
  const body = { companyCode, email, password: DEMO_PASSWORD };
  return createTestUser(server, await createApiClient(server.url).call(authEndpoints.login, { body }));
}

/** An empty company with a signed-in admin. */
export async function createTestCompany(server: LocalServer): Promise<TestCompany> {
  const code = randomBytes(5).toString("hex").toUpperCase();
  const admin = { adminName: "Ana Admin", adminEmail: "admin@test.example", adminPassword: DEMO_PASSWORD };
  const id = await createCompany(server.dependencies, {
    code,
    name: "Traslados Prueba S.L.",
    taxId: "B12345674",
    ...admin,
  });
  return { id, code, server, admin: await signInTestUser(server, code, admin.adminEmail) };
}

/** Invites a user, accepts the invitation and returns the signed-in user. */
export async function addTestUser(
  { server, admin }: TestCompany,
  fields: Pick<NewUser, "role"> & Partial<NewUser>,
): Promise<TestUser> {
  const { invitation } = await admin.call(userEndpoints.invite, {
    body: { name: `Test ${fields.role}`, email: `${randomUUID().slice(0, 8)}@test.example`, ...fields },
  });
  const body = { token: invitation.token, password: DEMO_PASSWORD };
  return createTestUser(server, await createApiClient(server.url).call(authEndpoints.acceptInvitation, { body }));
}
