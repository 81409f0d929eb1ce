import { systemClock } from "@traslia/shared/domain/time/clock";
import type { AppDependencies } from "@/services/dependencies";
import { getDefaultServerUrl } from "@/services/server-url";

/** The production implementations. Other entry points spread their own over the result. */
export function createAppDependencies(serverUrl = getDefaultServerUrl()): AppDependencies {
  return { serverUrl, clock: systemClock };
}
