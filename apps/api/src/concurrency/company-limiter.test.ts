import { setImmediate } from "node:timers/promises";
import { afterEach, expect, it, vi } from "vitest";
import { CompanyLimiter } from "./company-limiter";

afterEach(() => vi.restoreAllMocks());

/** One task per character of `companyIds`, with three slots of which a company may hold two. */
async function startTasks(companyIds) {
  const limiter = new CompanyLimiter(3, 2);
  const tasks = [];
  for (const companyId of companyIds) {
    limiter
      .runTask(companyId, () => new Promise((resolve, reject) => tasks.push({ companyId, resolve, reject })))
      .catch(() => {});
  }
  const getStartOrder = async () => {
    await setImmediate();
    return tasks.map(({ companyId }) => companyId).join("");
  };
  return { limiter, tasks, getStartOrder };
}

it("reserves a slot for other companies and serves the company with the fewest first", async () => {
  const { tasks, getStartOrder } = await startTasks("AAAABC");
  expect(await getStartOrder()).toBe("AAB");
  tasks[0].resolve();
  expect(await getStartOrder()).toBe("AABC");
  tasks[1].reject(new Error("Task failed"));
  expect(await getStartOrder()).toBe("AABCA");
});

it("sheds only the company whose queue is full", async () => {
  const { limiter } = await startTasks("A".repeat(258) + "BB");
  expect(() => limiter.assertCapacity("A")).toThrow("256 requests");
  expect(() => limiter.assertCapacity("B")).not.toThrow();
});

it("sheds a company whose oldest task has waited for 2 s", async () => {
  const { limiter } = await startTasks("AAA");
  vi.spyOn(performance, "now").mockReturnValue(performance.now() + 2000);
  expect(() => limiter.assertCapacity("A")).toThrow("queued");
});
