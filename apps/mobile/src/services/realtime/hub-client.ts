import { focusManager, onlineManager } from "@tanstack/react-query";
import { HUB_EVENT_NAMES, HUB_PATH } from "@traslia/shared/contract/hub";
import { create } from "zustand";
import { getDependencies } from "../dependencies";
import { getAccessToken } from "../session/access-token";
import { emitHubEvent } from "./hub-events";
import { createSignalrConnection, type FleetHubConnection } from "./signalr-connection";

const CONNECT_TIMEOUT_MS = 15_000;
const BASE_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 30_000;
const TOKEN_ERROR_PATTERN = /unauthorized|token_expired/;

type HubState = {
  /** Null while disconnected. */
  connection: FleetHubConnection | null;
  /** Closures and failed attempts since the last successful connection. */
  failureCount: number;
};

export const useHubStore = create<HubState>(() => ({ connection: null, failureCount: 0 }));

/** One connection attempt. `onFailure` is not called after the returned function has closed it. */
function openConnection(rejectedToken: string | undefined, onFailure: (rejectedToken?: string) => void): () => void {
  const { serverUrl, createHubConnection = createSignalrConnection } = getDependencies();
  let connection: FleetHubConnection | undefined;
  let accessToken: string | undefined;
  let isClosed = false;

  function reportFailure(error?: unknown): void {
    if (!isClosed) onFailure(TOKEN_ERROR_PATTERN.test(String(error)) ? accessToken : rejectedToken);
  }
  // SignalR sets no timeout on the WebSocket upgrade.
  const connectTimer = setTimeout(reportFailure, CONNECT_TIMEOUT_MS);

  async function startConnection(): Promise<void> {
    accessToken = await getAccessToken(rejectedToken);
    if (isClosed) return;
    connection = createHubConnection(serverUrl + HUB_PATH, accessToken);
    for (const name of HUB_EVENT_NAMES) connection.on(name, (argument) => emitHubEvent(name, argument));
    connection.onclose(reportFailure);
    await connection.start();
    if (isClosed) return;
    clearTimeout(connectTimer);
    useHubStore.setState({ connection, failureCount: 0 });
    emitHubEvent("resyncRequired", null);
  }
  startConnection().catch(reportFailure);

  return () => {
    isClosed = true;
    clearTimeout(connectTimer);
    useHubStore.setState({ connection: null });
    connection?.stop().catch(() => undefined);
  };
}

/**
 * Keeps the hub connected until the returned function is called. SignalR's own reconnection is not used,
 * because it covers neither the first attempt nor an upgrade that hangs.
 */
export function startHubClient(): () => void {
  let closeConnection: (() => void) | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function disconnectHub(): void {
    clearTimeout(retryTimer);
    closeConnection?.();
    closeConnection = undefined;
  }

  function connectHub(rejectedToken?: string): void {
    disconnectHub();
    if (onlineManager.isOnline()) closeConnection = openConnection(rejectedToken, scheduleRetry);
  }

  function scheduleRetry(rejectedToken?: string): void {
    disconnectHub();
    const { failureCount } = useHubStore.getState();
    useHubStore.setState({ failureCount: failureCount + 1 });
    const maxDelayMs = Math.min(MAX_RETRY_DELAY_MS, BASE_RETRY_DELAY_MS * 2 ** failureCount);
    retryTimer = setTimeout(() => connectHub(rejectedToken), (maxDelayMs * (1 + Math.random())) / 2);
  }

  const stopFunctions = [
    onlineManager.subscribe(() => connectHub()),
    focusManager.subscribe((isFocused) => isFocused && !closeConnection && connectHub()),
    disconnectHub,
  ];
  useHubStore.setState({ failureCount: 0 });
  connectHub();
  return () => stopFunctions.forEach((stop) => stop());
}
