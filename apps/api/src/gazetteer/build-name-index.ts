import type { Municipality } from "@traslia/shared/contract/municipalities";
import { groupBy } from "@traslia/shared/domain/collections";
import type { MunicipalityRecord, Point } from "./gazetteer-data";
import { listNameVariants } from "./normalize-place-name";
import { RESORTS } from "./resorts";

const MIN_SHORT_NAME_POPULATION = 20_000;
/** Captures `Jerez` in `Jerez de la Frontera`, but no common noun. */
const SHORT_NAME_PATTERN = /^(?!(?:El )?Puerto )(.+?) del? /;

export type NamedPlace = Point & { name: string; municipality: Municipality; isOfficialName: boolean };

function listNamedPlaces({ municipality, towns }: MunicipalityRecord): NamedPlace[] {
  const hasShortName = (towns[0]?.population ?? 0) >= MIN_SHORT_NAME_POPULATION;
  const shortName = hasShortName ? SHORT_NAME_PATTERN.exec(municipality.name)?.[1] : undefined;
  const places = [
    municipality,
    ...(shortName ? [{ ...municipality, name: shortName }] : []),
    ...towns,
    ...RESORTS.filter((resort) => resort.municipalityCode === municipality.code),
  ].flatMap(({ name, lat, lng }, index) =>
    listNameVariants(name).map((variant) => ({ name: variant, lat, lng, municipality, isOfficialName: index === 0 })),
  );
  return places.filter((place, index) => places.findIndex(({ name }) => name === place.name) === index);
}

/** Places by normalised name, with at most one entry per municipality under each name. */
export function buildNameIndex(records: readonly MunicipalityRecord[]): Map<string, NamedPlace[]> {
  return groupBy(records.flatMap(listNamedPlaces), (place) => place.name);
}
