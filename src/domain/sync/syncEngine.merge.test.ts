import { findConflicts } from "./conflicts";
import { createDevicePair, FILES, syncDevicesInOrder } from "./testing/devicePair";

let server, phone, tablet, projectId, expectSyncedContents, expectSyncedSettings;

beforeEach(async () => {
  ({ server, phone, tablet, projectId, expectSyncedContents, expectSyncedSettings } =
    await createDevicePair());
});

describe("concurrent changes", () => {
  it("merges edits to different files", async () => {
    phone.writeFile(projectId, "Main.java", "phone");
    tablet.writeFile(projectId, "Util.java", "tablet");
    await expectSyncedContents({ Lab: { "Main.java": "phone", "Util.java": "tablet" } });
  });

  it("merges a rename and an edit of the same file", async () => {
    phone.renameFile(projectId, "Util.java", "Tools.java");
    tablet.writeFile(projectId, "Util.java", "tablet");
    await expectSyncedContents({ Lab: { "Main.java": "main", "Tools.java": "tablet" } });
  });

  it("merges changes to different project settings", async () => {
    phone.updateProject(projectId, { javaVersion: "8", directories: ["a"] });
    tablet.updateProject(projectId, { name: "Exam", directories: ["b"] });
    await syncDevicesInOrder(phone, tablet, phone);
    expect(phone.getProject(projectId)).toMatchObject({
      name: "Exam",
      javaVersion: "8",
      directories: ["b", "a"],
    });
  });

  it("takes the later of two project names", async () => {
    phone.clockSkewMs = 60_000;
    phone.updateProject(projectId, { name: "Later" });
    tablet.updateProject(projectId, { name: "Earlier" });
    await expectSyncedContents({ Later: FILES });
  });

  it("saves the remote side of two edits to one file as a separate project", async () => {
    phone.writeFile(projectId, "Main.java", "phone");
    tablet.writeFile(projectId, "Main.java", "tablet");
    await expectSyncedContents({
      Lab: { ...FILES, "Main.java": "tablet" },
      "Lab (other device)": { ...FILES, "Main.java": "phone" },
    });
  });

  it("reports the conflict on the device that did not merge it", async () => {
    phone.writeFile(projectId, "Main.java", "phone");
    tablet.writeFile(projectId, "Main.java", "tablet");
    await syncDevicesInOrder(phone, tablet, phone);
    const projects = [...phone.snapshots.values()].map(({ project }) => project);
    expect(findConflicts(projects).map(({ project }) => project.id)).toEqual([projectId]);
  });

  it("uploads the conflict copy before it overwrites the remote edit", async () => {
    phone.writeFile(projectId, "Main.java", "phone");
    tablet.writeFile(projectId, "Main.java", "tablet");
    await syncDevicesInOrder(phone, tablet);
    const names = server.uploads.slice(-2).map(({ commit }) => commit.manifest.project.name);
    expect(names).toEqual(["Lab (other device)", "Lab"]);
  });

  it("treats identical edits as no conflict", async () => {
    phone.writeFile(projectId, "Main.java", "same");
    tablet.writeFile(projectId, "Main.java", "same");
    await expectSyncedContents({ Lab: { ...FILES, "Main.java": "same" } });
  });

  it("treats two new files at one path as a conflict", async () => {
    phone.writeFile(projectId, "New.java", "phone");
    tablet.writeFile(projectId, "New.java", "tablet");
    await expectSyncedContents({
      Lab: { ...FILES, "New.java": "tablet" },
      "Lab (other device)": { ...FILES, "New.java": "phone" },
    });
  });

  it("appends ' 2' to the newer of two projects with one name", async () => {
    phone.createProject("Exam", { "Main.java": "older" });
    tablet.clockSkewMs = 60_000;
    tablet.createProject("Exam", { "Main.java": "newer" });
    await expectSyncedContents({
      Lab: FILES,
      Exam: { "Main.java": "older" },
      "Exam 2": { "Main.java": "newer" },
    });
  });

  it("keeps an edited file that the other device deleted", async () => {
    phone.deleteFile(projectId, "Util.java");
    tablet.writeFile(projectId, "Util.java", "edited");
    await expectSyncedContents({ Lab: { ...FILES, "Util.java": "edited" } });
  });

  it("keeps the whole project when its deletion syncs before an edit", async () => {
    phone.deleteProject(projectId);
    tablet.writeFile(projectId, "Util.java", "edited");
    await expectSyncedContents({ Lab: { ...FILES, "Util.java": "edited" } });
  });

  it("keeps the whole project when its deletion syncs after an edit", async () => {
    phone.writeFile(projectId, "Util.java", "edited");
    tablet.deleteProject(projectId);
    await expectSyncedContents({ Lab: { ...FILES, "Util.java": "edited" } });
  });

  it("keeps text that is typed while a remote change is being merged", async () => {
    phone.writeFile(projectId, "Main.java", "phone");
    await phone.runSync();
    tablet.beforeStep = async (stepName) => {
      if (stepName !== "applyUpdate") return;
      tablet.beforeStep = async () => {};
      tablet.writeFile(projectId, "Main.java", "typed");
    };
    await tablet.runSync();
    expect(tablet.getContents().Lab["Main.java"]).toBe("typed");
  });
});

describe("a file that one device sets as the main file", () => {
  beforeEach(() => phone.updateProject(projectId, { mainFile: "Util.java" }));

  it("stays the main file when the other device renames it", async () => {
    tablet.renameFile(projectId, "Util.java", "Tools.java");
    await expectSyncedSettings({ mainFile: "Tools.java" });
  });

  it("is replaced by the previous main file when the other device deletes it", async () => {
    tablet.deleteFile(projectId, "Util.java");
    await expectSyncedSettings({ mainFile: "Main.java" });
  });

  it("is replaced by the previous main file when the other device renames it to .txt", async () => {
    tablet.renameFile(projectId, "Util.java", "util.txt");
    await expectSyncedSettings({ mainFile: "Main.java" });
  });

  it("leaves mainFile empty when the previous main file is deleted too", async () => {
    phone.deleteFile(projectId, "Main.java");
    tablet.deleteFile(projectId, "Util.java");
    await expectSyncedSettings({ mainFile: "" });
  });
});
