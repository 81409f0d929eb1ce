import { normalizeSearchText } from "@traslia/shared/domain/input/normalize-text";

const OFFICIAL_WORDS_BY_EXONYM = new Map(
  Object.entries({
    seville: "sevilla",
    majorca: "mallorca",
    minorca: "menorca",
    gerona: "girona",
    lerida: "lleida",
    orense: "ourense",
    vizcaya: "bizkaia",
    guipuzcoa: "gipuzkoa",
  }),
);

/** Lower-case words without accents or punctuation, separated by single spaces. */
export function normalizePlaceName(text: string): string {
  const words = normalizeSearchText(text).match(/[a-z0-9]+/g) ?? [];
  return words.map((word) => OFFICIAL_WORDS_BY_EXONYM.get(word) ?? word).join(" ");
}

/** A bilingual name such as `Elx/Elche` yields itself and each language's form. */
export function listNameVariants(name: string): string[] {
  return [...new Set([name, ...name.split("/")])].map(normalizePlaceName);
}
