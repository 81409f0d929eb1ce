import { existsSync, readdirSync, readFileSync } from "node:fs";

const FEATURES_URL = new URL("../../../apps/mobile/src/features/", import.meta.url);

/** The `path` of every screen definition. Read as text, since Node cannot import React Native modules. */
export function listScreenPaths(): string[] {
  const paths = readdirSync(FEATURES_URL)
    .map((feature) => new URL(`${feature}/screen-definitions.ts`, FEATURES_URL))
    .filter((fileUrl) => existsSync(fileUrl))
    .flatMap((fileUrl) => [...readFileSync(fileUrl, "utf8").matchAll(/\bpath: "([^"]*)"/g)])
    .map(([, path]) => path!);
  return [...new Set(paths)];
}
