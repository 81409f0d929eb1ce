import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import { addMilliseconds, MINUTE_MS } from "@traslia/shared/domain/time/clock";
import { applyVtcResponse, setVtcFailure } from "@traslia/shared/domain/vtc/apply-vtc-response";
import { decideVtcRequest, type VtcRequester } from "@traslia/shared/domain/vtc/decide-vtc-request";
import { buildVtcData } from "@traslia/shared/domain/vtc/vtc-data";
import {
  clearVtcFailure,
  INITIAL_VTC_STATE,
  type VtcResponse,
  type VtcState,
} from "@traslia/shared/domain/vtc/vtc-state";
import type { ServiceRow } from "../../db/schema/services";
import type { TenantContext } from "../../db/tenant-context";
import { lockService } from "../../repositories/services";
import { insertVtcAttempt, updateVtcAttempt } from "../../repositories/vtc-attempts";
import { describeAttempt } from "./describe-attempt";
import { loadRegisterSender } from "./load-register-sender";
import { saveVtcStates } from "./save-vtc-states";

/** Several times the gateway's timeout, so only a call whose process has ended expires. */
const CALL_EXPIRY_MS = MINUTE_MS;
const EXPIRED_CALL_RESPONSE: VtcResponse = { type: "no_reply", message: "The call expired without a result" };

export type CallResult = { call: NonNullable<VtcState["call"]>; response: VtcResponse };

/** To be run after the transaction has committed. */
type CallExecutor = () => Promise<CallResult>;

async function beginCall(
  context: TenantContext,
  service: ServiceRow,
  state: VtcState,
  requester: VtcRequester | null,
): Promise<{ state: VtcState; executeCall?: CallExecutor }> {
  const { request, failure } = decideVtcRequest(service, state, requester, context);
  if (!request) return { state: failure ? setVtcFailure(state, failure, context.now) : state };
  const { sendRequest, setupFailure } = await loadRegisterSender(context);
  if (!sendRequest) return { state: setVtcFailure(state, setupFailure, context.now) };

  const call = { attemptId: randomUUID(), request, expiresAt: addMilliseconds(context.now, CALL_EXPIRY_MS) };
  const attempt = { id: call.attemptId, serviceId: service.id, userId: requester?.userId };
  await insertVtcAttempt(context, { ...attempt, ...describeAttempt(request) });
  const isResend = request.operation === "register" && state.hasUnknownOutcome;
  return {
    state: {
      ...state,
      call,
      ...(requester && { isRequested: true }),
      ...(isResend && { hasUnknownOutcome: false, mayHaveDuplicate: true }),
    },
    executeCall: async () => ({ call, response: await sendRequest(request) }),
  };
}

/** A failure for data that was edited during the call says nothing about the new data. */
function endCall(service: ServiceRow, { call: { request }, response }: CallResult, now: string): VtcState {
  const state = applyVtcResponse(service.vtcState!, response, now);
  return "data" in request && !isDeepStrictEqual(request.data, buildVtcData(service)) ? clearVtcFailure(state) : state;
}

/** Records `result`, then begins the next call unless one has just failed or another is in flight. */
export async function advanceCommunication(
  context: TenantContext,
  serviceId: string,
  requester: VtcRequester | null,
  result?: CallResult,
): Promise<{ service: ServiceRow; executeCall?: CallExecutor }> {
  const service = await lockService(context, serviceId);
  const storedState = service.vtcState ?? INITIAL_VTC_STATE;
  const { call } = storedState;
  const ended = result ?? (call && call.expiresAt <= context.now ? { call, response: EXPIRED_CALL_RESPONSE } : null);
  if (ended) await updateVtcAttempt(context, ended.call.attemptId, describeAttempt(ended.call.request, ended.response));
  if (call?.attemptId !== ended?.call.attemptId) return { service };

  const currentState = ended ? endCall(service, ended, context.now) : storedState;
  const { state, executeCall } =
    ended && currentState.failure
      ? { state: currentState }
      : await beginCall(context, service, currentState, requester);
  const [savedService] = await saveVtcStates(context, [{ service, state }]);
  return { service: savedService!, executeCall };
}
