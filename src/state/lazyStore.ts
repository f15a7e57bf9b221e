import { observable } from "@legendapp/state";
import { useValue } from "@legendapp/state/react";
import type { z } from "zod";

import { createTaskQueue } from "../services/createTaskQueue";
import { createRecordStore } from "../services/storage/recordStore";

export type LoadableStore = { load: () => Promise<void>; isLoaded: () => boolean };

export type LazyStore<Value> = LoadableStore & {
  /** Observable. Empty until the store is loaded. */
  getRecords: () => Record<string, Value>;
  /**
   * Loads the store, then replaces a record by the result of `getNext`; undefined removes it.
   * Updates run in order, and memory changes only after storage has.
   */
  update: (id: string, getNext: (current: Value | undefined) => Value | undefined) => Promise<void>;
};

type LazyStoreOptions<Value> = { directory: string; schema: z.ZodType<Value>; label: string };

/** A directory of records that is read on first use and then kept in memory. */
export function createLazyStore<Value extends { id: string }>(
  options: LazyStoreOptions<Value>,
): LazyStore<Value> {
  const recordStore = createRecordStore(options);
  const enqueue = createTaskQueue();
  // Only the revision is observable, so Legend State does not diff a thousand records per change.
  const revision$ = observable(0);
  let records: Record<string, Value> = {};

  function setRecords(nextRecords: Record<string, Value>): void {
    records = nextRecords;
    revision$.set((revision) => revision + 1);
  }

  const isLoaded = (): boolean => revision$.peek() > 0;

  async function loadOnce(): Promise<void> {
    if (isLoaded()) return;
    const values = await recordStore.loadAll();
    setRecords(Object.fromEntries(values.map((value) => [value.id, value])));
  }

  return {
    isLoaded,
    load: () => enqueue(loadOnce),
    getRecords() {
      revision$.get();
      return records;
    },
    update: (id, getNext) =>
      enqueue(async () => {
        await loadOnce();
        const { [id]: current, ...otherRecords } = records;
        const next = getNext(current);
        if (next === current) return;
        await (next ? recordStore.save(id, next) : recordStore.remove(id));
        setRecords(next ? { ...otherRecords, [id]: next } : otherRecords);
      }),
  };
}

export function useRecords<Value>(store: LazyStore<Value>): Record<string, Value> {
  return useValue(() => store.getRecords());
}
