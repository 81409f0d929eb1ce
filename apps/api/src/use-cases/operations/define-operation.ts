import type { Endpoint, EndpointInput } from "@traslia/shared/contract/core/endpoint";
import type { OperationError } from "@traslia/shared/contract/operations";
import type { DomainError } from "@traslia/shared/domain/errors";
import type { Permission } from "@traslia/shared/domain/permissions";
import type { z } from "zod";
import type { UserContext, UserSession } from "../../db/tenant-context";

type LongRunningEndpoint = Endpoint & { permission: Permission; isLongRunning: true };

/** The user who started the operation. After a cancellation, `runInTransaction` rolls back and throws. */
export type OperationSession = UserSession & {
  signal: AbortSignal;
  /** Takes a fraction from 0 to 1. Costs no query. */
  reportProgress: (progress: number) => void;
};

type OperationSteps<Input, Result> = {
  /** Runs in the request's transaction and throws to refuse it, such as `NOT_FOUND` for an unknown id. */
  checkRequest?: (context: UserContext, input: Input) => Promise<unknown>;
  /** Runs at most once, in a job, with `input` read back from JSON. */
  run: (session: OperationSession, input: Input) => Promise<Result>;
};

export type OperationDefinition = OperationSteps<unknown, unknown> & { name: string; endpoint: LongRunningEndpoint };

/** Listing the result in `all-operations.ts` binds its route. */
export function defineOperation<E extends LongRunningEndpoint>(
  endpoint: E,
  steps: OperationSteps<EndpointInput<E>, z.input<E["response"]>>,
): OperationDefinition {
  return { name: `${endpoint.method} ${endpoint.path}`, endpoint, ...(steps as OperationSteps<unknown, unknown>) };
}

export function toOperationError({ code, message, details }: DomainError): OperationError {
  return { code, message, details };
}
