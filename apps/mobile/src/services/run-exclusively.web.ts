/** Runs the tasks of one `lockName` in sequence across all tabs. */
export async function runExclusively<Result>(lockName: string, task: () => Promise<Result>): Promise<Result> {
  return navigator.locks.request(`traslia:${lockName}`, task);
}
