import { usePreferencesStore } from "@/store/preferences-store";
import { useSessionStore } from "@/store/session-store";
import { setDependencies, type AppDependencies } from "./dependencies";
import { useErrorReportStore } from "./error-reports";
import { initializeTranslations } from "./i18n/translations";

/** What both the app and a background task need first. A store that is already loaded keeps its state. */
export async function restoreAppState(dependencies: AppDependencies): Promise<void> {
  setDependencies(dependencies);
  const stores = [useSessionStore, usePreferencesStore, useErrorReportStore];
  await Promise.all(stores.map(async ({ persist }) => persist.hasHydrated() || persist.rehydrate()));
  await initializeTranslations();
}
