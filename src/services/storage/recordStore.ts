import type { z } from "zod";

import { getServices } from "../services";
import type { FileStore } from "./fileStore";
import { RecordDirectory } from "./RecordDirectory";
import { parseRecord, serializeRecord } from "./recordFormat";
import { storageProblems } from "./storageProblems";

type RecordStoreOptions<Value> = {
  directory: string;
  schema: z.ZodType<Value>;
  /** What a record is, in the user's words. Storage problems are reported with it. */
  label: string;
  /** Awaited before an unreadable generation is quarantined. */
  onCorruption?: () => Promise<void>;
};

/** Calls run in order. Ids consist of letters, digits, "_" and "-". */
export type RecordStore<Value> = {
  loadRecord: (id: string) => Promise<Value | undefined>;
  loadAllRecords: () => Promise<Value[]>;
  /** On failure, emits a storage problem and rejects. The previous value stays intact. */
  saveRecord: (id: string, value: Value) => Promise<void>;
  removeRecord: (id: string) => Promise<void>;
  removeAllRecords: () => Promise<void>;
};

// Stores on the same directory share its queue and index.
const directoriesByFileStore = new WeakMap<FileStore, Map<string, RecordDirectory>>();

function getRecordDirectory(path: string): RecordDirectory {
  const { fileStore } = getServices();
  const directories = directoriesByFileStore.get(fileStore) ?? new Map<string, RecordDirectory>();
  const directory = directories.get(path) ?? new RecordDirectory(fileStore, path);
  directoriesByFileStore.set(fileStore, directories.set(path, directory));
  return directory;
}

export function createRecordStore<Value>(options: RecordStoreOptions<Value>): RecordStore<Value> {
  const { schema, label } = options;

  function enqueueTask<Result>(
    task: (directory: RecordDirectory) => Promise<Result>,
  ): Promise<Result> {
    const directory = getRecordDirectory(options.directory);
    return directory.enqueueTask(() => task(directory));
  }

  async function readNewestValidGeneration(
    directory: RecordDirectory,
    id: string,
  ): Promise<Value | undefined> {
    const generations = await directory.listGenerations(id);
    for (const generation of generations) {
      try {
        const value = parseRecord(await directory.readGeneration(id, generation), schema);
        if (generation !== generations[0]) void storageProblems.emit({ kind: "restored", label });
        return value;
      } catch (error) {
        console.warn(`generation ${generation} of ${options.directory}/${id} is unreadable`, error);
        await options.onCorruption?.();
        await directory.quarantineGeneration(id, generation);
      }
    }
    if (generations.length > 0) void storageProblems.emit({ kind: "unreadable", label });
    return undefined;
  }

  return {
    loadRecord: (id) => enqueueTask((directory) => readNewestValidGeneration(directory, id)),
    loadAllRecords: () =>
      enqueueTask(async (directory) => {
        const ids = await directory.listIds();
        const values = await Promise.all(ids.map((id) => readNewestValidGeneration(directory, id)));
        return values.filter((value) => value !== undefined);
      }),
    async saveRecord(id, value) {
      // A value that the schema rejects would be written now and quarantined at the next start.
      const text = serializeRecord(schema.parse(value));
      try {
        await enqueueTask((directory) => directory.appendGeneration(id, text));
      } catch (error) {
        void storageProblems.emit({ kind: "writeFailed", label });
        throw error;
      }
    },
    removeRecord: (id) =>
      enqueueTask(async (directory) => {
        await directory.deleteGenerations(id, await directory.listGenerations(id));
      }),
    removeAllRecords: () => enqueueTask((directory) => directory.deleteAllRecords()),
  };
}
