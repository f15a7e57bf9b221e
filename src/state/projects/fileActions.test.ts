import { createProjectFixture, reloadProjectState } from "../../testing/projectFixture";
import { savePendingChanges } from "./autosave";
import { deleteEntry, moveEntry } from "./fileActions";
import { getProject, loadProjectFiles } from "./projectStore";

let fileStore;
let projectId;

beforeEach(async () => {
  fileStore = await reloadProjectState();
  ({ projectId } = await createProjectFixture(["shop/Main.java", "shop/Item.java", "notes.txt"]));
});

afterEach(() => savePendingChanges());

it("keeps the main file set when its directory is renamed", () => {
  moveEntry(projectId, "shop", "store");

  expect(getProject(projectId).mainFile).toBe("store/Main.java");
});

it("clears the main file when it is deleted", async () => {
  await deleteEntry(projectId, "shop/Main.java");

  expect(getProject(projectId).mainFile).toBe("");
});

it("removes a deleted directory's files from storage", async () => {
  await deleteEntry(projectId, "shop");
  await savePendingChanges();

  await reloadProjectState(fileStore);

  expect(await loadProjectFiles(projectId)).toMatchObject([{ path: "notes.txt" }]);
});
