import { UploadRejectedError } from "../../domain/sync/syncContext";
import { ApiError, NetworkError } from "../../services/api/errors";
import { readSourceFiles } from "../../services/storage/projectRepository";
import { getLoadedFiles, getProject, loadProjects, sourceFiles$ } from "../projects/projectStore";
import { joinSync, pairingCode$, requestSync, disableSync } from "./syncActions";
import { syncActivity$ } from "./syncRunner";
import { getSyncState } from "./syncStates";
import {
  editMainFile,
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

describe("sync state", () => {
  it("is synced after an upload", () => {
    expect(getSyncState(PROJECT_ID)).toBe("synced");
  });

  it("is local after an edit", () => {
    editMainFile("edited");
    expect(getSyncState(PROJECT_ID)).toBe("local");
  });
});

describe("failures", () => {
  it.each([
    ["offline", new NetworkError("request failed")],
    ["quota", new UploadRejectedError("quota")],
    ["other", new ApiError(503, "service_unavailable", "")],
  ])("reports %s", async (expectedFailure, error) => {
    jest.spyOn(fixture.server, "uploadProject").mockRejectedValueOnce(error);
    editMainFile("edited");
    await requestSync();
    expect(syncActivity$.failure.get()).toBe(expectedFailure);
  });

  it("retries until the server responds", async () => {
    const error = new NetworkError("request failed");
    jest
      .spyOn(fixture.server, "fetchChanges")
      .mockRejectedValueOnce(error)
      .mockRejectedValueOnce(error);
    await requestSync();
    await jest.runAllTimersAsync();
    expect(syncActivity$.failure.get()).toBeNull();
  });

  it("saves a download after a full disk has free space again", async () => {
    await pushMainFile(fixture.otherDevice, "remote");
    const writeText = jest
      .spyOn(fixture.fileStore, "writeText")
      .mockRejectedValue(new Error("ENOSPC"));
    await requestSync();
    expect(syncActivity$.failure.get()).toBe("storage");

    writeText.mockRestore();
    await jest.runAllTimersAsync();
    expect(getContents(await readSourceFiles(PROJECT_ID))["Main.java"]).toBe("remote");
  });
});

describe("storage", () => {
  it("saves an edit made during a sync before uploading it", async () => {
    editMainFileDuringNextSync(fixture.server, "typed");
    await requestSync();
    expect(getContents(await readSourceFiles(PROJECT_ID))["Main.java"]).toBe("typed");
  });

  it("does not overwrite the synced content with the older copy of a corrupt file", async () => {
    editMainFile("newest");
    await jest.runAllTimersAsync();
    const pairingCode = pairingCode$.get();
    await disableSync();
    const { id: fileId } = getLoadedFiles(PROJECT_ID).find(({ path }) => path === "Main.java");
    await fixture.fileStore.writeText(`source-files/${PROJECT_ID}/${fileId}.2.json`, "corrupt");
    sourceFiles$.set({});

    await joinSync(pairingCode);
    await jest.runAllTimersAsync();

    expect(await pullContents(fixture.otherDevice)).toEqual({
      Lab: { "Main.java": "main", "Util.java": "util" },
      "Lab (other device)": { "Main.java": "newest", "Util.java": "util" },
    });
  });

  it("restores the synced settings of a project whose record is unreadable", async () => {
    await fixture.fileStore.writeText(`projects/${PROJECT_ID}.1.json`, "corrupt");
    await loadProjects();
    await requestSync();
    await loadProjects();

    expect(getProject(PROJECT_ID)).toMatchObject({ name: "Lab", javaVersion: "11" });
  });
});
