import { findConflicts } from "./conflicts";
import { UploadRefusedError } from "./syncContext";
import { FakeSyncServer } from "./testing/FakeSyncServer";
import { TestDevice } from "./testing/TestDevice";

const FILES = { "Main.java": "main", "Util.java": "util" };
const YEAR_MS = 365 * 24 * 3_600_000;

let server;
let phone;
let tablet;
let projectId;

async function syncInOrder(...devices) {
  for (const device of devices) await device.sync();
}

async function syncAndFailAt(device, failingStepName) {
  device.beforeStep = async (stepName) => {
    if (stepName === failingStepName) throw new Error("Injected fault");
  };
  await expect(device.sync()).rejects.toThrow("Injected fault");
  device.beforeStep = async () => {};
}

async function expectBothDevicesToHold(expectedContents) {
  await syncInOrder(phone, tablet, phone, tablet);
  expect(phone.getContents()).toEqual(expectedContents);
  expect(tablet.getContents()).toEqual(expectedContents);
}

beforeEach(async () => {
  server = new FakeSyncServer();
  phone = new TestDevice("phone", server);
  tablet = new TestDevice("tablet", server);
  projectId = phone.createProject("Lab", FILES);
  await syncInOrder(phone, tablet);
});

describe("requests", () => {
  it("makes one request when nothing changed", async () => {
    server.requestCount = 0;
    await phone.sync();
    expect(server.requestCount).toBe(1);
  });

  it("reads no file and writes no ledger when nothing changed", async () => {
    const stepNames = [];
    phone.beforeStep = async (stepName) => stepNames.push(stepName);
    await phone.sync();
    expect(stepNames).toEqual(["fetchChanges", "saveCursor"]);
  });

  it("uploads only the edited file", async () => {
    phone.writeFile(projectId, "Util.java", "edited");
    await phone.sync();
    expect(server.uploads.at(-1).files.map((file) => file.content)).toEqual(["edited"]);
  });
});

describe("a change on one device", () => {
  it("propagates a file rename", async () => {
    phone.renameFile(projectId, "Util.java", "Tools.java");
    await expectBothDevicesToHold({ Lab: { "Main.java": "main", "Tools.java": "util" } });
  });

  it("propagates a file deletion", async () => {
    phone.deleteFile(projectId, "Util.java");
    await expectBothDevicesToHold({ Lab: { "Main.java": "main" } });
  });

  it("propagates a project deletion", async () => {
    phone.deleteProject(projectId);
    await expectBothDevicesToHold({});
  });

  it("propagates an edit from a device whose clock is a year behind", async () => {
    tablet.clockSkewMs = -YEAR_MS;
    tablet.writeFile(projectId, "Main.java", "edited");
    await expectBothDevicesToHold({ Lab: { ...FILES, "Main.java": "edited" } });
  });

  it("propagates an edit that has the timestamp of the previous one", async () => {
    const { updatedAt } = phone.snapshots.get(projectId).project;
    phone.writeFile(projectId, "Main.java", "edited");
    phone.snapshots.get(projectId).project.updatedAt = updatedAt;
    await expectBothDevicesToHold({ Lab: { ...FILES, "Main.java": "edited" } });
  });

  it("restores a file that is missing without having been deleted", async () => {
    phone.loseFile(projectId, "Util.java");
    await expectBothDevicesToHold({ Lab: FILES });
  });

  it("restores a project that is missing without having been deleted", async () => {
    phone.snapshots.delete(projectId);
    await expectBothDevicesToHold({ Lab: FILES });
  });
});

