const lastTaskByLock = new Map<string, Promise<unknown>>();

/** Runs the tasks of one `lockName` in sequence. The app and its background tasks share one JavaScript runtime. */
export function runExclusively<Result>(lockName: string, task: () => Promise<Result>): Promise<Result> {
  const result = (lastTaskByLock.get(lockName) ?? Promise.resolve()).then(task, task);
  lastTaskByLock.set(lockName, result);
  return result;
}
