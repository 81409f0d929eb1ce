import type { Clock } from "@traslia/shared/domain/time/clock";
import type { AxiosAdapter } from "axios";
import type { PushGateway } from "./push/push-gateway";
import type { FleetHubConnection } from "./realtime/signalr-connection";

export type AppDependencies = {
  /** Origin of the Traslia server. */
  serverUrl: string;
  clock: Clock;
  /** Defaults to the platform's HTTP transport. */
  httpAdapter?: AxiosAdapter;
  /** Defaults to the SignalR client, which loads after sign-in. */
  createHubConnection?: (url: string, accessToken: string) => FleetHubConnection;
  /** Defaults to local notifications, which load after sign-in. */
  pushGateway?: PushGateway;
};

let currentDependencies: AppDependencies | undefined;

export function setDependencies(dependencies: AppDependencies): void {
  currentDependencies = dependencies;
}

export function getDependencies(): AppDependencies {
  if (!currentDependencies) throw new Error("getDependencies was called before setDependencies");
  return currentDependencies;
}
