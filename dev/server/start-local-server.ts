import { loadConfig } from "@traslia/api/config/environment";
import { createDependencies, type Dependencies } from "@traslia/api/dependencies";
import { startServer } from "@traslia/api/start-server";
import { getCallbackUrl } from "@traslia/api/use-cases/sso/sso-settings";
import { FakeIdentityProvider } from "../sso/fake-identity-provider";
import { startGatewayStandIns, type GatewayStandIns } from "./start-gateway-stand-ins";

export const DEVELOPMENT_SECRETS = {
  JWT_SECRET: "traslia-development-only-jwt-secret",
  ENCRYPTION_KEY: "de".repeat(32),
};

export type Environment = Record<string, string | undefined>;

export type LocalServer = GatewayStandIns & {
  url: string;
  dependencies: Dependencies;
  identityProvider: FakeIdentityProvider;
};

/** Starts the stand-ins and the real API wired to them. Serves `npm run dev`, the tests and the benchmarks. */
export async function startLocalServer(environment: Environment): Promise<LocalServer> {
  const standIns = await startGatewayStandIns();
  const identityProvider = await FakeIdentityProvider.start();
  const config = loadConfig({
    ...DEVELOPMENT_SECRETS,
    PUBLIC_URL: "http://localhost",
    LOG_LEVEL: "error",
    SIGNUP_ENABLED: "true",
    ...standIns.gatewayEnvironment,
    ...environment,
  });

  const dependencies = {
    ...createDependencies(config),
    clock: standIns.clock,
    aeat: standIns.aeat.gateway,
    ssoNetworkPolicy: identityProvider.networkPolicy,
  };
  const server = await startServer(dependencies);

  const url = `http://127.0.0.1:${server.port}`;
  // With PORT=0, the address is known only after the server listens.
  if (!environment.PUBLIC_URL) config.publicUrl = url;
  // Under `npm run dev`, PUBLIC_URL has the port of the Expo server.
  config.apiUrl = `http://${new URL(config.publicUrl).hostname}:${server.port}`;
  identityProvider.callbackUrl = getCallbackUrl(dependencies);
  return {
    ...standIns,
    url,
    dependencies,
    identityProvider,
    async stop() {
      await server.stop();
      identityProvider.stop();
      await standIns.stop();
    },
  };
}
