import { z } from "zod";
import { useApiForm, type FormSubmission } from "./use-api-form";

const emptySchema = z.object({});

/** A form without fields. It provides a request id that is stable across retries, and an inline failure. */
export function useSubmission<Result>(
  onSubmit: (requestId: string) => Promise<Result>,
  onSuccess: (result: Result) => void,
): FormSubmission {
  return useApiForm({ schema: emptySchema, onSubmit: (_, requestId) => onSubmit(requestId), onSuccess });
}
