import type { FieldError } from "@traslia/shared/domain/errors";
import { t } from "i18next";
import { isCodedError } from "../api/api-error";

export function describeFieldError({ code, params }: Pick<FieldError, "code" | "params">): string {
  return t(`validation.${code}`, { replace: params });
}

export function describeError(error: unknown): string {
  const fallbackMessage = t("errors.INTERNAL_ERROR");
  return isCodedError(error)
    ? t(`errors.${error.code}`, fallbackMessage, { replace: error.details.params })
    : fallbackMessage;
}

/** For a failure that appears outside a form, where no field shows its own error. */
export function describeFirstCause(error: unknown): string {
  const fieldError = isCodedError(error) ? error.details.fields?.[0] : undefined;
  return fieldError ? describeFieldError(fieldError) : describeError(error);
}