describe("concurrent changes", () => {
  it("merges edits to different files", async () => {
    phone.writeFile(projectId, "Main.java", "phone");
    tablet.writeFile(projectId, "Util.java", "tablet");
    await expectBothDevicesToHold({ Lab: { "Main.java": "phone", "Util.java": "tablet" } });
  });

  it("merges a rename and an edit of the same file", async () => {
    phone.renameFile(projectId, "Util.java", "Tools.java");
    tablet.writeFile(projectId, "Util.java", "tablet");
    await expectBothDevicesToHold({ Lab: { "Main.java": "main", "Tools.java": "tablet" } });
  });

  it("merges changes to different project settings", async () => {
    phone.updateProject(projectId, { javaVersion: "8", directories: ["a"] });
    tablet.updateProject(projectId, { name: "Exam", directories: ["b"] });
    await syncInOrder(phone, tablet, phone);
    expect(phone.snapshots.get(projectId).project).toMatchObject({
      name: "Exam",
      javaVersion: "8",
      directories: ["b", "a"],
    });
  });

  it("takes the later of two project names", async () => {
    phone.clockSkewMs = 60_000;
    phone.updateProject(projectId, { name: "Later" });
    tablet.updateProject(projectId, { name: "Earlier" });
    await expectBothDevicesToHold({ Later: FILES });
  });

  it("saves the remote side of two edits to one file as a separate project", async () => {
    phone.writeFile(projectId, "Main.java", "phone");
    tablet.writeFile(projectId, "Main.java", "tablet");
    await expectBothDevicesToHold({
      Lab: { ...FILES, "Main.java": "tablet" },
      "Lab (other device)": { ...FILES, "Main.java": "phone" },
    });
  });

  it("reports the conflict on the device that did not merge it", async () => {
    phone.writeFile(projectId, "Main.java", "phone");
    tablet.writeFile(projectId, "Main.java", "tablet");
    await syncInOrder(phone, tablet, phone);
    const projects = [...phone.snapshots.values()].map(({ project }) => project);
    expect(findConflicts(projects).map(({ project }) => project.id)).toEqual([projectId]);
  });

  it("uploads the conflict copy before it overwrites the remote edit", async () => {
    phone.writeFile(projectId, "Main.java", "phone");
    tablet.writeFile(projectId, "Main.java", "tablet");
    await syncInOrder(phone, tablet);
    const names = server.uploads.slice(-2).map(({ commit }) => commit.manifest.project.name);
    expect(names).toEqual(["Lab (other device)", "Lab"]);
  });

  it("treats identical edits as no conflict", async () => {
    phone.writeFile(projectId, "Main.java", "same");
    tablet.writeFile(projectId, "Main.java", "same");
    await expectBothDevicesToHold({ Lab: { ...FILES, "Main.java": "same" } });
  });

  it("treats two new files at one path as a conflict", async () => {
    phone.writeFile(projectId, "New.java", "phone");
    tablet.writeFile(projectId, "New.java", "tablet");
    await expectBothDevicesToHold({
      Lab: { ...FILES, "New.java": "tablet" },
      "Lab (other device)": { ...FILES, "New.java": "phone" },
    });
  });

  it("appends ' 2' to the newer of two projects with one name", async () => {
    phone.createProject("Exam", { "Main.java": "older" });
    tablet.clockSkewMs = 60_000;
    tablet.createProject("Exam", { "Main.java": "newer" });
    await expectBothDevicesToHold({
      Lab: FILES,
      Exam: { "Main.java": "older" },
      "Exam 2": { "Main.java": "newer" },
    });
  });

  it("keeps an edited file that the other device deleted", async () => {
    phone.deleteFile(projectId, "Util.java");
    tablet.writeFile(projectId, "Util.java", "edited");
    await expectBothDevicesToHold({ Lab: { ...FILES, "Util.java": "edited" } });
  });

  it("keeps the whole project when its deletion syncs before an edit", async () => {
    phone.deleteProject(projectId);
    tablet.writeFile(projectId, "Util.java", "edited");
    await expectBothDevicesToHold({ Lab: { ...FILES, "Util.java": "edited" } });
  });

  it("keeps the whole project when its deletion syncs after an edit", async () => {
    phone.writeFile(projectId, "Util.java", "edited");
    tablet.deleteProject(projectId);
    await expectBothDevicesToHold({ Lab: { ...FILES, "Util.java": "edited" } });
  });

  it("keeps text that is typed while a remote change is being merged", async () => {
    phone.writeFile(projectId, "Main.java", "phone");
    await phone.sync();
    tablet.beforeStep = async (stepName) => {
      if (stepName !== "applyUpdate") return;
      tablet.beforeStep = async () => {};
      tablet.writeFile(projectId, "Main.java", "typed");
    };
    await tablet.sync();
    expect(tablet.getContents().Lab["Main.java"]).toBe("typed");
  });
});

describe("a server without room for new projects", () => {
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
    await expectBothDevicesToHold({ Lab: { "Main.java": "second", "Util.java": "edited" } });
  });

  it("creates no duplicate after a crash between saving a project and its ledger", async () => {
    phone.writeFile(projectId, "Main.java", "edited");
    await phone.sync();
    await syncAndFailAt(tablet, "saveLedger");
    tablet.restart();
    await expectBothDevicesToHold({ Lab: { ...FILES, "Main.java": "edited" } });
  });

  it("resumes after a ledger is lost", async () => {
    phone.ledgers.clear();
    phone.writeFile(projectId, "New.java", "new");
    await expectBothDevicesToHold({ Lab: { ...FILES, "New.java": "new" } });
  });

  it("keeps edits that a database restore removed from the server", async () => {
    const backup = server.createBackup();
    phone.writeFile(projectId, "Main.java", "after the backup");
    await phone.sync();
    server.restoreBackup(backup);
    await expectBothDevicesToHold({ Lab: { ...FILES, "Main.java": "after the backup" } });
  });

  it("keeps a deletion that a database restore removed from the server", async () => {
    const backup = server.createBackup();
    phone.deleteProject(projectId);
    await syncInOrder(phone, tablet);
    server.restoreBackup(backup);
    await expectBothDevicesToHold({});
  });

  it("keeps local projects when the server copy is deleted", async () => {
    server.deleteCopy();
    await expectBothDevicesToHold({ Lab: FILES });
  });
});
