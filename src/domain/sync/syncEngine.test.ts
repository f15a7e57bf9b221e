import { createDevicePair, FILES } from "./testing/devicePair";

const YEAR_MS = 365 * 24 * 3_600_000;

let server, phone, tablet, projectId, expectSyncedContents;

beforeEach(async () => {
  ({ server, phone, tablet, projectId, expectSyncedContents } = await createDevicePair());
});

describe("requests", () => {
  it("makes one request when nothing changed", async () => {
    server.requestCount = 0;
    await phone.runSync();
    expect(server.requestCount).toBe(1);
  });

  it("reads no file and writes no ledger when nothing changed", async () => {
    const stepNames = [];
    phone.beforeStep = async (stepName) => stepNames.push(stepName);
    await phone.runSync();
    expect(stepNames).toEqual(["fetchChanges", "saveCursor"]);
  });

  it("uploads only the edited file", async () => {
    phone.writeFile(projectId, "Util.java", "edited");
    await phone.runSync();
    expect(server.uploads.at(-1).files.map((file) => file.content)).toEqual(["edited"]);
  });
});

describe("a change on one device", () => {
  it("propagates a file rename", async () => {
    phone.renameFile(projectId, "Util.java", "Tools.java");
    await expectSyncedContents({ Lab: { "Main.java": "main", "Tools.java": "util" } });
  });

  it("propagates a file deletion", async () => {
    phone.deleteFile(projectId, "Util.java");
    await expectSyncedContents({ Lab: { "Main.java": "main" } });
  });

  it("propagates a project deletion", async () => {
    phone.deleteProject(projectId);
    await expectSyncedContents({});
  });

  it("propagates an edit from a device whose clock is a year behind", async () => {
    tablet.clockSkewMs = -YEAR_MS;
    tablet.writeFile(projectId, "Main.java", "edited");
    await expectSyncedContents({ Lab: { ...FILES, "Main.java": "edited" } });
  });

  it("propagates an edit that has the timestamp of the previous one", async () => {
    const { updatedAt } = phone.getProject(projectId);
    phone.writeFile(projectId, "Main.java", "edited");
    phone.getProject(projectId).updatedAt = updatedAt;
    await expectSyncedContents({ Lab: { ...FILES, "Main.java": "edited" } });
  });

  it("restores a file that is missing without having been deleted", async () => {
    phone.removeFileWithoutTombstone(projectId, "Util.java");
    await expectSyncedContents({ Lab: FILES });
  });

  it("restores a project that is missing without having been deleted", async () => {
    phone.snapshots.delete(projectId);
    await expectSyncedContents({ Lab: FILES });
  });
});
