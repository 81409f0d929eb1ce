/** Lower case, without accents or repeated spaces. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/\s+/g, " ")
    .trim()
    .toLowerCase();
}

/** Whether every word of `search` occurs in `values`, ignoring case and accents. */
export function matchesSearch(search: string, values: readonly (string | null | undefined)[]): boolean {
  const text = normalizeSearchText(values.join(" "));
  return normalizeSearchText(search)
    .split(" ")
    .every((word) => text.includes(word));
}

/** Upper case without separators: the stored form of plates, tax ids and flight numbers. */
export function normalizeIdentifier(text: string): string {
  return text.replace(/[\s.-]/g, "").toUpperCase();
}

/** `1234BCD` as it is printed on the vehicle: `1234 BCD`. */
export function formatPlate(plate: string): string {
  return plate.replace(/^(\d{4})([A-Z]{3})$/, "$1 $2");
}
