import type { Endpoint } from "@traslia/shared/contract/core/endpoint";
import type { ComponentType, ReactNode } from "react";
import type { z } from "zod";
import { useApiQuery } from "@/services/api/queries";
import { ScreenQueryBoundary } from "../feedback";

/** The `id` in the URL of an editor that creates a record. */
export const NEW_RECORD_ID = "new";

/** An editor screen that loads the record named by its `id` parameter. `record` is undefined for `NEW_RECORD_ID`. */
export function createRecordScreen<Item, Props extends { record: Item | undefined }>(
  endpoint: Endpoint & { response: z.ZodType<Item> },
  Editor: ComponentType<Props>,
): ComponentType<Omit<Props, "record"> & { id: string }> {
  return function RecordScreen({ id, ...params }): ReactNode {
    const isNew = id === NEW_RECORD_ID;
    const query = useApiQuery<Endpoint>(endpoint, { params: { id } }, { enabled: !isNew });

    const renderEditor = (record?: unknown): ReactNode => (
      <Editor key={id} {...({ ...params, record } as unknown as Props)} />
    );

    return isNew ? renderEditor() : <ScreenQueryBoundary query={query}>{renderEditor}</ScreenQueryBoundary>;
  };
}
