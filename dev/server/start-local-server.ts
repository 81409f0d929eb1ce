import { loadConfig } from "@traslia/api/config/environment";
import { createDependencies, type Dependencies } from "@traslia/api/dependencies";
import { startServer } from "@traslia/api/start-server";
import { getCallbackUrl } from "@traslia/api/use-cases/sso/sso-settings";
import { FakeAeatServer } from "../aeat/fake-aeat-server";
import { createDatabaseIfMissing } from "../database";
import { FakeSmtpServer } from "../mail/fake-smtp-server";
import { FakeIdentityProvider } from "../sso/fake-identity-provider";
import { FakeVtcRegisterServer } from "../vtc-register/fake-vtc-register-server";
import { FakeClock } from "./fake-clock";

export const DEVELOPMENT_SECRETS = {
  JWT_SECRET: "traslia-development-only-jwt-secret",
  ENCRYPTION_KEY: "de".repeat(32),
};

export type Environment = Record<string, string | undefined>;

export type LocalServer = {
  url: string;
  dependencies: Dependencies;
  clock: FakeClock;
  smtp: FakeSmtpServer;
  identityProvider: FakeIdentityProvider;
  aeat: FakeAeatServer;
  vtcRegister: FakeVtcRegisterServer;
  stop: () => Promise<void>;
};

/** Starts the stand-ins and the real API wired to them. Serves `npm run dev`, the tests and the benchmarks. */
export async function startLocalServer(environment: Environment): Promise<LocalServer> {
  const clock = new FakeClock();
  const aeat = await FakeAeatServer.start(clock);
  const vtcRegister = await FakeVtcRegisterServer.start(clock);
  const smtp = await FakeSmtpServer.start();
  const identityProvider = await FakeIdentityProvider.start();
  const config = loadConfig({
    ...DEVELOPMENT_SECRETS,
    PUBLIC_URL: "http://localhost",
    LOG_LEVEL: "error",
    SIGNUP_ENABLED: "true",
    SMTP_URL: smtp.url,
    MAIL_FROM: "Traslia <avisos@traslia.example>",
    VTC_REGISTER_URL: vtcRegister.url,
    ...aeat.environment,
    ...environment,
  });
  await createDatabaseIfMissing(config.databaseUrl);

  const dependencies = {
    ...createDependencies(config),
    clock,
    aeat: aeat.gateway,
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
    url,
    dependencies,
    clock,
    smtp,
    identityProvider,
    aeat,
    vtcRegister,
    async stop() {
      await server.stop();
      await smtp.stop();
      identityProvider.stop();
      await aeat.stop();
      await vtcRegister.stop();
    },
  };
}
