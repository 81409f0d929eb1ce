import { rm } from "node:fs/promises";
import { build } from "esbuild";
import packageJson from "../package.json";

// Compiles the server ahead of time, because a TypeScript loader would add a thread to the process and to each worker.

const OUTPUT_DIRECTORY = "dist/server";

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await build({
  entryPoints: { server: "src/server.ts", "worker-entry": "src/workers/run-task.ts" },
  outdir: OUTPUT_DIRECTORY,
  bundle: true,
  splitting: true,
  format: "esm",
  platform: "node",
  target: "node20",
  external: Object.keys(packageJson.dependencies).filter((name) => !name.startsWith("@traslia/")),
});
