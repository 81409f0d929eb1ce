import type { Page } from "@traslia/shared/contract/core/page";

/** The JSON text of a `Value`, which the router sends without parsing or validating it. */
export class SerializedJson<Value> {
  declare readonly valueType: Value;

  constructor(readonly text: string) {}
}

/** Each item must be JSON text with exactly the fields of the response schema, as `selectRowJson` selects it. */
export function serializePage<Item>({ items, nextCursor }: Page<string>): SerializedJson<Page<Item>> {
  return new SerializedJson(`{"items":[${items.join()}],"nextCursor":${JSON.stringify(nextCursor)}}`);
}
