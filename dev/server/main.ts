import { runCommand } from "@traslia/api/cli/run-command";
import { DEMO_COMPANY_CODE, DEMO_EMAILS, DEMO_PASSWORD } from "../demo/demo-logins";
import { loadDemoCompany } from "../demo/load-demo-company";
import { FakePingEmitter } from "./fake-ping-emitter";
import { startLocalServer } from "./start-local-server";

await runCommand(async () => {
  const server = await startLocalServer(process.env);
  const { dependencies, smtp } = server;
  await loadDemoCompany(dependencies);

  console.log(`Traslia is running at ${dependencies.config.publicUrl}`);
  console.log(`Mail inbox: ${smtp.inboxUrl}`);
  console.log(`Company code: ${DEMO_COMPANY_CODE}. Password of every test login: ${DEMO_PASSWORD}`);
  for (const [role, email] of Object.entries(DEMO_EMAILS)) console.log(`  ${role.padEnd(11)}${email}`);

  void (await FakePingEmitter.create(server)).runLoop();
});
