import type { JsonSchema } from "./sample-value";

/** Deep enough to overflow a recursive validator, and within what `JSON.stringify` can serialise. */
const NESTING_DEPTH = 2000;

export const MARKUP_TEXT = "=1+1<script>&x;\"']]>\r\nBcc: copy@test.example";

const encodeCursor = (value: unknown): string => Buffer.from(JSON.stringify(value)).toString("base64url");
const ZERO_ID = "00000000-0000-0000-0000-000000000000";

const NESTED_ARRAY: unknown = JSON.parse("[".repeat(NESTING_DEPTH) + "]".repeat(NESTING_DEPTH));
const WRONG_TYPES = [undefined, null, true, 0, "", [], {}, [null], JSON.parse('{"__proto__":{"id":1}}'), NESTED_ARRAY];
const TEXTS = [
  "a\0b",
  "a\ud800",
  " ",
  "%_\\",
  "'; --",
  "\u0001\uffff\u202e",
  "😀",
  "\u0301",
  "constructor",
  MARKUP_TEXT,
];
const NUMBERS = [-1, 0, 0.5, 5e-324, 2 ** 31, 2 ** 53, 1e21, 1.7e308, -1.7e308];
const DATES = ["2027-02-30", "2027-13-01", "0000-01-01", "1970-01-01", "2027-03-28", "2099-12-31", "9999-12-31"];
const CURSOR_KEYS = ["a\0b", "a\ud800", "2027-02-30T00:00:00Z", 1e308, null, {}];

const TEXTS_BY_FORMAT: Record<string, string[]> = {
  date: DATES,
  "date-time": DATES.flatMap((date) => [`${date}T00:00:00+23:59`, `${date}T23:59:59.999999999-23:59`]),
  uuid: [ZERO_ID],
  base64url: CURSOR_KEYS.flatMap((key) => [key, [key], [key, ZERO_ID], [key, key, ZERO_ID]]).map(encodeCursor),
};

const TEXTS_BY_FIELD_NAME: Record<string, string[]> = { month: DATES.map((date) => date.slice(0, 7)) };

/** Invalid values for one field, and the valid ones at its bounds. `sample` is a valid value of `schema`. */
export function listExtremeValues(schema: JsonSchema, fieldName: string, sample: unknown): unknown[] {
  const { type, format = "", maxLength = 5000, minimum = 0, maximum = 1e9, maxItems = 100 } = schema;
  const repeatText = (text: string): string[] => [text.repeat(maxLength), text.repeat(maxLength + 1)];
  switch (type) {
    case "string": {
      const texts = schema.enum ?? TEXTS_BY_FORMAT[format] ?? TEXTS_BY_FIELD_NAME[fieldName];
      // U+FDFA expands to 18 characters under NFKD.
      return [...WRONG_TYPES, ...TEXTS, ...(texts ?? ["W", "\ufdfa"].flatMap(repeatText))];
    }
    case "number":
    case "integer":
      return [...WRONG_TYPES, ...NUMBERS, minimum, maximum, minimum - 1, maximum + 1];
    case "array": {
      const [item] = sample as unknown[];
      return [...WRONG_TYPES, ...[2, maxItems, maxItems + 1].map((length) => Array.from({ length }, () => item))];
    }
    default:
      return WRONG_TYPES;
  }
}
