import type { LocalServer } from "../server/start-local-server";
import { runDueJobs } from "./run-jobs";

/** Delivers pending emails and returns the link in the latest one to `address`. */
export async function readEmailedLink(server: LocalServer, address: string): Promise<URL> {
  await runDueJobs(server);
  const link = /http\S+/.exec(server.smtp.listMessages(address).at(-1)?.text ?? "")?.[0];
  if (!link) throw new Error(`No email with a link was sent to ${address}`);
  return new URL(link);
}
