import { AppState } from "react-native";

import { FakeSyncServer } from "../../../domain/sync/testing/FakeSyncServer";
import { TestDevice } from "../../../domain/sync/testing/TestDevice";
import { createSyncClient } from "../../../services/sync/syncClient";
import { installTestServices } from "../../../testing/testServices";
import { createProject, editFileContent } from "../../projects/projectActions";
import { getLoadedFiles, projects$ } from "../../projects/projectStore";
import { addSyncTriggers, disableSync, enableSync } from "../syncActions";

export const PROJECT_ID = "lab";
const FILES = [
  { path: "Main.java", content: "main" },
  { path: "Util.java", content: "util" },
];

/**
 * Registers the hooks that give each test the project "Lab", synced with `otherDevice`. The test
 * file must mock `syncClient` and `cryptography`.
 */
export function setUpSyncFixture() {
  const fixture = {};

  beforeAll(() => {
    jest.spyOn(AppState, "addEventListener").mockImplementation((_event, listener) => {
      fixture.changeAppState = listener;
    });
    addSyncTriggers();
  });

  beforeEach(async () => {
    jest.useFakeTimers();
    jest.spyOn(console, "warn").mockImplementation(() => {});
    fixture.secrets = new Map();
    const secretStore = {
      readSecret: async (key) => fixture.secrets.get(key) ?? null,
      writeSecret: async (key, value) => fixture.secrets.set(key, value),
      removeSecret: async (key) => fixture.secrets.delete(key),
    };
    fixture.fileStore = installTestServices({ secretStore }).fileStore;
    fixture.server = new FakeSyncServer();
    fixture.otherDevice = new TestDevice("other", fixture.server);
    createSyncClient.mockResolvedValue(fixture.server);

    projects$.set({});
    const settings = { name: "Lab", javaVersion: "11", mainFile: "Main.java" };
    await createProject({ ...settings, id: PROJECT_ID, files: FILES });
    await enableSync();
    await jest.runAllTimersAsync();
    await fixture.otherDevice.runSync();
  });

  afterEach(async () => {
    await disableSync();
    jest.useRealTimers();
  });

  return fixture;
}

export function getContents(files) {
  return Object.fromEntries(files.map((file) => [file.path, file.content]));
}

export function editMainFile(content) {
  const file = getLoadedFiles(PROJECT_ID).find(({ path }) => path === "Main.java");
  editFileContent(PROJECT_ID, file.id, content);
}

export function editMainFileDuringNextSync(server, content) {
  const fetchChanges = server.fetchChanges.bind(server);
  jest.spyOn(server, "fetchChanges").mockImplementationOnce((cursor) => {
    editMainFile(content);
    return fetchChanges(cursor);
  });
}

export async function pushMainFile(device, content) {
  device.writeFile(PROJECT_ID, "Main.java", content);
  await device.runSync();
}

export async function pullContents(device) {
  await device.runSync();
  return device.getContents();
}
