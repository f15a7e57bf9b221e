import { deviceFileStore } from "./deviceFileStore";

afterEach(() => deviceFileStore.deleteDirectory("a"));

it("reads back text written to a new nested directory", async () => {
  await deviceFileStore.writeText("a/b/one.json", "héllo ☕");
  expect(await deviceFileStore.readText("a/b/one.json")).toBe("héllo ☕");
});

it("lists files and directories by name", async () => {
  await deviceFileStore.writeText("a/one.json", "1");
  await deviceFileStore.writeText("a/b/two.json", "2");
  expect((await deviceFileStore.listEntries("a")).sort()).toEqual(["b", "one.json"]);
});

it("lists nothing for a missing directory", async () => {
  expect(await deviceFileStore.listEntries("a")).toEqual([]);
});

it("moves a file into a new directory", async () => {
  await deviceFileStore.writeText("a/one.json", "1");
  await deviceFileStore.moveFile("a/one.json", "a/b/one.json");
  expect(await deviceFileStore.listEntries("a")).toEqual(["b"]);
  expect(await deviceFileStore.readText("a/b/one.json")).toBe("1");
});

it("ignores the deletion of a missing file", async () => {
  await expect(deviceFileStore.deleteFile("a/missing.json")).resolves.toBeUndefined();
});
