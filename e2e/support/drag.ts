import type { Locator } from "@playwright/test";

const MOVE_STEP_COUNT = 12;
const LONG_PRESS_MS = 600;

type Point = { x: number; y: number };
type Drop = () => Promise<unknown>;

async function getCenter(locator: Locator): Promise<Point> {
  await locator.click({ trial: true });
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Moves `source` over `target` and returns the function that releases it. */
export async function dragByMouse(source: Locator, target: Locator): Promise<Drop> {
  const { mouse } = source.page();
  const [start, end] = [await getCenter(source), await getCenter(target)];
  await mouse.move(start.x, start.y);
  await mouse.down();
  await mouse.move(end.x, end.y, { steps: MOVE_STEP_COUNT });
  return () => mouse.up();
}

export async function dragByTouch(source: Locator, target: Locator, holdMs = LONG_PRESS_MS): Promise<Drop> {
  const page = source.page();
  const session = await page.context().newCDPSession(page);
  const [start, end] = [await getCenter(source), await getCenter(target)];
  await session.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: [start] });
  await page.waitForTimeout(holdMs);
  for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
    const fraction = step / MOVE_STEP_COUNT;
    const point = { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
    await session.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints: [point] });
  }
  return () => session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}
