import type { VtcData } from "../../contract/vtc-data";
import type { VtcFailure, VtcOperation } from "./vtc-failures";

/** Values sent in place of those of a trip whose planned start had passed. */
export type VtcDelay = Pick<VtcData, "start" | "endDate">;

/** The register's entry for a service, as last known. */
export type VtcRegistration = {
  reference: string;
  data: VtcData;
  delay: VtcDelay | null;
  /** Entered by the office and not confirmed by a query. No call uses it, since a typo could address another trip. */
  isManual: boolean;
  isStarted: boolean;
  isModifiable: boolean;
  /** A modification or cancellation went unanswered, so `data` may be outdated. */
  isUncertain: boolean;
  /** An operation refused with a result code that has several causes. */
  refusedOperation: VtcOperation | null;
};

export type VtcRequest =
  | { operation: "register"; data: VtcData; delay: VtcDelay | null }
  | { operation: "modify"; reference: string; data: VtcData; isPlateChanged: boolean }
  | { operation: "start" | "cancel" | "query"; reference: string };

/** The answer to a query. */
export type VtcRecord = Pick<
  VtcData,
  "plate" | "start" | "endDate" | "pickupMunicipalityCode" | `dropoff${"" | "MunicipalityCode"}`
> &
  Pick<VtcData, "farthestAddress" | "farthestMunicipalityCode"> & { isStarted: boolean; isCancelled: boolean };

/** `unreachable`: nothing was sent. `fault`: the request was not processed. `no_reply`: it may have been. */
export type VtcResponse =
  | { type: "accepted"; reference: string }
  | { type: "found"; record: VtcRecord }
  | { type: "refused"; resultCode: string; errorId: string | null }
  | { type: "unreachable" | "fault" | "no_reply"; message: string };

export type VtcState = {
  registration: VtcRegistration | null;
  /** The call in flight. It excludes other calls for the service until it ends or expires. */
  call: { attemptId: string; request: VtcRequest; expiresAt: string } | null;
  failure: VtcFailure | null;
  retryCount: number;
  /** The end of the undo period or of the retry delay. A `failure` without it is not retried automatically. */
  notBefore: string | null;
  /** A user asked for the communication, so it is kept up to date even without the automatic setting. */
  isRequested: boolean;
  /** A registration went unanswered. Only a user may send another. */
  hasUnknownOutcome: boolean;
  mayHaveDuplicate: boolean;
};

export const INITIAL_VTC_STATE: VtcState = {
  registration: null,
  call: null,
  failure: null,
  retryCount: 0,
  notBefore: null,
  isRequested: false,
  hasUnknownOutcome: false,
  mayHaveDuplicate: false,
};

export function clearVtcFailure(state: VtcState): VtcState {
  return { ...state, failure: state.hasUnknownOutcome ? "unknown_outcome" : null, retryCount: 0, notBefore: null };
}

export function setVtcRegistration(
  state: VtcState,
  fields: Pick<VtcRegistration, "reference" | "data"> & Partial<VtcRegistration>,
): VtcState {
  const flags = { isManual: false, isStarted: false, isModifiable: true, isUncertain: false };
  const registration = { ...flags, delay: null, refusedOperation: null, ...fields };
  return clearVtcFailure({ ...state, registration, isRequested: true, hasUnknownOutcome: false });
}
