import { expect, type Page } from "@playwright/test";
import axeCore from "axe-core";

declare const axe: typeof axeCore;

/**
 * Runs axe on the last element that matches `selector`. Loads axe once per document, whereas `@axe-core/playwright`
 * loads it into the page and into a second page on every run.
 */
export async function listAxeViolations(
  page: Page,
  selector = "html",
  options: axeCore.RunOptions = {},
): Promise<string[]> {
  if (await page.evaluate(() => typeof axe === "undefined")) await page.evaluate(axeCore.source);
  return page.evaluate(
    async ([scopeSelector, runOptions]) => {
      const scope = [...document.querySelectorAll(scopeSelector)].at(-1);
      if (!scope) throw new Error(`No element matches selector ${scopeSelector}`);
      const { violations } = await axe.run(scope, { resultTypes: ["violations"], ...runOptions });
      return violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html, failureSummary }) => `axe ${id} at ${html.slice(0, 200)} ${failureSummary}`),
      );
    },
    [selector, options] as const,
  );
}

export async function expectAccessible(page: Page, selector?: string): Promise<void> {
  expect(await listAxeViolations(page, selector)).toEqual([]);
}
