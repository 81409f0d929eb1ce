import { expect, it } from "vitest";
import { resolveTaxIdentity } from "./tax-identity";

it.each([
  [{}, { kind: "company", countryCode: "ES", taxIdType: "nif", taxId: null }],
  [{ taxId: "b-12345674" }, { kind: "company", taxIdType: "nif", taxId: "B12345674" }],
  [{ taxId: "12.345.678-z" }, { kind: "person", taxId: "12345678Z" }],
  [
    { countryCode: "DE", taxId: "136 695 976" },
    { taxIdType: "eu_vat", taxId: "DE136695976" },
  ],
  [{ countryCode: "GR", taxId: "GR094259216" }, { taxId: "EL094259216" }],
  [{ countryCode: "NL", taxId: "nl004495445b01" }, { taxId: "NL004495445B01" }],
  [{ countryCode: "FR", taxId: "FR 40 303 265 045" }, { taxId: "FR40303265045" }],
  [
    { countryCode: "GB", taxId: "GB 980 7806 84" },
    { taxIdType: "other", taxId: "GB980780684" },
  ],
  [
    { countryCode: "US", kind: "person", taxId: "a1234567" },
    { taxIdType: "passport", taxId: "A1234567" },
  ],
])("resolves %j", (fields, expected) => {
  expect(resolveTaxIdentity(fields)).toMatchObject(expected);
});

it.each([
  [{ taxId: "B12345675" }, "taxId"],
  [{ countryCode: "DE", taxId: "DE136695977" }, "taxId"],
  [{ countryCode: "US", taxId: "1".repeat(21) }, "taxId"],
  [{ countryCode: "GB", taxIdType: "eu_vat" }, "taxIdType"],
  [{ kind: "person", taxIdType: "national_id" }, "taxIdType"],
])("rejects %j at %s", (fields, field) => {
  expect(() => resolveTaxIdentity(fields)).toThrow(`${field}: `);
});

it.each("AT BE BG CY CZ DE DK EE FI FR GR HR HU IE IT LT LU LV MT NL PL PT RO SE SI SK".split(" "))(
  "rejects a malformed VAT number of %s",
  (countryCode) => {
    expect(() => resolveTaxIdentity({ countryCode, taxId: "?" })).toThrow("valid eu_vat");
  },
);
