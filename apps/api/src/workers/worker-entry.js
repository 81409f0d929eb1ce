import { register } from "tsx/esm/api";

// A worker thread does not inherit the main thread's TypeScript loader. The build emits `run-task.ts` under this name.
register();

export default (await import("./run-task.ts")).default;
