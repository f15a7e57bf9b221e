/** A FileStore on a Map that can simulate a full disk and an interrupted process. */
export class MemoryFileStore {
  isFull = false;
  private remainingStepCount = Infinity;

  constructor(readonly files = new Map<string, string>()) {}

  /** After `stepCount` more changes, the next one is interrupted and all later ones do nothing. */
  interruptAfter(stepCount: number) {
    this.remainingStepCount = stepCount;
  }

  async listEntries(directory: string) {
    const paths = [...this.files.keys()].filter((path) => path.startsWith(`${directory}/`));
    return [...new Set(paths.map((path) => path.slice(directory.length + 1).split("/")[0]))];
  }

  async readText(path: string) {
    if (!this.files.has(path)) throw new Error(`ENOENT: ${path}`);
    return this.files.get(path);
  }

  async writeText(path: string, text: string) {
    if (this.isFull || this.remainingStepCount === 0) this.files.set(path, text.slice(0, 10));
    this.consumeStep();
    if (this.isFull) throw new Error(`ENOSPC: ${path}`);
    this.files.set(path, text);
  }

  async moveFile(sourcePath: string, destinationPath: string) {
    this.consumeStep();
    this.files.set(destinationPath, await this.readText(sourcePath));
    this.files.delete(sourcePath);
  }

  async deleteFile(path: string) {
    this.consumeStep();
    this.files.delete(path);
  }

  async deleteDirectory(directory: string) {
    for (const path of this.files.keys()) {
      if (path.startsWith(`${directory}/`)) await this.deleteFile(path);
    }
  }

  private consumeStep() {
    if (this.remainingStepCount-- <= 0) throw new Error("process interrupted");
  }
}
