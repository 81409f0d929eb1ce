import type { Municipality } from "@traslia/shared/contract/municipalities";
import { resolvePackagePath } from "../config/package-paths";

/** Holds a `GazetteerData`. `build/build-gazetteer.ts` writes it. */
export const GAZETTEER_DATA_PATH = resolvePackagePath("generated/gazetteer.json");

export type Point = { lat: number; lng: number };
export type Ring = [lng: number, lat: number][];

export type MunicipalityRecord = {
  municipality: Municipality;
  /** By descending population. */
  towns: (Point & { name: string; population: number })[];
  /** Each `Ring` is flattened, which takes a fifth of the memory. */
  flatRings: number[][];
  bounds: Record<"west" | "east" | "south" | "north", number>;
};

export type Airport = Point & {
  /** IATA code. */
  code: string;
  /** In English. */
  name: string;
  /** Null for Gibraltar. */
  municipalityCode: string | null;
  /** Distinctive words and word pairs of the airport's names, normalised. */
  terms: string[];
};

export type GazetteerData = {
  /** By descending population. */
  records: MunicipalityRecord[];
  airports: Airport[];
};
