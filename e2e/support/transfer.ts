import { readFile } from "node:fs/promises";

import type { Page } from "@playwright/test";

import { chooseMenuItem, getButton } from "./controls";

/** Loads the Projects tab and picks one file to import. */
export async function pickImportFile(page: Page, name: string, buffer: Buffer) {
  await page.goto("/");
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, "Import").click();
  await (await fileChooser).setFiles({ name, buffer, mimeType: "application/octet-stream" });
  await page.waitForURL(/\/import/);
}

export async function exportFromEditor(page: Page, menuItem: "This file" | "Whole project") {
  const downloadEvent = page.waitForEvent("download");
  await getButton(page, "Export").click();
  await chooseMenuItem(page, menuItem);
  const download = await downloadEvent;
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}
