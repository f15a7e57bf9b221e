import { AppState } from "react-native";

import { UploadRefusedError } from "../../domain/sync/syncContext";
import { FakeSyncServer } from "../../domain/sync/testing/FakeSyncServer";
import { TestDevice } from "../../domain/sync/testing/TestDevice";
import { ApiError, NetworkError } from "../../services/api/errors";
import { readSourceFiles } from "../../services/storage/projectRepository";
import { createSyncClient } from "../../services/sync/syncClient";
import { installTestServices } from "../../testing/testServices";
import { deleteEntry } from "../projects/fileActions";
import { createProject, deleteProject, editFileContent } from "../projects/projectActions";
import {
  getLoadedFiles,
  listProjectNames,
  projects$,
  sourceFiles$,
} from "../projects/projectStore";
import { keepBoth, keepCopy, keepOriginal } from "./conflictActions";
import {
  addSyncTriggers,
  deleteSyncedCopy,
  joinSync,
  pairingCode$,
  requestSync,
  resumeSync,
  turnOffSync,
  turnOnSync,
} from "./syncActions";
import { syncActivity$ } from "./syncRunner";
import { getSyncState, isSyncOn, listConflicts } from "./syncStates";

jest.mock("expo-network", () => ({ addNetworkStateListener: jest.fn() }));
jest.mock("../../services/sync/syncClient", () => ({
  createSyncClient: jest.fn(),
  UnreadableRecordError: class extends Error {},
}));
jest.mock("../../services/sync/cryptography", () => {
  const { createHash } = require("node:crypto");
  return {
    sha256: async (bytes) => new Uint8Array(createHash("sha256").update(bytes).digest()),
    hashContent: async (content) => createHash("sha256").update(content).digest("hex"),
  };
});

const FILES = [
  { path: "Main.java", content: "main" },
  { path: "Util.java", content: "util" },
];

let server;
let secrets;
let fileStore;
let otherDevice;
let projectId;
let changeAppState;

function getContents(files) {
  return Object.fromEntries(files.map((file) => [file.path, file.content]));
}

function editMain(content) {
  const file = getLoadedFiles(projectId).find(({ path }) => path === "Main.java");
  editFileContent(projectId, file.id, content);
}

async function editMainOnOtherDevice(content) {
  otherDevice.writeFile(projectId, "Main.java", content);
  await otherDevice.sync();
}

async function getOtherDeviceContents() {
  await otherDevice.sync();
  return otherDevice.getContents();
}

beforeAll(() => {
  jest.spyOn(AppState, "addEventListener").mockImplementation((_event, listener) => {
    changeAppState = listener;
  });
  addSyncTriggers();
});

beforeEach(async () => {
  jest.useFakeTimers();
  jest.spyOn(console, "warn").mockImplementation(() => {});
  secrets = new Map();
  ({ fileStore } = installTestServices({
    secretStore: {
      read: async (key) => secrets.get(key) ?? null,
      write: async (key, value) => secrets.set(key, value),
      remove: async (key) => secrets.delete(key),
    },
  }));
  projects$.set({});
  server = new FakeSyncServer();
  createSyncClient.mockResolvedValue(server);
  otherDevice = new TestDevice("other", server);
  const options = { name: "Lab", javaVersion: "21", mainFile: "Main.java", files: FILES };
  ({ id: projectId } = await createProject(options));
  await turnOnSync();
  await jest.runAllTimersAsync();
  await otherDevice.sync();
});

afterEach(async () => {
  await turnOffSync();
  jest.useRealTimers();
});

describe("triggers", () => {
  it("uploads an edit after it is saved", async () => {
    editMain("edited");
    await jest.runAllTimersAsync();
    expect((await getOtherDeviceContents()).Lab["Main.java"]).toBe("edited");
  });

  it("uploads a file deletion", async () => {
    await deleteEntry(projectId, "Util.java");
    await jest.runAllTimersAsync();
    expect(await getOtherDeviceContents()).toEqual({ Lab: { "Main.java": "main" } });
  });

  it("uploads a project deletion", async () => {
    await deleteProject(projectId);
    await jest.runAllTimersAsync();
    expect(await getOtherDeviceContents()).toEqual({});
  });

  it("makes no request after a Quick Run draft is saved", async () => {
    server.requestCount = 0;
    await createProject({ kind: "quickRun", name: "", javaVersion: "21", mainFile: "", files: [] });
    await jest.runAllTimersAsync();
    expect(server.requestCount).toBe(0);
  });

  it("stores remote changes when the app returns to the foreground", async () => {
    await editMainOnOtherDevice("remote");
    changeAppState("active");
    await jest.runAllTimersAsync();
    expect(getContents(await readSourceFiles(projectId))["Main.java"]).toBe("remote");
  });

  it("does not start another sync for the changes that it downloads", async () => {
    await editMainOnOtherDevice("remote");
    server.requestCount = 0;
    await requestSync();
    await jest.runAllTimersAsync();
    expect(server.requestCount).toBe(1);
  });
});

describe("sync state", () => {
  it("is synced after an upload", () => {
    expect(getSyncState(projectId)).toBe("synced");
  });

  it("is local after an edit", () => {
    editMain("edited");
    expect(getSyncState(projectId)).toBe("local");
  });
});

