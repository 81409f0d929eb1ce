import type { Clock } from "@traslia/shared/domain/time/clock";
import type { AxiosAdapter } from "axios";

export type AppDependencies = {
  /** Origin of the Traslia server. */
  serverUrl: string;
  clock: Clock;
  /** Defaults to the platform's HTTP transport. */
  httpAdapter?: AxiosAdapter;
};

let currentDependencies: AppDependencies | undefined;

export function setDependencies(dependencies: AppDependencies): void {
  currentDependencies = dependencies;
}

export function getDependencies(): AppDependencies {
  if (!currentDependencies) throw new Error("getDependencies was called before setDependencies");
  return currentDependencies;
}
