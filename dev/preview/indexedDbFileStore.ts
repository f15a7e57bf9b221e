import { createStore, del, get, promisifyRequest, set } from "idb-keyval";

import type { FileStore } from "../../src/services/storage/fileStore";

const store = createStore("demitasse", "files");

function createDirectoryRange(directory: string): IDBKeyRange {
  return IDBKeyRange.bound(`${directory}/`, `${directory}/\uffff`);
}

async function readText(path: string): Promise<string> {
  const text = await get<string>(path, store);
  if (text === undefined) throw new Error(`file ${path} does not exist`);
  return text;
}

export const indexedDbFileStore: FileStore = {
  async listEntries(directory) {
    const paths = await store("readonly", (files) =>
      promisifyRequest(files.getAllKeys(createDirectoryRange(directory))),
    );
    const names = paths.map((path) =>
      String(path)
        .slice(directory.length + 1)
        .replace(/\/.*/, ""),
    );
    return [...new Set(names)];
  },
  readText,
  writeText: (path, text) => set(path, text, store),
  async moveFile(sourcePath, destinationPath) {
    await set(destinationPath, await readText(sourcePath), store);
    await del(sourcePath, store);
  },
  deleteFile: (path) => del(path, store),
  deleteDirectory: (directory) =>
    store("readwrite", (files) => {
      files.delete(createDirectoryRange(directory));
      return promisifyRequest(files.transaction);
    }),
};
