import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

// Fails if a source map under the directory given as the first argument names a module of the dev workspace.

const PLATFORMS = ["android", "ios", "web"];
const DEV_SOURCE_PATTERN = /^[./]*dev\/|@traslia\/dev\//;

type SourceMap = { sources?: string[]; sections?: { map: SourceMap }[] };

function listSources({ sources = [], sections = [] }: SourceMap): string[] {
  return [...sources, ...sections.flatMap(({ map }) => listSources(map))];
}

const outputDirectory = process.argv[2] ?? ".";
const sourceMapPaths = readdirSync(outputDirectory, { recursive: true, encoding: "utf8" }).filter((name) =>
  name.endsWith(".map"),
);

for (const platform of PLATFORMS) {
  const sources = sourceMapPaths
    .filter((mapPath) => mapPath.split(path.sep).includes(platform))
    .flatMap((mapPath) => listSources(JSON.parse(readFileSync(path.join(outputDirectory, mapPath), "utf8"))));
  if (!sources.some((source) => /^[./]*apps\/mobile\/src\/app\.tsx$/.test(source))) {
    throw new Error(`No ${platform} source map in ${outputDirectory} lists apps/mobile/src/app.tsx`);
  }

  const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));
  if (devSources.length > 0) throw new Error(`The ${platform} bundle contains ${devSources.join(", ")}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
