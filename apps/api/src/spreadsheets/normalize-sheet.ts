/** A numbered row without values. Formatting whole columns can leave a million of them. */
const EMPTY_ROW_PATTERN = /<row r="[^<>]{0,400}?(?:\/>|>(?:<c [^<>]{0,80}\/>){0,16384}<\/row>)/g;
const ERROR_TYPE_PATTERN = / t="e"(?=[^<>]{0,80}>)/g;

/**
 * Prepares a worksheet's XML for the xlsx reader, which takes as long for an empty row as for a filled one. It also
 * returns null for an error cell such as `#N/A`, which an update would take as a cleared value.
 */
export function normalizeSheet(sheetXml: string): string {
  return sheetXml.replace(EMPTY_ROW_PATTERN, "").replace(ERROR_TYPE_PATTERN, ' t="str"');
}
