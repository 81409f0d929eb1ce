import { onlineManager } from "@tanstack/react-query";
import { runWhenOnline } from "./online-state";

let task;
let stopTask;

beforeEach(() => {
  jest.useFakeTimers();
  onlineManager.setOnline(false);
  task = jest.fn().mockRejectedValue(new Error("Network request failed"));
  stopTask = runWhenOnline(task);
});

afterEach(() => {
  stopTask();
  jest.useRealTimers();
});

async function advanceTimeAndCountRuns(durationMs) {
  await jest.advanceTimersByTimeAsync(durationMs);
  return task.mock.calls.length;
}

it("does not run offline", async () => {
  expect(await advanceTimeAndCountRuns(60_000)).toBe(0);
});

it("retries a failed run once, 2 s after a reconnection, then runs every 30 s", async () => {
  onlineManager.setOnline(true);
  expect(await advanceTimeAndCountRuns(1999)).toBe(1);
  expect(await advanceTimeAndCountRuns(1)).toBe(2);
  expect(await advanceTimeAndCountRuns(27_999)).toBe(2);
  expect(await advanceTimeAndCountRuns(1)).toBe(3);
});

it("does not retry a successful run", async () => {
  task.mockResolvedValue();
  onlineManager.setOnline(true);
  expect(await advanceTimeAndCountRuns(29_999)).toBe(1);
});

it("does not retry a run that fails after the stop", async () => {
  onlineManager.setOnline(true);
  stopTask();
  expect(await advanceTimeAndCountRuns(60_000)).toBe(1);
});

it("runs none of several pending retries after the stop", async () => {
  for (const isOnline of [true, false, true]) onlineManager.setOnline(isOnline);
  expect(await advanceTimeAndCountRuns(1000)).toBe(2);
  stopTask();
  expect(await advanceTimeAndCountRuns(60_000)).toBe(2);
});
