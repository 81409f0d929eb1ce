import { readFile } from "node:fs/promises";
import { expect, type Locator, type Page } from "@playwright/test";
import { createTestImage } from "@traslia/dev/testing/test-images";

type Name = string | RegExp;

/** Of several matches, the last is on the topmost panel or dialog. */
export function getButton(scope: Page | Locator, name: Name): Locator {
  return scope.getByRole("button", { name, exact: true }).last();
}

export function getField(scope: Page | Locator, label: string): Locator {
  return scope.getByRole("textbox", { name: label, exact: true }).last();
}

export function pressButton(scope: Page | Locator, name: Name): Promise<void> {
  return getButton(scope, name).click();
}

export async function fillFields(scope: Page | Locator, valuesByLabel: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(valuesByLabel)) await getField(scope, label).fill(value);
}

export async function selectOption(page: Page, label: string, option: string): Promise<void> {
  await pressButton(page, new RegExp(`^${label}: `));
  await page.getByRole("dialog", { name: label, exact: true }).last().getByText(option, { exact: true }).click();
}

/** Presses Save and waits until the editor has closed. */
export async function saveForm(page: Page): Promise<void> {
  await pressButton(page, "Save");
  await expect(getButton(page, "Save")).toBeHidden();
}

/** Presses `button`, which opens the browser's file chooser, and selects `file`. */
export async function chooseFile(
  button: Locator,
  file: { name: string; mimeType: string; buffer: Buffer },
): Promise<void> {
  const [chooser] = await Promise.all([button.page().waitForEvent("filechooser"), button.click()]);
  await chooser.setFiles(file);
}

export async function attachPhoto(page: Page, buttonName: Name, imageWidthPixels: number): Promise<void> {
  const buffer = await createTestImage(imageWidthPixels, imageWidthPixels * 0.75)
    .png()
    .toBuffer();
  await chooseFile(getButton(page, buttonName), { name: "photo.png", mimeType: "image/png", buffer });
  await expect(getButton(page, "Remove")).toBeVisible();
}

export async function downloadFile(page: Page, buttonName: Name): Promise<{ fileName: string; bytes: Buffer }> {
  const [download] = await Promise.all([page.waitForEvent("download"), pressButton(page, buttonName)]);
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}
