import { createRequire } from "node:module";

/** Reads a data package without leaving it in the module cache: the worldwide lists take about 70 MB of heap. */
export function readPackageData<Data>(specifier: string): Data {
  const requireModule = createRequire(import.meta.url);
  const data: Data = requireModule(specifier);
  delete requireModule.cache[requireModule.resolve(specifier)];
  return data;
}
