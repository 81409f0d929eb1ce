import type { Page } from "@playwright/test";

function shiftDate(offsetMs: number): void {
  const getSystemTime = Date.now;
  Date.now = () => getSystemTime() + offsetMs;
  window.Date = new Proxy(Date, {
    construct: (target, parameters, newTarget) =>
      Reflect.construct(target, parameters.length > 0 ? parameters : [Date.now()], newTarget),
  });
}

/** Makes `Date` run from `now` in the later documents of `page`. Unlike `page.clock`, it keeps the native timers. */
export async function shiftPageDate(page: Page, now: Date): Promise<void> {
  await page.addInitScript(shiftDate, now.getTime() - Date.now());
}
