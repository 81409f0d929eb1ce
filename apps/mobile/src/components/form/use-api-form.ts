import { toNestErrors } from "@hookform/resolvers";
import { validateInput } from "@traslia/shared/contract/core/field-errors";
import { DomainError } from "@traslia/shared/domain/errors";
import { randomUUID } from "expo-crypto";
import { useRef, useState } from "react";
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type Resolver,
  type UseFormReturn,
} from "react-hook-form";
import type { z } from "zod";
import { isCodedError } from "@/services/api/api-error";
import { describeFieldError } from "@/services/i18n/describe-error";

export type FormSubmission = {
  submit: () => void;
  /** The error of the last submission, or null. */
  failure: unknown;
  isSubmitting: boolean;
  isDirty: boolean;
  /** Whether the last submission succeeded. A function, because `onSuccess` may navigate before the next render. */
  isSaved: () => boolean;
};

export type ApiForm<Values extends FieldValues> = UseFormReturn<Values> & FormSubmission;

type Options<Values extends FieldValues, Output, Result> = {
  /** The endpoint's body schema: the form validates exactly as the server does. */
  schema: z.ZodType<Output, Values>;
  defaultValues?: DefaultValues<NoInfer<Values>>;
  /** `requestId` stays the same until a submission succeeds, so that a retry cannot take effect twice. */
  onSubmit: (values: Output, requestId: string) => Promise<Result>;
  onSuccess?: (result: Result) => void;
};

function createResolver<Values extends FieldValues>(schema: z.ZodType<unknown, Values>): Resolver<Values> {
  return (values, _context, options) => {
    const { errors } = validateInput(schema, values);
    if (!errors) return { values, errors: {} };
    // Reversed, so that the first error of each field wins.
    const entries = errors
      .reverse()
      .map((error) => [error.field || "root", { type: error.code, message: describeFieldError(error) }]);
    return { values: {}, errors: toNestErrors(Object.fromEntries(entries), options) };
  };
}

export function useApiForm<Values extends FieldValues, Output, Result>({
  schema,
  defaultValues,
  onSubmit,
  onSuccess,
}: Options<Values, Output, Result>): ApiForm<Values> {
  const form = useForm<Values>({ defaultValues, resolver: createResolver(schema) });
  const [failure, setFailure] = useState<unknown>(null);
  const [requestId, setRequestId] = useState(randomUUID);
  const phaseRef = useRef<"editing" | "submitting" | "saved">("editing");

  async function submitValues(values: Values): Promise<void> {
    try {
      const result = await onSubmit(schema.parse(values), requestId);
      phaseRef.current = "saved";
      setRequestId(randomUUID());
      onSuccess?.(result);
    } catch (error) {
      phaseRef.current = "editing";
      setFailure(error);
      for (const fieldError of (isCodedError(error) && error.details.fields) || []) {
        form.setError(
          fieldError.field as Path<Values>,
          { message: describeFieldError(fieldError) },
          { shouldFocus: true },
        );
      }
    }
  }

  function rejectValues(): void {
    phaseRef.current = "editing";
    setFailure(new DomainError("VALIDATION_FAILED", "Form values do not match the schema"));
  }

  function submit(): void {
    if (phaseRef.current === "submitting") return;
    phaseRef.current = "submitting";
    setFailure(null);
    void form.handleSubmit(submitValues, rejectValues)();
  }

  const { isSubmitting, dirtyFields } = form.formState;
  const isDirty = Object.keys(dirtyFields).length > 0;
  return { ...form, submit, failure, isSubmitting, isDirty, isSaved: () => phaseRef.current === "saved" };
}
