import { MessageChannel } from "node:worker_threads";
import { Piscina } from "piscina";
import { CompanyLimiter } from "../concurrency/company-limiter";

const MAX_THREAD_COUNT = 4;
const MAX_THREAD_COUNT_PER_COMPANY = 3;
const IDLE_TIMEOUT_MS = 60_000;

const limiter = new CompanyLimiter(MAX_THREAD_COUNT, MAX_THREAD_COUNT_PER_COMPANY);
let pool: Piscina | undefined;

/**
 * Runs the default export of the module at `moduleUrl` on a worker thread, so that CPU-bound work delays no request.
 * `input` and the result are copied by structured clone. Aborting `signal` ends the thread and throws its reason.
 * The task's second argument is a function whose calls reach `onProgress`.
 */
export async function runInWorker<Task extends (input: never) => unknown>(
  companyId: string,
  moduleUrl: URL,
  input: Parameters<Task>[0],
  signal?: AbortSignal,
  onProgress?: (progress: number) => void,
): Promise<Awaited<ReturnType<Task>>> {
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
      pool!.run({ moduleUrl: moduleUrl.href, input, progressPort }, { signal, transferList: [progressPort] }),
    );
  } finally {
    listenerPort.close();
    signal?.throwIfAborted();
  }
}
