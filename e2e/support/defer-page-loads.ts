import type { Page } from "@playwright/test";

declare global {
  var historyTraversal: Promise<unknown> | undefined;
}

function trackHistoryTraversals(): void {
  const traverseHistory = history.go.bind(history);
  history.go = (delta) => {
    window.historyTraversal = new Promise((resolve) =>
      navigation.addEventListener("currententrychange", resolve, { once: true }),
    );
    traverseHistory(delta);
  };
}

/** A background task runs after the React effect that calls `history.go`. */
export function waitForHistoryTraversal(): Promise<unknown> {
  return scheduler.postTask(() => window.historyTraversal, { priority: "background" });
}

/**
 * A screen closes before the asynchronous `history.go` has changed the URL. This makes `page.goto` and `page.reload`
 * wait for that traversal instead of racing it.
 */
export async function deferPageLoads(page: Page): Promise<void> {
  await page.addInitScript(trackHistoryTraversals);
  const loadUrl = page.goto.bind(page);
  const reloadPage = page.reload.bind(page);
  page.goto = (...parameters) => page.evaluate(waitForHistoryTraversal).then(() => loadUrl(...parameters));
  page.reload = (options) => page.evaluate(waitForHistoryTraversal).then(() => reloadPage(options));
}
