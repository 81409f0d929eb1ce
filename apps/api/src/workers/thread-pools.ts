import { setTimeout } from "node:timers/promises";
import { Piscina } from "piscina";
import type { TaskMessage } from "./run-task";

export const MAX_THREAD_COUNT = 4;
/** A thread holds 10 to 60 MB, so an additional one ends soon after its task. */
const IDLE_TIMEOUT_MS = 1000;
/** About what a new thread takes to load the modules of a short task and run it unoptimised. */
const MAX_THREAD_WAIT_MS = 1000;

let plannerPool: Piscina<TaskMessage> | undefined;
let shortTaskPool: Piscina<TaskMessage> | undefined;
let lastShortTask: Promise<unknown> = Promise.resolve();

function createPool(minThreads: number): Piscina<TaskMessage> {
  return new Piscina({
    filename: new URL("worker-entry.js", import.meta.url).href,
    minThreads,
    maxThreads: MAX_THREAD_COUNT,
    idleTimeout: IDLE_TIMEOUT_MS,
    execArgv: [],
    // A thread that blocks in `Atomics.wait` between tasks cannot collect its garbage.
    atomics: "disabled",
  });
}

/**
 * A plan runs for seconds and loads few modules, so it gets a thread of its own. The other tasks share a thread that
 * keeps their modules loaded, and start another only after waiting `MAX_THREAD_WAIT_MS` for it.
 */
export function dispatchTask(message: TaskMessage, signal?: AbortSignal): Promise<unknown> {
  const options = { signal, transferList: [message.progressPort] };
  if (message.taskName === "planDay") return (plannerPool ??= createPool(0)).run(message, options);

  const task = Promise.race([lastShortTask, setTimeout(MAX_THREAD_WAIT_MS, null, { ref: false })]).then(() =>
    (shortTaskPool ??= createPool(1)).run(message, options),
  );
  lastShortTask = task.then(
    () => undefined,
    () => undefined,
  );
  return task;
}
