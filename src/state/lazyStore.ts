import { observable } from "@legendapp/state";
import { useValue } from "@legendapp/state/react";
import type { z } from "zod";

import { createTaskQueue } from "../services/createTaskQueue";
import { createRecordStore } from "../services/storage/recordStore";

export type LoadableStore = { loadData: () => Promise<void>; isLoaded: () => boolean };

export type LazyStore<Value> = LoadableStore & {
  /** Observable. Empty until the store is loaded. */
  getRecords: () => Record<string, Value>;
  /**
   * Loads the store, then replaces a record by the result of `getNextRecord`; undefined removes it.
   * Updates run in order, and memory changes only after storage has.
   */
  updateRecord: (
    id: string,
    getNextRecord: (current: Value | undefined) => Value | undefined,
  ) => Promise<void>;
};

type LazyStoreOptions<Value> = { directory: string; schema: z.ZodType<Value>; label: string };

/** A directory of records that is read on first use and then kept in memory. */
export function createLazyStore<Value extends { id: string }>(
  options: LazyStoreOptions<Value>,
): LazyStore<Value> {
  const recordStore = createRecordStore(options);
  const enqueueTask = createTaskQueue();
  // Only the revision is observable, so Legend State does not diff a thousand records per change.
  const revision$ = observable(0);
  let records: Record<string, Value> = {};

  function setRecords(nextRecords: Record<string, Value>): void {
    records = nextRecords;
    revision$.set((revision) => revision + 1);
  }

  const isLoaded = (): boolean => revision$.peek() > 0;

  async function loadRecordsOnce(): Promise<void> {
    if (isLoaded()) return;
    const values = await recordStore.loadAllRecords();
    setRecords(Object.fromEntries(values.map((value) => [value.id, value])));
  }

  return {
    isLoaded,
    loadData: () => enqueueTask(loadRecordsOnce),
    getRecords() {
      revision$.get();
      return records;
    },
    updateRecord: (id, getNextRecord) =>
      enqueueTask(async () => {
        await loadRecordsOnce();
        const { [id]: current, ...otherRecords } = records;
        const next = getNextRecord(current);
        if (next === current) return;
        await (next ? recordStore.saveRecord(id, next) : recordStore.removeRecord(id));
        setRecords(next ? { ...otherRecords, [id]: next } : otherRecords);
      }),
  };
}

export function useRecords<Value>(store: LazyStore<Value>): Record<string, Value> {
  return useValue(() => store.getRecords());
}
