import AxeBuilder from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

export async function expectAccessible(page: Page, selector = "html"): Promise<void> {
  const builder = new AxeBuilder({ page }).include(selector).options({ resultTypes: ["violations"] });
  expect((await builder.analyze()).violations).toEqual([]);
}
