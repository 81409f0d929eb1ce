import { Client } from "pg";
import type { Dependencies } from "../dependencies";
import type { HubMessage } from "./hub-message";
import { HUB_CHANNEL } from "./hub-publisher";

const RECONNECT_DELAY_MS = 500;
const HEARTBEAT_INTERVAL_MS = 15_000;
const RESPONSE_TIMEOUT_MS = 10_000;

type ListenerCallbacks = {
  onMessages: (messages: HubMessage[]) => void;
  /** Notifications sent while the connection was down are lost. */
  onReconnect: () => void;
};

/** Keeps one LISTEN connection open. Resolves to a function that closes it. */
export async function startHubListener(
  { config, logger }: Dependencies,
  { onMessages, onReconnect }: ListenerCallbacks,
): Promise<() => Promise<void>> {
  let currentClient: Client;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isStopped = false;

  function handlePayload(payload = "[]"): void {
    try {
      onMessages(JSON.parse(payload) as HubMessage[]);
    } catch (err) {
      logger.error({ err }, "Delivery of a hub notification failed");
    }
  }

  async function connectClient(onListening?: () => void): Promise<void> {
    const client = (currentClient = new Client({
      connectionString: config.databaseUrl,
      application_name: HUB_CHANNEL,
      connectionTimeoutMillis: RESPONSE_TIMEOUT_MS,
      query_timeout: RESPONSE_TIMEOUT_MS,
    }));
    const sendListen = (): Promise<unknown> => client.query(`LISTEN ${HUB_CHANNEL}`);
    const handleFailure = (err: unknown): void => {
      logger.warn({ err }, "LISTEN connection failed");
      void client.end();
    };
    // LISTEN is idempotent, so repeating it detects a half-open connection.
    const heartbeatTimer = setInterval(() => void sendListen().catch(handleFailure), HEARTBEAT_INTERVAL_MS);

    client.on("notification", ({ payload }) => handlePayload(payload));
    client.on("error", handleFailure);
    client.once("end", () => {
      clearInterval(heartbeatTimer);
      if (!isStopped) reconnectTimer = setTimeout(() => void connectClient(onReconnect), RECONNECT_DELAY_MS);
    });
    await client.connect().then(sendListen).then(onListening, handleFailure);
  }

  await connectClient();
  return () => {
    isStopped = true;
    clearTimeout(reconnectTimer);
    return currentClient.end();
  };
}
