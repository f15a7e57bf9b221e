import { z } from "zod";

import { MemoryFileStore } from "../../testing/MemoryFileStore";
import { installTestServices } from "../../testing/testServices";
import { createRecordStore } from "./recordStore";
import { storageProblems } from "./storageProblems";

const store = createRecordStore({ directory: "notes", schema: z.string(), label: "note" });
let fileStore;
let problems;
let unsubscribe;

function restartApp() {
  fileStore = new MemoryFileStore(fileStore.files);
  installTestServices({ fileStore });
}

beforeEach(() => {
  fileStore = new MemoryFileStore();
  installTestServices({ fileStore });
  problems = [];
  unsubscribe = storageProblems.subscribe((problem) => problems.push(problem.kind));
  jest.spyOn(console, "warn").mockImplementation(() => {});
});

afterEach(() => unsubscribe());

it("loads the last of several concurrent saves after a restart", async () => {
  await Promise.all(Array.from({ length: 11 }, (_, index) => store.saveRecord("a", `v${index}`)));
  restartApp();
  expect(await store.loadAllRecords()).toEqual(["v10"]);
});

it("keeps only the two newest generations", async () => {
  for (const value of ["one", "two", "three"]) await store.saveRecord("a", value);
  expect([...fileStore.files.keys()]).toEqual(["notes/a.2.json", "notes/a.3.json"]);
});

it("does not load a removed record", async () => {
  await store.saveRecord("a", "one");
  await store.saveRecord("a", "two");
  await store.removeRecord("a");
  restartApp();
  expect(await store.loadRecord("a")).toBeUndefined();
});

it.each([0, 1])("keeps a complete value when a save is interrupted at step %i", async (step) => {
  await store.saveRecord("a", "one");
  await store.saveRecord("a", "two");
  fileStore.interruptAfter(step);
  await expect(store.saveRecord("a", "three")).rejects.toThrow("interrupted");
  restartApp();
  expect(await store.loadRecord("a")).toBe(step === 0 ? "two" : "three");
});

describe("on a full disk", () => {
  beforeEach(async () => {
    await store.saveRecord("a", "one");
    fileStore.isFull = true;
    await expect(store.saveRecord("a", "two")).rejects.toThrow("ENOSPC");
  });

  it("reports the failed write", () => {
    expect(problems).toEqual(["writeFailed"]);
  });

  it("keeps the previous value", async () => {
    restartApp();
    expect(await store.loadRecord("a")).toBe("one");
  });
});

describe("when the newest generation is corrupt", () => {
  beforeEach(async () => {
    await store.saveRecord("a", "one");
    await store.saveRecord("a", "two");
    fileStore.files.set("notes/a.2.json", "corrupt");
    restartApp();
  });

  it("loads the previous generation", async () => {
    expect(await store.loadRecord("a")).toBe("one");
  });

  it("reports the record as restored", async () => {
    await store.loadRecord("a");

    expect(problems).toEqual(["restored"]);
  });

  it("never overwrites the corrupt file", async () => {
    await store.loadRecord("a");
    for (const value of ["three", "four", "five"]) await store.saveRecord("a", value);
    expect([...fileStore.files.values()]).toContain("corrupt");
  });
});

it("reports a record with an unknown schema version as unreadable", async () => {
  fileStore.files.set("notes/a.1.json", '{"schemaVersion":2,"value":"one"}');
  expect(await store.loadAllRecords()).toEqual([]);
  expect(problems).toEqual(["unreadable"]);
});

it("rejects an id that escapes the directory", async () => {
  await expect(store.saveRecord("../a", "one")).rejects.toThrow("record id");
});
