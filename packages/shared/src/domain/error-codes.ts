/** HTTP status of each error code. The app translates the code; see `locales/<language>/errors.ts`. */
export const STATUS_BY_ERROR_CODE = {
  VALIDATION_FAILED: 400,
  INVALID_LINK: 400,
  UNAUTHENTICATED: 401,
  INVALID_CREDENTIALS: 401,
  FORBIDDEN: 403,
  NOT_FOUND: 404,
  UNKNOWN_COMPANY_CODE: 404,
  VERSION_CONFLICT: 409,
  DUPLICATE_VALUE: 409,
  RECORD_IN_USE: 409,
  LAST_ADMIN: 409,
  INVALID_TRANSITION: 409,
  SERVICE_FINISHED: 409,
  RESOURCE_ARCHIVED: 409,
  PAYLOAD_TOO_LARGE: 413,
  RATE_LIMITED: 429,
  INTERNAL_ERROR: 500,
  SERVICE_UNAVAILABLE: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

/** Cause of an error in one input field. The app translates the code; see `locales/<language>/validation.ts`. */
export type FieldErrorCode =
  | "REQUIRED"
  | "INVALID"
  | "TOO_SHORT"
  | "TOO_LONG"
  | "TOO_SMALL"
  | "TOO_BIG"
  | "TOO_MANY_DECIMALS"
  | "INVALID_CHARACTERS"
  | "INVALID_EMAIL"
  | "INVALID_PHONE"
  | "INVALID_TAX_ID"
  | "INVALID_PLATE"
  | "INVALID_COMPANY_CODE"
  | "INVALID_NUMBER"
  | "INVALID_INTEGER"
  | "AMBIGUOUS_NUMBER"
  | "INVALID_DATE"
  | "INVALID_TIME"
  | "NONEXISTENT_TIME"
  | "AMBIGUOUS_TIME"
  | "UNKNOWN_REFERENCE"
  | "DUPLICATE"
  | "END_KM_BELOW_START_KM";
