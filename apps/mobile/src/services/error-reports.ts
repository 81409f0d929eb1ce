import { errorLogEndpoints, MAX_ERROR_TEXT_LENGTH, type NewErrorLog } from "@traslia/shared/contract/error-logs";
import { randomUUID } from "expo-crypto";
import { create } from "zustand";
import { persist } from "zustand/middleware";
import { createPersistOptions } from "@/store/persist-options";
import { ApiError } from "./api/api-error";
import { callApi } from "./api/call-api";
import { getDependencies } from "./dependencies";
import { getSessionUserId } from "./session/session-state";

const MAX_PENDING_REPORT_COUNT = 30;

/** A report from before sign-in has no `userId` and is sent by the next user. */
type PendingReport = { userId?: string; entry: NewErrorLog };

export const useErrorReportStore = create(
  persist(() => ({ reports: [] as PendingReport[] }), createPersistOptions("error-reports")),
);

const referenceIdsByError = new WeakMap<object, string>();

function toStorableText(text: string): string {
  return text.slice(0, MAX_ERROR_TEXT_LENGTH).replace(/[\0\ud800-\udfff]/g, "?");
}

export async function sendErrorReports(): Promise<void> {
  const currentUserId = getSessionUserId();
  for (const report of useErrorReportStore.getState().reports) {
    if (!currentUserId || (report.userId ?? currentUserId) !== currentUserId) continue;
    await callApi(errorLogEndpoints.create, { body: report.entry });
    useErrorReportStore.setState(({ reports }) => ({ reports: reports.filter((other) => other !== report) }));
  }
}

/** The same for every display of `error`. A server failure keeps the id under which the server logged it. */
export function getReferenceId(error: unknown): string {
  const errorObject = Object(error) as object;
  const referenceId =
    referenceIdsByError.get(errorObject) ?? (error instanceof ApiError ? error.referenceId : undefined) ?? randomUUID();
  referenceIdsByError.set(errorObject, referenceId);
  return referenceId;
}

/** Stores the ErrorLog entry on the device and sends it as soon as the server is reachable. */
export function reportError(error: unknown, id: string, screen: string): void {
  const entry = {
    id,
    screen,
    message: toStorableText(String(error)) || "Empty error",
    stack: error instanceof Error && error.stack ? toStorableText(error.stack) : null,
    at: getDependencies().clock.now().toISOString(),
  };
  useErrorReportStore.setState(({ reports }) => ({
    reports: [...reports.filter((report) => report.entry.id !== id), { userId: getSessionUserId(), entry }].slice(
      -MAX_PENDING_REPORT_COUNT,
    ),
  }));
  sendErrorReports().catch(() => undefined);
}
