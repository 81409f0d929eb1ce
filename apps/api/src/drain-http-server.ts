import { once } from "node:events";
import type { Server } from "node:http";

const DRAIN_TIMEOUT_MS = 20_000;
const IDLE_CHECK_INTERVAL_MS = 100;

/** Answers the requests in progress. `close` alone lets a busy keep-alive connection send new ones indefinitely. */
export async function drainHttpServer(server: Server): Promise<void> {
  server.prependListener("request", (_request, response) => response.setHeader("Connection", "close"));
  const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const deadlineTimer = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await once(server.close(), "close");
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
}
