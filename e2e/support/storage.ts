import { expect, type Page } from "@playwright/test";

/** Makes a method of the IndexedDB store behind the preview's files throw. Runs in the page. */
function injectStoreFault({ methodName, message }: { methodName: string; message: string }) {
  const originalMethod = IDBObjectStore.prototype[methodName];
  window.removeStoreFault = () => (IDBObjectStore.prototype[methodName] = originalMethod);
  IDBObjectStore.prototype[methodName] = () => {
    throw new Error(message);
  };
}

const READ_FAULT = { methodName: "getAllKeys", message: "EIO: input/output error" };

export function failWrites(page: Page) {
  return page.evaluate(injectStoreFault, { methodName: "put", message: "ENOSPC: no space left" });
}

export function failReads(page: Page) {
  return page.evaluate(injectStoreFault, READ_FAULT);
}

/** Call before the first `goto`. */
export function failReadsAtStartUp(page: Page) {
  return page.addInitScript(injectStoreFault, READ_FAULT);
}

export function removeStorageFault(page: Page) {
  return page.evaluate(() => void window.removeStoreFault());
}

function listStoredPaths(page: Page) {
  return page.evaluate(async () => {
    const readResult = (request) =>
      new Promise((resolve, reject) => {
        request.addEventListener("success", () => resolve(request.result));
        request.addEventListener("error", () => reject(request.error));
      });
    const database = await readResult(indexedDB.open("demitasse"));
    return readResult(database.transaction("files").objectStore("files").getAllKeys());
  });
}

/** A change can show before it is written, and a page load in between would discard the write. */
export async function waitForStoredRecord(page: Page, directory: string) {
  await expect
    .poll(() => listStoredPaths(page))
    .toContainEqual(expect.stringMatching(`^${directory}/`));
}
