import type { Endpoint } from "@traslia/shared/contract/core/endpoint";
import type { TransferRequest } from "@traslia/shared/contract/transfer-requests";
import { useRef } from "react";
import type { DefaultValues, FieldValues } from "react-hook-form";
import type { z } from "zod";
import { useApiForm, type ApiForm } from "@/components/form";
import { mutateApi } from "@/services/api/call-api";
import { showToast } from "@/store/feedback-store";

export type RequestDialogProps = { request: TransferRequest; onDismiss: () => void };

type Options<Values> = {
  endpoint: Endpoint & { body: z.ZodType<object, Values> };
  defaultValues?: DefaultValues<NoInfer<Values>>;
  successMessage: string;
};

/** The first submission carries the version at which the dialog opened, so that a concurrent change causes a conflict. */
export function useRequestActionForm<Values extends FieldValues>(
  { request, onDismiss }: RequestDialogProps,
  { endpoint, defaultValues, successMessage }: Options<Values>,
): ApiForm<Values> {
  const initialVersionRef = useRef<number | null>(request.version);
  return useApiForm<Values, object, unknown>({
    schema: endpoint.body,
    defaultValues,
    onSubmit(values, id) {
      const version = initialVersionRef.current ?? request.version;
      initialVersionRef.current = null;
      return mutateApi<Endpoint>(endpoint, { params: { id: request.id }, body: { ...values, id, version } });
    },
    onSuccess() {
      showToast(successMessage);
      onDismiss();
    },
  });
}
