import { ApiError } from "../api/api-error";
import { getReferenceId, reportError } from "../error-reports";

let hasReportedFailure = false;

/** Logs the first failure since the app started; a full device would otherwise fill the error log. */
export function reportStorageFailure(cause: unknown): void {
  if (hasReportedFailure) return;
  hasReportedFailure = true;
  reportError(cause, getReferenceId(cause), "DeviceStorage");
}

export function throwStorageFailure(cause: unknown): never {
  reportStorageFailure(cause);
  throw new ApiError("STORAGE_FAILED", `Device storage failed: ${String(cause)}`);
}
