import { fileURLToPath } from "node:url";

/** This file and the bundle in `dist/server` are both two directories below the package. */
const PACKAGE_URL = new URL("../../", import.meta.url);

/** `relativePath` is relative to `apps/api`. */
export function resolvePackagePath(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, PACKAGE_URL));
}
