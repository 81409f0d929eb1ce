import { z } from "zod";

export type JsonSchema = z.core.JSONSchema.JSONSchema;

const SAMPLE_BY_FORMAT: Record<string, string> = { date: "2027-08-07", "date-time": "2027-08-07T10:00:00.000Z" };

/** For fields whose rule is a refinement, which JSON Schema cannot express. */
const SAMPLE_BY_FIELD_NAME: Record<string, unknown> = {
  month: "2027-08",
  vtcRef: "700000123",
  email: "sample@test.example",
  password: "sample-password",
};

export function toJsonSchema(schema: z.ZodType): JsonSchema {
  return z.toJSONSchema(schema, { io: "input", unrepresentable: "any" });
}

export function listVariants(schema: JsonSchema): JsonSchema[] {
  const types = Array.isArray(schema.type) ? schema.type.map((type) => ({ ...schema, type })) : [schema];
  return (schema.anyOf ?? schema.oneOf)?.flatMap(listVariants) ?? types;
}

/** The smallest value that satisfies `schema`: required properties only, and null wherever it is allowed. */
export function buildSampleValue(schema: JsonSchema, getId: (fieldName: string) => string, fieldName = ""): unknown {
  const variants = listVariants(schema);
  const {
    type,
    format = "",
    properties = {},
    required = [],
    ...rules
  } = variants.find(({ type }) => type === "null") ?? variants[0]!;
  const fixedValue = rules.const ?? rules.enum?.[0];
  if (type === "null") return null;
  if (format === "binary") return new File(["sample"], "sample.csv");
  if (fixedValue !== undefined) return fixedValue;
  if (fieldName in SAMPLE_BY_FIELD_NAME) return SAMPLE_BY_FIELD_NAME[fieldName];

  switch (type) {
    case "object":
      return Object.fromEntries(
        required.map((name) => [name, buildSampleValue(properties[name] as JsonSchema, getId, name)]),
      );
    case "array":
      return Array.from({ length: rules.minItems ?? 0 }, () =>
        buildSampleValue(rules.items as JsonSchema, getId, fieldName),
      );
    case "string":
      return format === "uuid" ? getId(fieldName) : (SAMPLE_BY_FORMAT[format] ?? "sample");
    case "boolean":
      return true;
    default:
      return Math.max(rules.minimum ?? 1, 1);
  }
}
