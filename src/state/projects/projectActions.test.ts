import { createProjectFixture, reloadProjectState } from "../../testing/projectFixture";
import { savePendingChanges } from "./autosave";
import { createProject, deleteProject, duplicateProject, editFileContent } from "./projectActions";
import {
  getLoadedFiles,
  getProject,
  listProjectNames,
  listProjects,
  loadProjectFiles,
} from "./projectStore";
import { getRunConfig, updateRunConfig } from "./runConfigs";

let fileStore;

beforeEach(async () => {
  jest.spyOn(console, "warn").mockImplementation(() => {});
  fileStore = await reloadProjectState();
});

afterEach(() => savePendingChanges());

it("reads no source file at start-up", async () => {
  await createProjectFixture();
  const readText = jest.spyOn(Object.getPrototypeOf(fileStore), "readText");

  await reloadProjectState(fileStore);

  expect(readText.mock.calls).toEqual([[expect.stringMatching(/^projects\//)]]);
  readText.mockRestore();
});

it.each([0, 1, 2, 3, 4])(
  "keeps no part of a project whose creation is interrupted at step %i",
  async (step) => {
    fileStore.interruptAfter(step);
    await expect(createProjectFixture(["A.java", "B.java"])).rejects.toThrow("interrupted");

    await reloadProjectState(fileStore);

    expect(listProjects()).toEqual([]);
    expect([...fileStore.files.keys()].filter((path) => path.startsWith("source-files/"))).toEqual(
      [],
    );
  },
);

it("recovers the files of a project whose record is unreadable", async () => {
  const { projectId } = await createProjectFixture();
  fileStore.files.set(`projects/${projectId}.1.json`, "corrupt");

  await reloadProjectState(fileStore);

  expect(listProjectNames()).toEqual(["Recovered project"]);
  expect(await loadProjectFiles(projectId)).toMatchObject([{ content: "// Main.java" }]);
});

it.each([
  ["quickRun", "quick-run"],
  ["sample", "sample-1f3a"],
  ["exercise", "exercise-fizz-buzz"],
])("recovers a project of the kind %s without listing it", async (kind, id) => {
  const files = [{ path: "Main.java", content: "" }];
  await createProject({ id, kind, name: "Lab", javaVersion: "21", mainFile: "Main.java", files });
  fileStore.files.set(`projects/${id}.1.json`, "corrupt");
  await reloadProjectState(fileStore);

  expect(getProject(id)).toMatchObject({ kind, mainFile: "Main.java" });
});

it("duplicates unsaved edits", async () => {
  const { projectId, fileId } = await createProjectFixture();
  editFileContent(projectId, fileId, "edited");

  const copy = await duplicateProject(projectId);

  expect(getLoadedFiles(copy.id)).toMatchObject([{ projectId: copy.id, content: "edited" }]);
});

it("duplicates the arguments and input", async () => {
  const { projectId } = await createProjectFixture();
  updateRunConfig(projectId, { args: "a", stdin: "1" });

  const copy = await duplicateProject(projectId);

  expect(getRunConfig(copy.id)).toMatchObject({ args: "a", stdin: "1" });
});

it("leaves nothing in storage after deleting a project with a pending save", async () => {
  const { projectId, fileId } = await createProjectFixture();
  updateRunConfig(projectId, { args: "a" });
  editFileContent(projectId, fileId, "edited");

  await deleteProject(projectId);
  await savePendingChanges();

  expect([...fileStore.files.keys()]).toEqual([]);
});

it("deletes a project on a full disk", async () => {
  const { projectId } = await createProjectFixture();
  fileStore.isFull = true;

  await deleteProject(projectId);

  expect(fileStore.files.size).toBe(0);
});

it("removes a project from the list before its files are deleted", async () => {
  const { projectId } = await createProjectFixture();

  const deletion = deleteProject(projectId);

  expect(listProjects()).toEqual([]);
  await deletion;
});

it("keeps a whole project when its deletion fails partway", async () => {
  const { projectId } = await createProjectFixture();
  const deleteDirectory = fileStore.deleteDirectory.bind(fileStore);
  jest.spyOn(fileStore, "deleteDirectory").mockImplementationOnce(async (directory) => {
    await deleteDirectory(directory);
    throw new Error("EIO");
  });
  await expect(deleteProject(projectId)).rejects.toThrow("EIO");
  await savePendingChanges();

  await reloadProjectState(fileStore);

  expect(await loadProjectFiles(projectId)).toHaveLength(1);
});
