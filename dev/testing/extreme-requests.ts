import type { Endpoint } from "@traslia/shared/contract/core/endpoint";
import { listExtremeValues } from "./extreme-values";
import { buildIdProbes, findRecordId, type Request, type RowsByTable } from "./id-probes";
import { buildSampleValue, listVariants, toJsonSchema, type JsonSchema } from "./sample-value";

type Mutation = { path: string; fieldValue: unknown; value: unknown };

/** A valid request in which only the field at `path` is replaced, by `fieldValue`. */
type ExtremeRequest = Omit<Mutation, "value"> & { request: Request };

function listMutations(schema: JsonSchema, getId: (fieldName: string) => string, path: string): Mutation[] {
  const fieldName = path.split(".").at(-1)!;
  const variants = listVariants(schema).filter(({ type, format }) => type !== "null" && format !== "binary");
  return variants.flatMap((variant) => {
    const items = variant.items as JsonSchema | undefined;
    const sample = items ? [buildSampleValue(items, getId, fieldName)] : buildSampleValue(variant, getId, fieldName);
    return [
      ...listExtremeValues(variant, fieldName, sample).map((value) => ({ path, fieldValue: value, value })),
      ...(items ? listMutations(items, getId, path) : []).map((mutation) => ({ ...mutation, value: [mutation.value] })),
      ...Object.entries(variant.properties ?? {}).flatMap(([name, property]) =>
        listMutations(property as JsonSchema, getId, `${path}.${name}`).map((mutation) => ({
          ...mutation,
          value: { ...(sample as object), [name]: mutation.value },
        })),
      ),
    ];
  });
}

/** Derives from the contract one request per field, at any depth, and extreme value. `baseBody` adds optional fields. */
export function listExtremeRequests(endpoint: Endpoint, rows: RowsByTable, baseBody?: object): ExtremeRequest[] {
  const { ownRequest } = buildIdProbes(endpoint, rows, rows);
  const getId = (fieldName: string): string =>
    fieldName === "id" ? crypto.randomUUID() : findRecordId(rows, fieldName);

  return (["params", "query", "body"] as const).flatMap((part) => {
    const schema = endpoint[part];
    const mutations = schema ? listMutations(toJsonSchema(schema), getId, part) : [];
    return mutations
      .filter(({ path }) => path !== part)
      .map(({ value, ...mutation }) => ({
        ...mutation,
        request: { ...ownRequest, [part]: { ...(part === "body" && baseBody), ...(value as object) } },
      }));
  });
}
