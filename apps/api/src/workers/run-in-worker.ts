import { MessageChannel } from "node:worker_threads";
import { CompanyLimiter } from "../concurrency/company-limiter";
import type { Task, TaskName } from "./run-task";
import { dispatchTask, MAX_THREAD_COUNT } from "./thread-pools";

const MAX_THREAD_COUNT_PER_COMPANY = 3;

type TaskResult<Name extends TaskName> = Awaited<ReturnType<Task<Name>>>;

const limiter = new CompanyLimiter(MAX_THREAD_COUNT, MAX_THREAD_COUNT_PER_COMPANY);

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
): Promise<TaskResult<Name>> {
  const { port1: listenerPort, port2: progressPort } = new MessageChannel();
  if (onProgress) listenerPort.on("message", onProgress);
  try {
    const result = await limiter.runTask(companyId, () => dispatchTask({ taskName, input, progressPort }, signal));
    return result as TaskResult<Name>;
  } finally {
    listenerPort.close();
    signal?.throwIfAborted();
  }
}
