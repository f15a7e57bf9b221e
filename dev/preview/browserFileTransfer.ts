import type { FileTransfer } from "../../src/services/fileTransfer";

function showFilePicker(): Promise<File[]> {
  const input = Object.assign(document.createElement("input"), { type: "file", multiple: true });
  return new Promise((resolve) => {
    input.addEventListener("change", () => resolve([...(input.files ?? [])]));
    input.addEventListener("cancel", () => resolve([]));
    input.click();
  });
}

/** A file input stands in for the picker, and a download for the share sheet. */
export const browserFileTransfer: FileTransfer = {
  async pickFiles() {
    return (await showFilePicker()).map((file) => ({
      name: file.name,
      sizeBytes: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    }));
  },
  receiveFiles: (url) => Promise.reject(new Error(`a browser cannot receive ${url}`)),
  async shareFile({ name, bytes }) {
    const href = URL.createObjectURL(new Blob([new Uint8Array(bytes)]));
    Object.assign(document.createElement("a"), { href, download: name }).click();
  },
};
