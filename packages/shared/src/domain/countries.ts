import englishNames from "i18n-iso-countries/langs/en.json" with { type: "json" };
import spanishNames from "i18n-iso-countries/langs/es.json" with { type: "json" };
import { normalizeSearchText } from "./input/normalize-text";
import type { Language } from "./languages";

const NAMES_BY_LANGUAGE: Record<Language, Record<string, string | string[]>> = {
  es: spanishNames.countries,
  en: englishNames.countries,
};

export const SPAIN_COUNTRY_CODE = "ES";

/** ISO 3166-1 alpha-2. */
export const COUNTRY_CODES = Object.keys(NAMES_BY_LANGUAGE.es);

export function getCountryName(countryCode: string, language: Language): string {
  return [NAMES_BY_LANGUAGE[language][countryCode]].flat()[0] ?? countryCode;
}

let countryCodesByName: Map<string, string> | undefined;

/** By ISO code, or by a Spanish or English name. */
export function findCountryCode(text: string): string | undefined {
  countryCodesByName ??= new Map(
    Object.values(NAMES_BY_LANGUAGE)
      .flatMap((namesByCode) => Object.entries(namesByCode))
      .flatMap(([code, names]) => [code, names].flat().map((name) => [normalizeSearchText(name), code])),
  );
  return countryCodesByName.get(normalizeSearchText(text));
}
