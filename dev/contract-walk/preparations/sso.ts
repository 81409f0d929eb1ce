import { ssoEndpoints, type SsoCallbackQuery } from "@traslia/shared/contract/sso";
import { DEMO_EMAILS } from "../../demo/demo-logins";
import { buildRequestPath, createApiClient, type ApiClient } from "../../testing/api-client";
import { buildAuthorizationQuery, CODE_VERIFIER, followSsoRedirects } from "../../testing/sso-redirects";
import { definePreparation } from "../preparation";
import type { WalkedCompany } from "../walked-company";

/** Addresses the server in this process, because a production process refuses an identity provider on loopback. */
function createLocalClient({ server, admin }: WalkedCompany): ApiClient {
  return createApiClient(server.dependencies.config.apiUrl, admin.getAccessToken);
}

async function enableSso(company: WalkedCompany): Promise<{ client: ApiClient }> {
  const client = createLocalClient(company);
  await client.call(ssoEndpoints.saveSettings, { body: await company.server.identityProvider.loadConnection() });
  return { client };
}

/** Signs in at the provider and returns the query of the first redirect whose URL contains `urlPart`. */
async function readRedirectQuery(company: WalkedCompany, urlPart: string): Promise<SsoCallbackQuery> {
  await enableSso(company);
  const path = buildRequestPath(ssoEndpoints.authorize, { query: buildAuthorizationQuery(company.code) });
  const startUrl = new URL(path, company.server.dependencies.config.apiUrl);
  const form = { email: DEMO_EMAILS.dispatcher };
  const query = await followSsoRedirects(startUrl, { form, isLastUrl: ({ href }) => href.includes(urlPart) });
  return query as SsoCallbackQuery;
}

export const SSO_PREPARATIONS = [
  definePreparation(ssoEndpoints.saveSettings, async (company) => ({
    client: createLocalClient(company),
    body: await company.server.identityProvider.loadConnection(),
  })),
  definePreparation(ssoEndpoints.removeSettings, enableSso),
  definePreparation(ssoEndpoints.authorize, async (company) => ({
    ...(await enableSso(company)),
    query: buildAuthorizationQuery(company.code),
    successPattern: /nonce=/,
  })),
  definePreparation(ssoEndpoints.callback, async (company) => ({
    client: createLocalClient(company),
    query: await readRedirectQuery(company, ssoEndpoints.callback.path),
    successPattern: /code=/,
  })),
  definePreparation(ssoEndpoints.exchangeCode, async (company) => ({
    body: { code: (await readRedirectQuery(company, "traslia://")).code!, codeVerifier: CODE_VERIFIER },
  })),
];
