import { HttpTransportType, HubConnectionBuilder, LogLevel, type HubConnection } from "@microsoft/signalr";
import type { SessionUser } from "@traslia/shared/contract/auth";
import { HUB_EVENT_NAMES, HUB_PATH, type HubEvents } from "@traslia/shared/contract/hub";
import type { LocalServer } from "../server/start-local-server";

export type TestHubClient = {
  connection: HubConnection;
  /** The arguments received so far, by event name. */
  events: { [Name in keyof HubEvents]: HubEvents[Name][] };
  /** Resolves to the close error's message, if there is one. */
  closeReason: Promise<string | undefined>;
};

/** Connects the official SignalR client, without automatic reconnection. Stopping the server closes it. */
export async function connectTestHub(
  serverUrl: string,
  { getAccessToken }: { getAccessToken: () => string },
  { skipNegotiation = true } = {},
): Promise<TestHubClient> {
  const connection = new HubConnectionBuilder()
    .withUrl(serverUrl + HUB_PATH, {
      skipNegotiation,
      transport: HttpTransportType.WebSockets,
      accessTokenFactory: getAccessToken,
    })
    .configureLogging(LogLevel.None)
    .build();
  const events = Object.fromEntries(HUB_EVENT_NAMES.map((name) => [name, [] as unknown[]]));
  for (const [name, received] of Object.entries(events))
    connection.on(name, (argument) => void received.push(argument));
  const closeReason = new Promise<string | undefined>((resolve) =>
    connection.onclose((error) => resolve(error?.message)),
  );
  await connection.start();
  return { connection, events: events as TestHubClient["events"], closeReason };
}

/** Events arrive in order, so a sentinel event proves that every earlier one has arrived. Clears and returns the changes. */
export async function drainEntityChanges(
  { dependencies }: LocalServer,
  { connection, events, user }: TestHubClient & { user: SessionUser },
): Promise<HubEvents["entityChanged"][]> {
  const sentinel = new Promise((resolve) => connection.on("resyncRequired", resolve));
  const event = { target: "resyncRequired", argument: null } as const;
  dependencies.hubPublisher.publish([{ companyId: user.companyId, group: `user:${user.id}`, event }]);
  await sentinel;
  events.resyncRequired.pop();
  return events.entityChanged.splice(0);
}
