import type { Municipality } from "@traslia/shared/contract/municipalities";
import { buildNameIndex, type NamedPlace } from "./build-name-index";
import { findContainingMunicipality } from "./find-containing-municipality";
import { loadAirports, type Airport } from "./load-airports";
import { loadMunicipalities, type MunicipalityRecord, type Point } from "./load-municipalities";
import { listNameVariants } from "./normalize-place-name";

type Gazetteer = {
  /** By descending population. */
  records: MunicipalityRecord[];
  municipalitiesByCode: Map<string, Municipality>;
  placesByName: Map<string, NamedPlace[]>;
  provinceCodesByName: Map<string, string>;
  airports: Airport[];
};

let gazetteer: Gazetteer | undefined;

function loadGazetteer(): Gazetteer {
  const records = loadMunicipalities().sort(
    (left, right) => (right.towns[0]?.population ?? 0) - (left.towns[0]?.population ?? 0),
  );
  const provinces = new Map(records.map(({ municipality }) => [municipality.province, municipality.code.slice(0, 2)]));
  return {
    records,
    municipalitiesByCode: new Map(records.map(({ municipality }) => [municipality.code, municipality])),
    placesByName: buildNameIndex(records),
    provinceCodesByName: new Map(
      [...provinces].flatMap(([name, code]) => listNameVariants(name).map((variant) => [variant, code] as const)),
    ),
    airports: loadAirports(records),
  };
}

/** The first call in a process reads the data packages synchronously, so the server makes it before it listens. */
export function getGazetteer(): Gazetteer {
  return (gazetteer ??= loadGazetteer());
}

export function findMunicipality(code: string | null): Municipality | null {
  return code === null ? null : (getGazetteer().municipalitiesByCode.get(code) ?? null);
}

export function findMunicipalityAt(point: Point): Municipality | null {
  return findContainingMunicipality(getGazetteer().records, point);
}
