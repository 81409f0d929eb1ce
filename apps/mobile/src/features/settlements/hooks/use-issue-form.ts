import { z } from "zod";
import { useApiForm, type FormSubmission } from "@/components/form";

const emptySchema = z.object({});

/** A form without fields, for its request id that survives retries and its inline failure. */
export function useIssueForm<Result>(
  issueSettlements: (requestId: string) => Promise<Result>,
  onSuccess: (result: Result) => void,
): FormSubmission {
  return useApiForm({ schema: emptySchema, onSubmit: (_, requestId) => issueSettlements(requestId), onSuccess });
}
