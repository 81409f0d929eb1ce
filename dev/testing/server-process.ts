import { spawn, type ChildProcessWithoutNullStreams } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { getTestAuthorityPem } from "../certificates/test-certificates";
import type { Environment } from "../server/start-local-server";
import packageJson from "../../package.json" with { type: "json" };

/** The kernel reports CPU time in hundredths of a second. */
const MS_PER_CLOCK_TICK = 10;

/**
 * Runs the command of `npm start`, with `nodeOptions` overriding its own. The process inherits only `PATH`, so that it
 * cannot reach a gateway that the caller's environment names. It trusts the stand-ins' certificates.
 */
export function spawnServer(environment: Environment, ...nodeOptions: string[]): ChildProcessWithoutNullStreams {
  const command = packageJson.scripts.start
    .split(" ")
    .toSpliced(-1, 0, ...nodeOptions)
    .join(" ");
  const directory = mkdtempSync(path.join(tmpdir(), "traslia-authority-"));
  const authorityPath = path.join(directory, "authority.pem");
  writeFileSync(authorityPath, getTestAuthorityPem());
  const env = { PATH: process.env.PATH, NODE_ENV: "production", NODE_EXTRA_CA_CERTS: authorityPath, ...environment };
  return spawn(command, { shell: true, env }).once("exit", () => rmSync(directory, { recursive: true }));
}

function readStatusMb(processId: number, field: string): number {
  return Number(new RegExp(`${field}:\\s+(\\d+)`).exec(readFileSync(`/proc/${processId}/status`, "utf8"))![1]) / 1024;
}

export function readResidentMb(processId: number): number {
  return readStatusMb(processId, "VmRSS");
}

export function readPeakResidentMb(processId: number): number {
  return readStatusMb(processId, "VmHWM");
}

/** User and system time of all threads. */
export function readCpuTimeMs(processId: number): number {
  const [userTicks, systemTicks] = readFileSync(`/proc/${processId}/stat`, "utf8").split(") ")[1]!.split(" ").slice(11);
  return (Number(userTicks) + Number(systemTicks)) * MS_PER_CLOCK_TICK;
}
