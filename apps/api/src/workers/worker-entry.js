import { register } from "tsx/esm/api";

// A worker thread does not inherit the main thread's TypeScript loader.
register();

export default async function runTask({ moduleUrl, input, progressPort }) {
  return (await import(moduleUrl)).default(input, (progress) => progressPort.postMessage(progress));
}
