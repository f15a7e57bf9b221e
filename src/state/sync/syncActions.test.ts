import { NetworkError } from "../../services/api/errors";
import { readSourceFiles } from "../../services/storage/projectRepository";
import { deleteEntry } from "../projects/fileActions";
import { createProject, deleteProject } from "../projects/projectActions";
import { getLoadedFiles, listProjectNames } from "../projects/projectStore";
import {
  deleteSyncedCopy,
  joinSync,
  pairingCode$,
  requestSync,
  resumeSync,
  disableSync,
} from "./syncActions";
import { isSyncEnabled } from "./syncStates";
import {
  editMainFile,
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

describe("triggers", () => {
  it("uploads an edit after it is saved", async () => {
    editMainFile("edited");
    await jest.runAllTimersAsync();
    expect((await pullContents(fixture.otherDevice)).Lab["Main.java"]).toBe("edited");
  });

  it("uploads a file deletion", async () => {
    await deleteEntry(PROJECT_ID, "Util.java");
    await jest.runAllTimersAsync();
    expect(await pullContents(fixture.otherDevice)).toEqual({ Lab: { "Main.java": "main" } });
  });

  it("uploads a project deletion", async () => {
    await deleteProject(PROJECT_ID);
    await jest.runAllTimersAsync();
    expect(await pullContents(fixture.otherDevice)).toEqual({});
  });

  it("makes no request after a Quick Run draft is saved", async () => {
    fixture.server.requestCount = 0;
    await createProject({ kind: "quickRun", name: "", javaVersion: "21", mainFile: "", files: [] });
    await jest.runAllTimersAsync();
    expect(fixture.server.requestCount).toBe(0);
  });

  it("stores remote changes when the app returns to the foreground", async () => {
    await pushMainFile(fixture.otherDevice, "remote");
    fixture.changeAppState("active");
    await jest.runAllTimersAsync();
    expect(getContents(await readSourceFiles(PROJECT_ID))["Main.java"]).toBe("remote");
  });

  it("does not start another sync for the changes that it downloads", async () => {
    await pushMainFile(fixture.otherDevice, "remote");
    fixture.server.requestCount = 0;
    await requestSync();
    await jest.runAllTimersAsync();
    expect(fixture.server.requestCount).toBe(1);
  });
});

describe("disabling sync", () => {
  it("stops the retries of two overlapping joins", async () => {
    const fetchChanges = jest.spyOn(fixture.server, "fetchChanges");
    fetchChanges.mockRejectedValue(new NetworkError("request failed"));
    await Promise.all([joinSync(pairingCode$.get()), joinSync(pairingCode$.get())]);
    await requestSync();
    await disableSync();
    fetchChanges.mockRestore();
    fixture.server.requestCount = 0;
    await jest.runAllTimersAsync();
    expect(fixture.server.requestCount).toBe(0);
  });

  it("stops making requests", async () => {
    await disableSync();
    fixture.server.requestCount = 0;
    editMainFile("edited");
    fixture.changeAppState("active");
    await jest.runAllTimersAsync();
    expect(fixture.server.requestCount).toBe(0);
  });

  it("removes the secret", async () => {
    await disableSync();
    expect(fixture.secrets.size).toBe(0);
  });

  it("stays disabled at launch when only a secret from an earlier install remains", async () => {
    const storedSecrets = new Map(fixture.secrets);
    await disableSync();
    fixture.secrets = storedSecrets;
    await resumeSync();
    expect(isSyncEnabled()).toBe(false);
  });

  it("takes remote edits without a conflict after rejoining", async () => {
    const pairingCode = pairingCode$.get();
    await disableSync();
    await pushMainFile(fixture.otherDevice, "remote");
    await joinSync(pairingCode);
    await jest.runAllTimersAsync();
    expect(listProjectNames()).toEqual(["Lab"]);
    expect(getContents(getLoadedFiles(PROJECT_ID))["Main.java"]).toBe("remote");
  });

  it("does not upload again after the copy is deleted", async () => {
    editMainFile("edited");
    await Promise.all([deleteSyncedCopy(), requestSync()]);
    await jest.runAllTimersAsync();
    expect(fixture.server.createBackup().records.size).toBe(0);
  });

  it("stays enabled if the copy could not be deleted", async () => {
    jest.spyOn(fixture.server, "deleteCopy").mockRejectedValue(new NetworkError("request failed"));
    await expect(deleteSyncedCopy()).rejects.toThrow(NetworkError);
    expect(isSyncEnabled()).toBe(true);
  });
});
