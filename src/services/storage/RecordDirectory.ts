import { createTaskQueue } from "../createTaskQueue";
import type { FileStore } from "./fileStore";

const UNREADABLE_DIRECTORY = "unreadable";
const RECORD_ID_PATTERN = /^[\w-]+$/;
const FILE_NAME_PATTERN = /^([\w-]+)\.(\d+)\.json$/;

/**
 * The files of one directory, named `<id>.<generation>.json`. The file system has no atomic
 * replace, so each write adds a generation and keeps the one before it.
 */
export class RecordDirectory {
  readonly enqueueTask = createTaskQueue();
  /** Generation numbers by record id, newest first. */
  private index: Map<string, number[]> | undefined;

  constructor(
    private readonly fileStore: FileStore,
    private readonly path: string,
  ) {}

  async listIds(): Promise<string[]> {
    return [...(await this.loadIndex()).keys()];
  }

  async listGenerations(id: string): Promise<number[]> {
    return (await this.loadIndex()).get(id) ?? [];
  }

  readGeneration(id: string, generation: number): Promise<string> {
    return this.fileStore.readText(this.getFilePath(id, generation));
  }

  async appendGeneration(id: string, text: string): Promise<void> {
    const generations = await this.listGenerations(id);
    const generation = (generations[0] ?? 0) + 1;
    const filePath = this.getFilePath(id, generation);
    try {
      await this.fileStore.writeText(filePath, text);
    } catch (error) {
      await this.fileStore.deleteFile(filePath);
      throw error;
    }
    this.index?.set(id, [generation, ...generations]);
    await this.deleteGenerations(id, generations.slice(1));
  }

  /** Deletes oldest first, so that an interruption never restores an older generation. */
  async deleteGenerations(id: string, generations: number[]): Promise<void> {
    for (const generation of [...generations].reverse()) {
      await this.fileStore.deleteFile(this.getFilePath(id, generation));
      this.removeFromIndex(id, generation);
    }
  }

  /** Moves the file to UNREADABLE_DIRECTORY, where no later write replaces it. */
  async quarantineGeneration(id: string, generation: number): Promise<void> {
    const filePath = this.getFilePath(id, generation);
    await this.fileStore.moveFile(filePath, `${UNREADABLE_DIRECTORY}/${filePath}.${Date.now()}`);
    this.removeFromIndex(id, generation);
  }

  async deleteAllRecords(): Promise<void> {
    this.index = undefined;
    await this.fileStore.deleteDirectory(this.path);
    await this.fileStore.deleteDirectory(`${UNREADABLE_DIRECTORY}/${this.path}`);
  }

  private getFilePath(id: string, generation: number): string {
    if (!RECORD_ID_PATTERN.test(id)) {
      throw new Error(`record id ${JSON.stringify(id)} does not match ${RECORD_ID_PATTERN}`);
    }
    return `${this.path}/${id}.${generation}.json`;
  }

  private removeFromIndex(id: string, generation: number): void {
    const remainingGenerations = this.index?.get(id)?.filter((other) => other !== generation) ?? [];
    if (remainingGenerations.length > 0) this.index?.set(id, remainingGenerations);
    else this.index?.delete(id);
  }

  private async loadIndex(): Promise<Map<string, number[]>> {
    if (this.index) return this.index;
    const index = new Map<string, number[]>();
    for (const fileName of await this.fileStore.listEntries(this.path)) {
      const [, id, generation] = FILE_NAME_PATTERN.exec(fileName) ?? [];
      if (id === undefined) continue;
      const generations = [...(index.get(id) ?? []), Number(generation)];
      index.set(
        id,
        generations.sort((first, second) => second - first),
      );
    }
    this.index = index;
    return index;
  }
}
