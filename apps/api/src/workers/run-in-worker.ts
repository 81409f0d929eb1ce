import { MessageChannel } from "node:worker_threads";
import { Piscina } from "piscina";
import { CompanyLimiter } from "../concurrency/company-limiter";
import type { Task, TaskMessage, TaskName } from "./run-task";

const MAX_THREAD_COUNT = 4;
const MAX_THREAD_COUNT_PER_COMPANY = 3;
/** A thread holds 20 to 60 MB, so all but one end soon after their task. */
const IDLE_TIMEOUT_MS = 1000;

const limiter = new CompanyLimiter(MAX_THREAD_COUNT, MAX_THREAD_COUNT_PER_COMPANY);
let pool: Piscina<TaskMessage> | undefined;

/**
 * Runs a task of `run-task.ts` on a worker thread, so that CPU-bound work delays no request.
 * `input` and the result are copied by structured clone. Aborting `signal` ends the thread and throws its reason.
 * The task's second argument is a function whose calls reach `onProgress`.
 */
export async function runInWorker<Name extends TaskName>(
  companyId: string,
  taskName: Name,
  input: Parameters<Task<Name>>[0],
  signal?: AbortSignal,
  onProgress?: (progress: number) => void,
): Promise<Awaited<ReturnType<Task<Name>>>> {
  pool ??= new Piscina({
    filename: new URL("worker-entry.js", import.meta.url).href,
    minThreads: 1,
    maxThreads: MAX_THREAD_COUNT,
    idleTimeout: IDLE_TIMEOUT_MS,
    execArgv: [],
  });
  const { port1: listenerPort, port2: progressPort } = new MessageChannel();
  if (onProgress) listenerPort.on("message", onProgress);
  try {
    return await limiter.runTask(companyId, () =>
      pool!.run({ taskName, input, progressPort }, { signal, transferList: [progressPort] }),
    );
  } finally {
    listenerPort.close();
    signal?.throwIfAborted();
  }
}
