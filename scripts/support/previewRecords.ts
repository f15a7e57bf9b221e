import type { Page } from "@playwright/test";

import { serializeRecord } from "../../src/services/storage/recordFormat";

export type PreviewFile = { path: string; text: string };

export function createPreviewFile(directory: string, record: { id: string }): PreviewFile {
  return { path: `${directory}/${record.id}.1.json`, text: serializeRecord(record) };
}

/** Starts the app, which creates the preview's file store. */
export async function openProjectList(page: Page): Promise<void> {
  await page.goto("/");
  await page.getByRole("heading", { name: "Projects", exact: true }).waitFor();
}

/**
 * Writes into the IndexedDB store that stands in for the file system in the preview. The app must
 * have started once, and finds the files at its next start.
 */
export async function writePreviewFiles(page: Page, files: PreviewFile[]): Promise<void> {
  await page.evaluate(async (entries) => {
    const request = indexedDB.open("demitasse");
    await new Promise((resolve) => request.addEventListener("success", resolve));
    const transaction = request.result.transaction("files", "readwrite");
    for (const { path, text } of entries) transaction.objectStore("files").put(text, path);
    await new Promise((resolve) => transaction.addEventListener("complete", resolve));
  }, files);
}

export function writePreviewRecords<Value extends { id: string }>(
  page: Page,
  directory: string,
  records: Value[],
): Promise<void> {
  return writePreviewFiles(
    page,
    records.map((record) => createPreviewFile(directory, record)),
  );
}
