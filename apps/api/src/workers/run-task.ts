import type { MessagePort } from "node:worker_threads";

/** A thread loads only the modules of the tasks that it runs. */
const TASK_LOADERS = {
  findMatchIndexes: async () => (await import("../use-cases/imports/find-match-indexes")).findMatchIndexes,
  layOutPdf: async () => (await import("../pdf/lay-out-pdf")).layOutPdf,
  parseImportFile: async () => (await import("../spreadsheets/parse-import-file")).parseImportFile,
  planDay: async () => (await import("@traslia/shared/domain/planner/plan-day")).planDay,
  readPkcs12: async () => (await import("../security/pkcs12")).readPkcs12,
};

export type TaskName = keyof typeof TASK_LOADERS;
export type Task<Name extends TaskName> = Awaited<ReturnType<(typeof TASK_LOADERS)[Name]>>;
export type TaskMessage = { taskName: TaskName; input: unknown; progressPort: MessagePort };

/** The handler of a worker thread. */
export default async function runTask({ taskName, input, progressPort }: TaskMessage): Promise<unknown> {
  const task: (input: never, reportProgress: (progress: number) => void) => unknown = await TASK_LOADERS[taskName]();
  return task(input as never, (progress) => progressPort.postMessage(progress));
}
