import { UploadRejectedError } from "./syncContext";
import { createDevicePair, FILES, syncDevicesInOrder } from "./testing/devicePair";

let server, phone, tablet, projectId, expectSyncedContents, expectSyncedSettings;

beforeEach(async () => {
  ({ server, phone, tablet, projectId, expectSyncedContents, expectSyncedSettings } =
    await createDevicePair());
});

async function failSyncAtStep(device, failingStepName) {
  device.beforeStep = async (stepName) => {
    if (stepName === failingStepName) throw new Error("Injected fault");
  };
  await expect(device.runSync()).rejects.toThrow("Injected fault");
  device.beforeStep = async () => {};
}

describe("a server whose quota admits no new project", () => {
  beforeEach(() => {
    const uploadProject = server.uploadProject.bind(server);
    server.uploadProject = async (epoch, upload) => {
      if (upload.baseRevision === 0) throw new UploadRejectedError("quota");
      return uploadProject(epoch, upload);
    };
  });

  it("still receives changes to other projects", async () => {
    phone.createProject("Large", FILES);
    phone.deleteFile(projectId, "Util.java");
    await expect(phone.runSync()).rejects.toThrow(UploadRejectedError);
    await tablet.runSync();
    expect(tablet.getContents()).toEqual({ Lab: { "Main.java": "main" } });
  });

  it("keeps a remote edit whose conflict copy it rejected", async () => {
    phone.writeFile(projectId, "Main.java", "phone");
    tablet.writeFile(projectId, "Main.java", "tablet");
    await phone.runSync();
    await expect(tablet.runSync()).rejects.toThrow(UploadRejectedError);
    await phone.runSync();
    expect(phone.getContents().Lab["Main.java"]).toBe("phone");
  });
});

describe("faults", () => {
  it("creates no duplicate when another device edits on top of an unacknowledged upload", async () => {
    phone.writeFile(projectId, "Main.java", "first");
    await failSyncAtStep(phone, "uploadResponse");
    await tablet.runSync();
    tablet.writeFile(projectId, "Main.java", "second");
    await tablet.runSync();
    phone.writeFile(projectId, "Util.java", "edited");
    await expectSyncedContents({ Lab: { "Main.java": "second", "Util.java": "edited" } });
  });

  it("creates no duplicate after a crash between saving a project and its ledger", async () => {
    phone.writeFile(projectId, "Main.java", "edited");
    await phone.runSync();
    await failSyncAtStep(tablet, "saveLedger");
    tablet.restartApp();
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
    await phone.runSync();
    server.restoreBackup(backup);
    await expectSyncedContents({ Lab: { ...FILES, "Main.java": "after the backup" } });
  });

  it("keeps a deletion that a database restore removed from the server", async () => {
    const backup = server.createBackup();
    phone.deleteProject(projectId);
    await syncDevicesInOrder(phone, tablet);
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
    await syncDevicesInOrder(phone, tablet);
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
    await tablet.runSync();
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
