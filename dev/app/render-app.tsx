import AsyncStorage from "@react-native-async-storage/async-storage";
import { configure, render } from "@testing-library/react-native";
import type { Role } from "@traslia/shared/domain/permissions";
import { App } from "@/app";
import { createAppDependencies } from "@/create-app-dependencies";
import { queryClient } from "@/services/api/query-client";
import type { AppDependencies } from "@/services/dependencies";
import { clearSession, storeSession } from "@/services/session/session-state";
import { FakeHubConnection } from "../fake-api/fake-hub-connection";
import { FAKE_SESSIONS } from "../fake-api/fake-sessions";

configure({ asyncUtilTimeout: 30_000 });

/** Saturday 7 August 2027, 10:00 in Madrid. */
const FIXED_INSTANT = "2027-08-07T08:00:00Z";

/** Renders the whole app for a component test, signed in as `role` if given. Pass the fake API's `httpAdapter`. */
export async function renderApp(overrides: Partial<AppDependencies>, role?: Role): Promise<void> {
  clearSession();
  await AsyncStorage.clear();
  // Garbage collection timers would keep the test process alive.
  queryClient.setQueryDefaults([], { gcTime: Infinity });
  if (role) await storeSession(FAKE_SESSIONS[role]);

  const createHubConnection = (): FakeHubConnection => new FakeHubConnection();
  const clock = { now: () => new Date(FIXED_INSTANT) };
  render(
    <App dependencies={{ ...createAppDependencies("http://localhost"), clock, createHubConnection, ...overrides }} />,
  );
}
