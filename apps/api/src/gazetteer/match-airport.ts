import { findMunicipality, getGazetteer } from "./gazetteer";
import type { Airport, Point } from "./gazetteer-data";
import { normalizePlaceName } from "./normalize-place-name";
import { selectCandidate } from "./select-candidate";

/** The lookbehind excludes street names such as `Avenida del Aeropuerto`. */
const AIRPORT_WORD_PATTERN =
  /(?<!\b(?:avenida|avda|av|calle|carretera|ctra|camino) (?:del? )?)\b(?:aeropuerto|aeroporto?|airport|flughafen)\b/;
/** `AGP`, `AGP T3` or `… (AGP)`. */
const EXPLICIT_CODE_PATTERN = /^([a-z]{3})(?:[\s,-]+(?:t|terminal ?)\d\w?)?$|\(([a-z]{3})\)/i;
const MUNICIPALITY_NAME_SCORE = 0.5;

function scoreAirport({ terms, municipalityCode }: Airport, paddedText: string): number {
  const municipality = findMunicipality(municipalityCode);
  const termCount = terms.filter((term) => paddedText.includes(` ${term} `)).length;
  const hasMunicipalityName = municipality && paddedText.includes(` ${normalizePlaceName(municipality.name)} `);
  return termCount + (hasMunicipalityName ? MUNICIPALITY_NAME_SCORE : 0);
}

/** Matches an IATA code, or the word "airport" with one of an airport's names. */
export function matchAirport(text: string, near: Point | null): Airport | null {
  const { airports } = getGazetteer();
  const normalizedText = normalizePlaceName(text);
  const hasAirportWord = AIRPORT_WORD_PATTERN.test(normalizedText);
  const [, leadingCode, enclosedCode] = EXPLICIT_CODE_PATTERN.exec(text.trim()) ?? [];
  const codes = [(leadingCode ?? enclosedCode)?.toUpperCase(), ...(hasAirportWord ? text.split(/\P{L}+/u) : [])];
  const codedAirport = airports.find(({ code }) => codes.includes(code));
  if (codedAirport || !hasAirportWord) return codedAirport ?? null;

  const scores = airports.map((airport) => scoreAirport(airport, ` ${normalizedText} `));
  const bestScore = Math.max(...scores);
  return selectCandidate(
    airports.filter((_, index) => bestScore > 0 && scores[index] === bestScore),
    near,
  );
}
