import { getLoadedFiles } from "../projects/projectStore";
import { keepBothVersions, keepCopy, keepOriginal } from "./conflictActions";
import { requestSync } from "./syncActions";
import { getSyncState, listConflicts } from "./syncStates";
import {
  editMainFileDuringNextSync,
  getContents,
  PROJECT_ID,
  pullContents,
  pushMainFile,
  setUpSyncFixture,
} from "./testing/syncFixture";

jest.mock("../../services/sync/syncClient");
jest.mock("../../services/sync/cryptography", () =>
  require("../../domain/sync/testing/nodeCryptography"),
);

const fixture = setUpSyncFixture();

describe("a conflict with an unsaved edit", () => {
  const LOCAL_FILES = { "Main.java": "typed", "Util.java": "util" };
  const REMOTE_FILES = { "Main.java": "remote", "Util.java": "util" };

  beforeEach(async () => {
    await pushMainFile(fixture.otherDevice, "remote");
    editMainFileDuringNextSync(fixture.server, "typed");
    await requestSync();
  });

  it("keeps the edit in the project", () => {
    expect(getContents(getLoadedFiles(PROJECT_ID))).toEqual(LOCAL_FILES);
  });

  it("sets the sync state to conflict", () => {
    expect(getSyncState(PROJECT_ID)).toBe("conflict");
  });

  it.each([
    ["keepOriginal", keepOriginal, { Lab: LOCAL_FILES }],
    ["keepCopy", keepCopy, { Lab: REMOTE_FILES }],
    [
      "keepBothVersions",
      keepBothVersions,
      { Lab: LOCAL_FILES, "Lab (other device)": REMOTE_FILES },
    ],
  ])("is resolved on every device by %s", async (_name, resolveConflict, expectedContents) => {
    await resolveConflict(listConflicts()[0]);
    await jest.runAllTimersAsync();
    expect(getSyncState(PROJECT_ID)).toBe("synced");
    expect(await pullContents(fixture.otherDevice)).toEqual(expectedContents);
  });
});
