import { networkInterfaces } from "node:os";
import { parseArgs } from "node:util";
import { runCommand } from "@traslia/api/cli/run-command";
import concurrently from "concurrently";
import { createDatabaseIfMissing, DEVELOPMENT_DATABASE_URL } from "./database";

function getLanAddress(): string {
  const address = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === "IPv4" && !entry.internal)?.address;
  if (!address) throw new Error("--lan requires a network interface with an external IPv4 address");
  return address;
}

await runCommand(async () => {
  const { lan } = parseArgs({ options: { lan: { type: "boolean" } } }).values;
  const { PORT = "3000", WEB_PORT = "8081" } = process.env;
  const hostname = lan ? getLanAddress() : "localhost";
  await createDatabaseIfMissing(DEVELOPMENT_DATABASE_URL);

  const { result } = concurrently(
    [
      {
        name: "api",
        command: "tsx watch --clear-screen=false server/main.ts",
        env: {
          DATABASE_URL: DEVELOPMENT_DATABASE_URL,
          HOST: lan ? "0.0.0.0" : "127.0.0.1",
          PORT,
          PUBLIC_URL: `http://${hostname}:${WEB_PORT}`,
          CORS_ORIGINS: [hostname, "localhost", "127.0.0.1"].map((name) => `http://${name}:${WEB_PORT}`).join(),
        },
      },
      {
        name: "app",
        command: `node ../scripts/run-expo.cjs start --web --port ${WEB_PORT} ${lan ? "--lan" : "--localhost"}`,
        env: { BROWSER: "none", EXPO_PUBLIC_API_PORT: PORT },
      },
    ],
    { killOthersOn: ["failure", "success"] },
  );
  await result.catch(() => process.exit(1));
});
