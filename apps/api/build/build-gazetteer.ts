import { mkdir, rename, writeFile } from "node:fs/promises";
import path from "node:path";
import { GAZETTEER_DATA_PATH, type GazetteerData } from "../src/gazetteer/gazetteer-data";
import { extractAirports } from "./extract-airports";
import { extractMunicipalities } from "./extract-municipalities";

// Extracts Spain from the worldwide data packages, which would take about 70 MB of the server's heap.

const records = extractMunicipalities().sort(
  (left, right) => (right.towns[0]?.population ?? 0) - (left.towns[0]?.population ?? 0),
);
const data: GazetteerData = { records, airports: extractAirports(records) };

await mkdir(path.dirname(GAZETTEER_DATA_PATH), { recursive: true });
// A test run or a development server may read the file during a build.
const temporaryPath = `${GAZETTEER_DATA_PATH}.${process.pid}`;
await writeFile(temporaryPath, JSON.stringify(data));
await rename(temporaryPath, GAZETTEER_DATA_PATH);
