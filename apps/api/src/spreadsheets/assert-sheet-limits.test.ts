import { expect, it } from "vitest";
import { assertSheetLimits } from "./assert-sheet-limits";

const buildSheet = (rowXml, rowCount) => `<sheetData>${rowXml.repeat(rowCount)}</sheetData>`;

it.each([
  ["numbers", "<row><c><v>1</v></c></row>", 20_001, /20000 rows/],
  [
    "prefixed inline strings",
    '<x:row><x:c><x:is><x:t xml:space="preserve">a</x:t></x:is></x:c></x:row>',
    20_001,
    /rows/,
  ],
  ["more empty rows than Excel has", "<row/>", 1_048_577, /rows/],
  ["more cells in a row than Excel has", `<row>${"<c/>".repeat(16_385)}</row>`, 1, /500 columns/],
])("refuses two sheets of %s before reading them", (_name, rowXml, rowCount, expectedMessage) => {
  const sheet = buildSheet(rowXml, rowCount);
  expect(() => assertSheetLimits([sheet, sheet])).toThrow(expectedMessage);
});

it.each([
  ["several values", "<row><c><v>1</v></c><c><v>2</v></c><c><v>3</v></c></row>", 20_000],
  ["only a style or an empty formula result", '<row><c s="1"/><c t="str"><f>""</f><v></v></c></row>', 50_000],
])("accepts rows with %s", (_name, rowXml, rowCount) => {
  expect(() => assertSheetLimits([buildSheet(rowXml, rowCount)])).not.toThrow();
});
