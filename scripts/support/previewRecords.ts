import type { Page } from "@playwright/test";

import { serializeRecord } from "../../src/services/storage/recordFormat";

/**
 * Writes into the IndexedDB store that stands in for the file system in the preview. The app must
 * have started once, and finds the records at its next start.
 */
export async function writePreviewRecords<Value extends { id: string }>(
  page: Page,
  directory: string,
  records: Value[],
): Promise<void> {
  const files = records.map((record) => ({
    path: `${directory}/${record.id}.1.json`,
    text: serializeRecord(record),
  }));
  await page.evaluate(async (entries) => {
    const request = indexedDB.open("demitasse");
    await new Promise((resolve) => request.addEventListener("success", resolve));
    const transaction = request.result.transaction("files", "readwrite");
    for (const { path, text } of entries) transaction.objectStore("files").put(text, path);
    await new Promise((resolve) => transaction.addEventListener("complete", resolve));
  }, files);
}
