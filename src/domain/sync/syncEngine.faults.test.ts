import { UploadRefusedError } from "./syncContext";
import { createDevicePair, FILES, syncInOrder } from "./testing/devicePair";

let server, phone, tablet, projectId, expectSyncedContents, expectSyncedSettings;

beforeEach(async () => {
  ({ server, phone, tablet, projectId, expectSyncedContents, expectSyncedSettings } =
    await createDevicePair());
});

async function syncAndFailAt(device, failingStepName) {
  device.beforeStep = async (stepName) => {
    if (stepName === failingStepName) throw new Error("Injected fault");
  };
  await expect(device.sync()).rejects.toThrow("Injected fault");
  device.beforeStep = async () => {};
}

describe("a server whose quota admits no new project", () => {
  beforeEach(() => {
    const uploadProject = server.uploadProject.bind(server);
    server.uploadProject = async (epoch, upload) => {
      if (upload.baseRevision === 0) throw new UploadRefusedError("quota");
      return uploadProject(epoch, upload);
    };
  });

  it("still receives changes to other projects", async () => {
    phone.createProject("Large", FILES);
    phone.deleteFile(projectId, "Util.java");
    await expect(phone.sync()).rejects.toThrow(UploadRefusedError);
    await tablet.sync();
    expect(tablet.getContents()).toEqual({ Lab: { "Main.java": "main" } });
  });

  it("keeps a remote edit whose conflict copy it refused", async () => {
    phone.writeFile(projectId, "Main.java", "phone");
    tablet.writeFile(projectId, "Main.java", "tablet");
    await phone.sync();
    await expect(tablet.sync()).rejects.toThrow(UploadRefusedError);
    await phone.sync();
    expect(phone.getContents().Lab["Main.java"]).toBe("phone");
  });
});

describe("faults", () => {
  it("creates no duplicate when another device builds on an unacknowledged upload", async () => {
    phone.writeFile(projectId, "Main.java", "first");
    await syncAndFailAt(phone, "uploadResponse");
    await tablet.sync();
    tablet.writeFile(projectId, "Main.java", "second");
    await tablet.sync();
    phone.writeFile(projectId, "Util.java", "edited");
    await expectSyncedContents({ Lab: { "Main.java": "second", "Util.java": "edited" } });
  });

  it("creates no duplicate after a crash between saving a project and its ledger", async () => {
    phone.writeFile(projectId, "Main.java", "edited");
    await phone.sync();
    await syncAndFailAt(tablet, "saveLedger");
    tablet.restart();
    await expectSyncedContents({ Lab: { ...FILES, "Main.java": "edited" } });
  });

  it("resumes after a ledger is lost", async () => {
    phone.ledgers.clear();
    phone.writeFile(projectId, "New.java", "new");
    await expectSyncedContents({ Lab: { ...FILES, "New.java": "new" } });
  });

  it("keeps edits that a database restore removed from the server", async () => {
    const backup = server.createBackup();
    phone.writeFile(projectId, "Main.java", "after the backup");
    await phone.sync();
    server.restoreBackup(backup);
    await expectSyncedContents({ Lab: { ...FILES, "Main.java": "after the backup" } });
  });

  it("keeps a deletion that a database restore removed from the server", async () => {
    const backup = server.createBackup();
    phone.deleteProject(projectId);
    await syncInOrder(phone, tablet);
    server.restoreBackup(backup);
    await expectSyncedContents({});
  });

  it("keeps local projects when the server copy is deleted", async () => {
    server.deleteCopy();
    await expectSyncedContents({ Lab: FILES });
  });
});

describe("a project that was recovered without its record", () => {
  const SETTINGS = { name: "Lab", javaVersion: "11", mainFile: "Util.java", directories: ["data"] };

  beforeEach(async () => {
    phone.updateProject(projectId, SETTINGS);
    await syncInOrder(phone, tablet);
    phone.recoverProject(projectId);
  });

  it("takes the synced settings", async () => {
    await expectSyncedSettings(SETTINGS);
  });

  it("takes the synced settings when its ledger is lost too", async () => {
    phone.ledgers.clear();
    await expectSyncedSettings(SETTINGS);
  });

  it("takes a setting that another device changed meanwhile", async () => {
    tablet.updateProject(projectId, { name: "Exam" });
    await tablet.sync();
    await expectSyncedSettings({ ...SETTINGS, name: "Exam" });
  });

  it("keeps a setting that the user changed after the recovery", async () => {
    phone.updateProject(projectId, { name: "Exam" });
    await expectSyncedSettings({ ...SETTINGS, name: "Exam" });
  });

  it("uploads an edit that was made after the recovery", async () => {
    phone.writeFile(projectId, "Main.java", "edited");
    await expectSyncedContents({ Lab: { ...FILES, "Main.java": "edited" } });
  });

  it("uploads its placeholder name when it was never synced", async () => {
    phone.recoverProject(phone.createProject("Draft", FILES));
    await expectSyncedContents({ Lab: FILES, "Recovered project": FILES });
  });
});
