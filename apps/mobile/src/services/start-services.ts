import { monitorConnectivity } from "./connectivity/monitor-connectivity";
import { runWhenOnline } from "./connectivity/online-state";
import type { AppDependencies } from "./dependencies";
import { sendErrorReports } from "./error-reports";
import { persistQueries } from "./offline/persist-queries";
import { restoreAppState } from "./restore-app-state";
import { revokePendingSession } from "./session/sign-out";

/** Restores stored state and starts background work. Resolves to a function that stops it. */
export async function startServices(dependencies: AppDependencies): Promise<() => void> {
  await restoreAppState(dependencies);

  const stopFunctions = [
    monitorConnectivity(),
    persistQueries(),
    runWhenOnline(revokePendingSession),
    runWhenOnline(sendErrorReports),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
