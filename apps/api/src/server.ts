import { runCommand } from "./cli/run-command";
import { loadConfig } from "./config/environment";
import { createDependencies } from "./dependencies";
import { getGazetteer } from "./gazetteer/gazetteer";
import { startServer } from "./start-server";

await runCommand(async () => {
  const dependencies = createDependencies(loadConfig(process.env));
  getGazetteer();
  const server = await startServer(dependencies);
  dependencies.logger.info({ host: dependencies.config.host, port: server.port }, "Server is listening");

  for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => void server.stop());
});
