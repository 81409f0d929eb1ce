import { createHash } from "node:crypto";
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { TILE_BOUNDS } from "../src/tile-pack";
import { encodeArchive } from "./encode-archive";
import { generateTiles } from "./generate-tiles";
import { loadLayers } from "./load-layers";
import { renderPage } from "./render-page";

// Runs in the package's directory. Writes the page unless it was built from the same sources and package versions.

const OUTPUT_PATH = "generated/map.html";
const SOURCE_DIRECTORIES = ["build", "page", "src"];

function hashSources(): string {
  const sourcePaths = SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory).map((name) => path.join(directory, name)),
  );
  const hash = createHash("sha256");
  for (const sourcePath of ["package.json", ...sourcePaths]) hash.update(readFileSync(sourcePath));
  return hash.digest("hex");
}

const sourceStamp = `<!-- ${hashSources()} -->`;
if (!existsSync(OUTPUT_PATH) || !readFileSync(OUTPUT_PATH, "utf8").endsWith(sourceStamp)) {
  const tiles = generateTiles(loadLayers());
  mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
  writeFileSync(OUTPUT_PATH, renderPage(encodeArchive(tiles, TILE_BOUNDS)) + sourceStamp);
  console.log(`Wrote ${OUTPUT_PATH} with ${tiles.length} tiles`);
}
