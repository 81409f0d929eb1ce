import { runCommand } from "@traslia/api/cli/run-command";
import { runInTenantTransaction } from "@traslia/api/db/tenant-transaction";
import { saveSsoConnection } from "@traslia/api/repositories/sso-connections";
import { DEMO_COMPANY_CODE, DEMO_EMAILS, DEMO_PASSWORD } from "../demo/demo-logins";
import { restoreFakeRegistry } from "../demo/demo-vtc";
import { loadDemoCompany } from "../demo/load-demo-company";
import { startControlPage } from "../vtc-register/start-control-page";
import { FakePingEmitter } from "./fake-ping-emitter";
import { startLocalServer } from "./start-local-server";

await runCommand(async () => {
  const server = await startLocalServer(process.env);
  const { dependencies, smtp } = server;
  const companyId = await loadDemoCompany(dependencies);
  // The identity provider listens on a new port at each start.
  await runInTenantTransaction(dependencies, { companyId }, (context) =>
    saveSsoConnection(context, server.identityProvider.connection),
  );
  await restoreFakeRegistry(server);

  console.log(`Traslia is running at ${dependencies.config.publicUrl}`);
  console.log(`Mail inbox: ${smtp.inboxUrl}`);
  console.log(`VTC register stand-in: ${await startControlPage(server.vtcRegister)}`);
  console.log(`Company code: ${DEMO_COMPANY_CODE}. Password of every test login: ${DEMO_PASSWORD}`);
  for (const [role, email] of Object.entries(DEMO_EMAILS)) console.log(`  ${role.padEnd(11)}${email}`);

  void (await FakePingEmitter.create(server)).runLoop();
});
