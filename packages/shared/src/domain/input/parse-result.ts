import type { FieldErrorCode } from "../error-codes";
import type { ErrorParams } from "../errors";

/** Typed text that has no single reading. A form stores it in place of the value, so that validation reports it. */
export class InvalidInput {
  constructor(
    readonly code: FieldErrorCode,
    readonly params?: ErrorParams,
  ) {}
}

export type ParseResult<Value> = Value | InvalidInput;
