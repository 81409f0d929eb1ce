import { HttpTransportType, HubConnectionBuilder, LogLevel, type HubConnection } from "@microsoft/signalr";
import type { Ping, PingReceipt } from "@traslia/shared/contract/locations";

export type FleetHubConnection = Pick<HubConnection, "start" | "stop" | "on" | "onclose"> & {
  invoke: (methodName: string, ping: Ping) => Promise<PingReceipt>;
};

export function createSignalrConnection(url: string, accessToken: string): FleetHubConnection {
  const options = {
    skipNegotiation: true,
    transport: HttpTransportType.WebSockets,
    accessTokenFactory: () => accessToken,
  };
  // The client's log would print the URL, which holds the token in a browser.
  return new HubConnectionBuilder().withUrl(url, options).configureLogging(LogLevel.None).build();
}
