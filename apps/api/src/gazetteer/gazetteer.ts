import { readFileSync } from "node:fs";
import type { Municipality } from "@traslia/shared/contract/municipalities";
import { buildNameIndex, type NamedPlace } from "./build-name-index";
import { findContainingMunicipality } from "./find-containing-municipality";
import { GAZETTEER_DATA_PATH, type GazetteerData, type Point } from "./gazetteer-data";
import { listNameVariants } from "./normalize-place-name";

type Gazetteer = GazetteerData & {
  municipalitiesByCode: Map<string, Municipality>;
  placesByName: Map<string, NamedPlace[]>;
  provinceCodesByName: Map<string, string>;
};

let gazetteer: Gazetteer | undefined;

function loadGazetteer(): Gazetteer {
  const { records, airports }: GazetteerData = JSON.parse(readFileSync(GAZETTEER_DATA_PATH, "utf8"));
  const provinces = new Map(records.map(({ municipality }) => [municipality.province, municipality.code.slice(0, 2)]));
  return {
    records,
    municipalitiesByCode: new Map(records.map(({ municipality }) => [municipality.code, municipality])),
    placesByName: buildNameIndex(records),
    provinceCodesByName: new Map(
      [...provinces].flatMap(([name, code]) => listNameVariants(name).map((variant) => [variant, code] as const)),
    ),
    airports,
  };
}

/** The first call in a process reads the data file synchronously, so the server makes it before it listens. */
export function getGazetteer(): Gazetteer {
  return (gazetteer ??= loadGazetteer());
}

export function findMunicipality(code: string | null): Municipality | null {
  return code === null ? null : (getGazetteer().municipalitiesByCode.get(code) ?? null);
}

export function findMunicipalityAt(point: Point): Municipality | null {
  return findContainingMunicipality(getGazetteer().records, point);
}
