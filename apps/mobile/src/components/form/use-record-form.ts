import type { Endpoint } from "@traslia/shared/contract/core/endpoint";
import { pickChangedFields } from "@traslia/shared/domain/changed-fields";
import { useEffect, useEffectEvent, useRef } from "react";
import type { DefaultValues, FieldValues } from "react-hook-form";
import type { z } from "zod";
import { hasErrorCode } from "@/services/api/api-error";
import { callApi, mutateApi } from "@/services/api/call-api";
import { getQueryKey, queryClient } from "@/services/api/query-client";
import { useApiForm, type ApiForm } from "./use-api-form";

type VersionedRecord = { id: string; version: number };

type Options<Values extends FieldValues, Item extends VersionedRecord> = {
  endpoints: { get: Endpoint & { response: z.ZodType<Item> }; update: Endpoint; create?: Endpoint };
  schema: z.ZodType<object, Values>;
  /** Absent when creating. */
  record: NoInfer<Item> | undefined;
  /** Initial values when creating. */
  defaultValues?: DefaultValues<NoInfer<Values>>;
  onSuccess: (record: Item) => void;
};

/**
 * A form that creates a record, or sends the changed fields of one. If someone else saved first,
 * it shows their changes, keeps the user's own on top, and lets the user save again.
 */
export function useRecordForm<Values extends FieldValues, Item extends VersionedRecord>(
  options: Options<Values, Item>,
): ApiForm<Values> {
  const { endpoints, schema, record, defaultValues, onSuccess } = options;
  const baseRecordRef = useRef(record);
  const hasAttemptedCreateRef = useRef(false);

  function rebaseForm(baseRecord: Item, changes: object = {}): void {
    baseRecordRef.current = baseRecord;
    form.reset(baseRecord as unknown as Values);
    form.reset({ ...baseRecord, ...changes } as unknown as Values, { keepDefaultValues: true });
  }

  async function updateRecord(baseRecord: Item, values: object): Promise<Item> {
    const params = { id: baseRecord.id };
    const changes = pickChangedFields<object>(baseRecord, values);
    try {
      return (await mutateApi<Endpoint>(endpoints.update, {
        params,
        body: { ...changes, version: baseRecord.version },
      })) as Item;
    } catch (error) {
      if (hasErrorCode(error, "VERSION_CONFLICT"))
        rebaseForm((await callApi<Endpoint>(endpoints.get, { params })) as Item, changes);
      throw error;
    }
  }

  async function createRecord(values: object, id: string): Promise<Item> {
    const isRetry = hasAttemptedCreateRef.current;
    hasAttemptedCreateRef.current = true;
    const createdRecord = (await mutateApi<Endpoint>(endpoints.create!, { body: { ...values, id } })) as Item;
    // After a lost response the server returns the first attempt's record, without the edits made since.
    const hasLaterEdits = isRetry && Object.keys(pickChangedFields<object>(createdRecord, values)).length > 0;
    return hasLaterEdits ? updateRecord(createdRecord, values) : createdRecord;
  }

  const form: ApiForm<Values> = useApiForm({
    schema,
    defaultValues: (record as DefaultValues<Values> | undefined) ?? defaultValues,
    onSubmit: (values, requestId) =>
      baseRecordRef.current ? updateRecord(baseRecordRef.current, values) : createRecord(values, requestId),
    onSuccess(savedRecord) {
      const request = endpoints.get.params ? { params: { id: savedRecord.id } } : {};
      queryClient.setQueryData(
        getQueryKey(endpoints.get, "record", request),
        (cached?: Item) => cached && { ...cached, ...savedRecord },
      );
      rebaseForm(savedRecord);
      onSuccess(savedRecord);
    },
  });

  // The editor may open on a cached record. A newer version replaces it as long as the user has changed nothing.
  const adoptNewerRecord = useEffectEvent(() => {
    if (record && !form.isDirty && record.version > (baseRecordRef.current?.version ?? 0)) rebaseForm(record);
  });
  useEffect(() => adoptNewerRecord(), [record]);
  return form;
}
