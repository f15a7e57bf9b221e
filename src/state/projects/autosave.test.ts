import { AppState } from "react-native";

import { readSourceFiles } from "../../services/storage/projectRepository";
import { createProjectFixture, reloadProjectState } from "../../testing/projectFixture";
import { addAutosaveTrigger, savePendingChanges, saveStatus$ } from "./autosave";
import { editFileContent } from "./projectActions";

let fileStore;
let projectId;
let fileId;

async function readStoredContent() {
  return (await readSourceFiles(projectId)).find((file) => file.id === fileId).content;
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.spyOn(console, "warn").mockImplementation(() => {});
  fileStore = await reloadProjectState();
  ({ projectId, fileId } = await createProjectFixture(["Main.java", "Other.java"]));
});

afterEach(() => jest.useRealTimers());

it("saves 1 s after the last keystroke", async () => {
  editFileContent(projectId, fileId, "a");
  await jest.advanceTimersByTimeAsync(900);
  editFileContent(projectId, fileId, "ab");

  await jest.advanceTimersByTimeAsync(999);
  expect(await readStoredContent()).toBe("// Main.java");
  await jest.advanceTimersByTimeAsync(1);
  expect(await readStoredContent()).toBe("ab");
});

it("saves at once when the app leaves the foreground", async () => {
  const addListener = jest.spyOn(AppState, "addEventListener");
  addAutosaveTrigger();
  editFileContent(projectId, fileId, "edited");

  addListener.mock.calls.at(-1)[1]("background");
  await jest.advanceTimersByTimeAsync(0);

  expect(await readStoredContent()).toBe("edited");
});

it("writes only the edited file", async () => {
  const writeText = jest.spyOn(fileStore, "writeText");

  editFileContent(projectId, fileId, "edited");
  await savePendingChanges();

  const sourcePaths = writeText.mock.calls
    .map(([path]) => path)
    .filter((path) => path.startsWith("source-files/"));
  expect(sourcePaths).toEqual([expect.stringContaining(fileId)]);
});

it("saves an edit that is made during a write", async () => {
  editFileContent(projectId, fileId, "first");
  const writeText = fileStore.writeText.bind(fileStore);
  jest.spyOn(fileStore, "writeText").mockImplementationOnce((path, text) => {
    editFileContent(projectId, fileId, "second");
    return writeText(path, text);
  });

  await jest.runAllTimersAsync();

  expect(await readStoredContent()).toBe("second");
});

describe("on a full disk", () => {
  beforeEach(async () => {
    fileStore.isFull = true;
    editFileContent(projectId, fileId, "edited");
    await savePendingChanges();
  });

  it("reports the save as failed", () => {
    expect(saveStatus$.get()).toBe("failed");
  });

  it("saves the edit once there is space", async () => {
    fileStore.isFull = false;

    await savePendingChanges();

    expect(await readStoredContent()).toBe("edited");
  });
});
