import type { SessionUser } from "@traslia/shared/contract/auth";
import { getResponseSchema, type Endpoint } from "@traslia/shared/contract/core/endpoint";
import { driverDayEndpoints } from "@traslia/shared/contract/driver-day";
import { serviceEndpoints } from "@traslia/shared/contract/service-endpoints";
import { assertCurrentVersion } from "@traslia/shared/domain/errors";
import { resolveDriverAction } from "@traslia/shared/domain/services/driver-action";
import { resolveOfficeEdit } from "@traslia/shared/domain/services/office-edit";
import { buildSampleValue, toJsonSchema, type JsonSchema } from "../testing/sample-value";
import { createFakeId } from "./fake-sessions";
import type { FakeStore, Fields } from "./fake-store";

export type FakeInput = { params?: { id?: string }; query?: Fields; body?: Fields };

/** Writes whose changes come from a shared rule. Every other write stores its body. */
const RULE_BY_ENDPOINT = new Map<Endpoint, (record: never, body: never) => Fields>([
  [serviceEndpoints.update, resolveOfficeEdit],
  [serviceEndpoints.performAction, resolveDriverAction],
]);

/** For fields whose sample value would block an action. */
const FIELD_DEFAULTS = { isVtcRequired: false };

/** Fills the fields that a test did not set with the smallest values that `schema` allows. */
function completeRecord(schema: JsonSchema, record: Fields): Fields {
  return { ...(buildSampleValue(schema, () => createFakeId(0)) as Fields), ...FIELD_DEFAULTS, ...record };
}

/** Serves any endpoint from its method, path and response schema. */
export function handleRecordRequest(
  store: FakeStore,
  endpoint: Endpoint,
  { params, query, body = {} }: FakeInput,
  user: SessionUser,
): unknown {
  if (endpoint === driverDayEndpoints.getSchedule) {
    const { items } = handleRecordRequest(store, serviceEndpoints.list, {}, user) as Fields;
    return { from: new Date(0).toISOString(), services: items, reviews: [] };
  }
  const [, collection = "", , nestedCollection] = endpoint.path.split("/");
  const schema = toJsonSchema(getResponseSchema(endpoint, user.role));

  if (schema.properties?.nextCursor) {
    const itemSchema = (schema.properties.items as JsonSchema).items as JsonSchema;
    const records = store.listRecords(nestedCollection ?? collection, query, user);
    return { items: records.map((record) => completeRecord(itemSchema, record)), nextCursor: null };
  }
  if (endpoint.method === "POST" && !params) return completeRecord(schema, store.saveRecord(collection, body));

  const storedRecord = store.getRecord(collection, params?.id, user);
  const record = completeRecord(schema, storedRecord);
  if (endpoint.method === "DELETE") store.deleteRecord(collection, storedRecord.id);
  if (endpoint.method === "DELETE" || endpoint.method === "GET") return record;

  const { id: _requestId, version, ...fields } = body;
  assertCurrentVersion(storedRecord, version as number | undefined);
  const changes = RULE_BY_ENDPOINT.get(endpoint)?.(record as never, fields as never) ?? fields;
  return store.saveRecord(collection, { ...record, ...changes, version: storedRecord.version + 1 });
}
