import type { IncomingMessage, Server } from "node:http";
import { HUB_PATH } from "@traslia/shared/contract/hub";
import { WebSocketServer } from "ws";
import type { Dependencies } from "../dependencies";
import { readBearerToken } from "../middlewares/authentication";
import { authenticateConnection, resyncConnections } from "./authenticate-connection";
import { GroupRegistry } from "./group-registry";
import { HubConnection } from "./hub-connection";
import { startHubListener } from "./hub-listener";
import { createInvocationHandler } from "./invocation-handler";
import { receiveFrames } from "./receive-frames";

const DEADLINE_CHECK_INTERVAL_MS = 1000;
const SOCKET_OPTIONS = {
  noServer: true,
  path: HUB_PATH,
  clientTracking: false,
  maxPayload: 32_768,
  closeTimeout: 2000,
};

/** A browser cannot set headers on a WebSocket, so it sends the token in the query string. */
function readAccessToken(request: IncomingMessage): string {
  return new URLSearchParams(request.url?.split("?")[1]).get("access_token") ?? readBearerToken(request);
}

/** Serves the SignalR hub on `httpServer`. Resolves to a function that closes every connection. */
export async function startHub(dependencies: Dependencies, httpServer: Server): Promise<() => Promise<void>> {
  const socketServer = new WebSocketServer(SOCKET_OPTIONS);
  const connections = new Set<HubConnection>();
  const registry = new GroupRegistry();
  const handleInvocation = createInvocationHandler(dependencies);

  function serveConnection(connection: HubConnection, accessToken: string): void {
    connections.add(connection);
    connection.socket.on("close", () => connections.delete(connection));
    receiveFrames(connection, {
      onHandshake: () => void authenticateConnection(dependencies, registry, connection, accessToken),
      onInvocation: (invocation) => void handleInvocation(connection, invocation),
    });
  }

  const stopListener = await startHubListener(dependencies, {
    onMessages: (messages) => registry.deliverMessages(messages),
    onReconnect: () => void resyncConnections(dependencies, [...connections]),
  });
  httpServer.on("upgrade", (request, stream, head) =>
    socketServer.handleUpgrade(request, stream, head, (socket) =>
      serveConnection(new HubConnection(socket), readAccessToken(request)),
    ),
  );
  const deadlineTimer = setInterval(() => {
    const now = dependencies.clock.now();
    for (const connection of connections) connection.checkDeadlines(now);
  }, DEADLINE_CHECK_INTERVAL_MS);

  return () => {
    clearInterval(deadlineTimer);
    socketServer.close();
    for (const connection of connections) connection.closeWithReason("server_stopping");
    return stopListener();
  };
}
