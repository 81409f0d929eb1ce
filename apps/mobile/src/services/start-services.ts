import { usePreferencesStore } from "@/store/preferences-store";
import { useSessionStore } from "@/store/session-store";
import { monitorConnectivity } from "./connectivity/monitor-connectivity";
import { runWhenOnline } from "./connectivity/online-state";
import { setDependencies, type AppDependencies } from "./dependencies";
import { sendErrorReports, useErrorReportStore } from "./error-reports";
import { initializeTranslations } from "./i18n/translations";
import { persistQueries } from "./offline/persist-queries";
import { revokePendingSession } from "./session/sign-out";

/** Restores stored state and starts background work. Resolves to a function that stops it. */
export async function startServices(dependencies: AppDependencies): Promise<() => void> {
  setDependencies(dependencies);
  await Promise.all(
    [useSessionStore, usePreferencesStore, useErrorReportStore].map(async (store) => store.persist.rehydrate()),
  );
  await initializeTranslations();

  const stopFunctions = [
    monitorConnectivity(),
    persistQueries(),
    runWhenOnline(revokePendingSession),
    runWhenOnline(sendErrorReports),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