describe("failures", () => {
  it.each([
    ["offline", new NetworkError("request failed")],
    ["quota", new UploadRefusedError("quota")],
    ["other", new ApiError(503, "service_unavailable", "")],
  ])("reports %s", async (expectedFailure, error) => {
    jest.spyOn(server, "uploadProject").mockRejectedValueOnce(error);
    editMain("edited");
    await requestSync();
    expect(syncActivity$.failure.get()).toBe(expectedFailure);
  });

  it("retries until the server answers", async () => {
    const error = new NetworkError("request failed");
    jest.spyOn(server, "fetchChanges").mockRejectedValueOnce(error).mockRejectedValueOnce(error);
    await requestSync();
    await jest.runAllTimersAsync();
    expect(syncActivity$.failure.get()).toBeNull();
  });

  it("stores a download that a full disk refused once there is room", async () => {
    await editMainOnOtherDevice("remote");
    const writeText = jest.spyOn(fileStore, "writeText").mockRejectedValue(new Error("ENOSPC"));
    await requestSync();
    expect(syncActivity$.failure.get()).toBe("storage");

    writeText.mockRestore();
    await jest.runAllTimersAsync();
    expect(getContents(await readSourceFiles(projectId))["Main.java"]).toBe("remote");
  });
});

describe("storage", () => {
  it("holds text that was typed during a sync before the server does", async () => {
    const fetchChanges = server.fetchChanges.bind(server);
    jest.spyOn(server, "fetchChanges").mockImplementationOnce((cursor) => {
      editMain("typed");
      return fetchChanges(cursor);
    });
    await requestSync();
    expect(getContents(await readSourceFiles(projectId))["Main.java"]).toBe("typed");
  });

  it("does not overwrite the synced content with the older copy of a damaged file", async () => {
    editMain("newest");
    await jest.runAllTimersAsync();
    const pairingCode = pairingCode$.get();
    await turnOffSync();
    const { id: fileId } = getLoadedFiles(projectId).find(({ path }) => path === "Main.java");
    await fileStore.writeText(`source-files/${projectId}/${fileId}.2.json`, "damaged");
    sourceFiles$.set({});

    await joinSync(pairingCode);
    await jest.runAllTimersAsync();

    expect(await getOtherDeviceContents()).toEqual({
      Lab: { "Main.java": "main", "Util.java": "util" },
      "Lab (other device)": { "Main.java": "newest", "Util.java": "util" },
    });
  });
});

describe("turning sync off", () => {
  it("stops the retries of two overlapping joins", async () => {
    const fetchChanges = jest.spyOn(server, "fetchChanges");
    fetchChanges.mockRejectedValue(new NetworkError("request failed"));
    await Promise.all([joinSync(pairingCode$.get()), joinSync(pairingCode$.get())]);
    await requestSync();
    await turnOffSync();
    fetchChanges.mockRestore();
    server.requestCount = 0;
    await jest.runAllTimersAsync();
    expect(server.requestCount).toBe(0);
  });

  it("stops making requests", async () => {
    await turnOffSync();
    server.requestCount = 0;
    editMain("edited");
    changeAppState("active");
    await jest.runAllTimersAsync();
    expect(server.requestCount).toBe(0);
  });

  it("removes the secret", async () => {
    await turnOffSync();
    expect(secrets.size).toBe(0);
  });

  it("stays off at launch when only a secret from an earlier install remains", async () => {
    const storedSecrets = new Map(secrets);
    await turnOffSync();
    secrets = storedSecrets;
    await resumeSync();
    expect(isSyncOn()).toBe(false);
  });

  it("takes remote edits without a conflict after rejoining", async () => {
    const pairingCode = pairingCode$.get();
    await turnOffSync();
    await editMainOnOtherDevice("remote");
    await joinSync(pairingCode);
    await jest.runAllTimersAsync();
    expect(listProjectNames()).toEqual(["Lab"]);
    expect(getContents(getLoadedFiles(projectId))["Main.java"]).toBe("remote");
  });

  it("does not upload again after the copy is deleted", async () => {
    editMain("edited");
    await Promise.all([deleteSyncedCopy(), requestSync()]);
    await jest.runAllTimersAsync();
    expect(server.createBackup().records.size).toBe(0);
  });

  it("stays on if the copy could not be deleted", async () => {
    jest.spyOn(server, "deleteCopy").mockRejectedValue(new NetworkError("request failed"));
    await expect(deleteSyncedCopy()).rejects.toThrow(NetworkError);
    expect(isSyncOn()).toBe(true);
  });
});

describe("a conflict with unsaved typing", () => {
  const LOCAL_FILES = { "Main.java": "typed", "Util.java": "util" };
  const REMOTE_FILES = { "Main.java": "remote", "Util.java": "util" };

  beforeEach(async () => {
    await editMainOnOtherDevice("remote");
    const fetchChanges = server.fetchChanges.bind(server);
    jest.spyOn(server, "fetchChanges").mockImplementationOnce((cursor) => {
      editMain("typed");
      return fetchChanges(cursor);
    });
    await requestSync();
  });

  it("keeps the typing in the project", () => {
    expect(getContents(getLoadedFiles(projectId))).toEqual(LOCAL_FILES);
  });

  it("marks the project", () => {
    expect(getSyncState(projectId)).toBe("conflict");
  });

  it.each([
    ["keepOriginal", keepOriginal, { Lab: LOCAL_FILES }],
    ["keepCopy", keepCopy, { Lab: REMOTE_FILES }],
    ["keepBoth", keepBoth, { Lab: LOCAL_FILES, "Lab (other device)": REMOTE_FILES }],
  ])("is resolved on every device by %s", async (_name, resolveConflict, expectedContents) => {
    await resolveConflict(listConflicts()[0]);
    await jest.runAllTimersAsync();
    expect(getSyncState(projectId)).toBe("synced");
    expect(await getOtherDeviceContents()).toEqual(expectedContents);
  });
});
