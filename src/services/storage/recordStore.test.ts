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
  await Promise.all(Array.from({ length: 11 }, (_, index) => store.save("a", `v${index}`)));
  restartApp();
  expect(await store.loadAll()).toEqual(["v10"]);
});

it("keeps only the two newest generations", async () => {
  for (const value of ["one", "two", "three"]) await store.save("a", value);
  expect([...fileStore.files.keys()]).toEqual(["notes/a.2.json", "notes/a.3.json"]);
});

it("does not load a removed record", async () => {
  await store.save("a", "one");
  await store.save("a", "two");
  await store.remove("a");
  restartApp();
  expect(await store.load("a")).toBeUndefined();
});

it.each([0, 1])("keeps a complete value when a save is interrupted at step %i", async (step) => {
  await store.save("a", "one");
  await store.save("a", "two");
  fileStore.interruptAfter(step);
  await expect(store.save("a", "three")).rejects.toThrow("interrupted");
  restartApp();
  expect(await store.load("a")).toBe(step === 0 ? "two" : "three");
});

describe("on a full disk", () => {
  beforeEach(async () => {
    await store.save("a", "one");
    fileStore.isFull = true;
    await expect(store.save("a", "two")).rejects.toThrow("ENOSPC");
  });

  it("reports the failed write", () => {
    expect(problems).toEqual(["writeFailed"]);
  });

  it("keeps the previous value", async () => {
    restartApp();
    expect(await store.load("a")).toBe("one");
  });
});

describe("when the newest generation is damaged", () => {
  beforeEach(async () => {
    await store.save("a", "one");
    await store.save("a", "two");
    fileStore.files.set("notes/a.2.json", "damaged");
    restartApp();
  });

  it("loads the previous generation and reports it", async () => {
    expect(await store.load("a")).toBe("one");
    expect(problems).toEqual(["restored"]);
  });

  it("never overwrites the damaged file", async () => {
    await store.load("a");
    for (const value of ["three", "four", "five"]) await store.save("a", value);
    expect([...fileStore.files.values()]).toContain("damaged");
  });
});

it("reports a record with an unknown schema version as unreadable", async () => {
  fileStore.files.set("notes/a.1.json", '{"schemaVersion":2,"value":"one"}');
  expect(await store.loadAll()).toEqual([]);
  expect(problems).toEqual(["unreadable"]);
});

it("rejects an id that escapes the directory", async () => {
  await expect(store.save("../a", "one")).rejects.toThrow("record id");
});
