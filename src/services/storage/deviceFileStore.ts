import { Directory, File, Paths } from "expo-file-system";

import type { FileStore } from "./fileStore";

const ROOT_DIRECTORY = "records";

function resolveFile(path: string): File {
  return new File(Paths.document, ROOT_DIRECTORY, path);
}

function resolveDirectory(path: string): Directory {
  return new Directory(Paths.document, ROOT_DIRECTORY, path);
}

function createParentDirectory(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

export const deviceFileStore: FileStore = {
  async listEntries(path) {
    const directory = resolveDirectory(path);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
  readText(path) {
    return resolveFile(path).text();
  },
  async writeText(path, text) {
    const file = resolveFile(path);
    createParentDirectory(file);
    file.write(text);
  },
  async moveFile(sourcePath, destinationPath) {
    const destination = resolveFile(destinationPath);
    createParentDirectory(destination);
    await resolveFile(sourcePath).move(destination);
  },
  async deleteFile(path) {
    const file = resolveFile(path);
    if (file.exists) file.delete();
  },
  async deleteDirectory(path) {
    const directory = resolveDirectory(path);
    if (directory.exists) directory.delete();
  },
};
