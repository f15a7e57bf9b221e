import { createRecoveredProject } from "../../projectRecovery";
import { INITIAL_CURSOR } from "../syncContext";
import { syncProjects } from "../syncEngine";
import { createVersionIncrementer } from "../versionVector";
import { hashContent } from "./nodeCryptography";

/** A device with in-memory storage, the actions of a user and its own clock. */
export class TestDevice {
  /** Added to every timestamp that the device writes. */
  clockSkewMs = 0;
  snapshots = new Map();
  ledgers = new Map();
  /** Called before each step that does I/O. Tests use it to interleave edits and to inject faults. */
  beforeStep = async (_stepName) => {};

  private name;
  private server;
  private cursor = INITIAL_CURSOR;
  private deletedIds = new Map();
  private idCount = 0;
  private timeMs = Date.UTC(2026, 0, 1);
  private incrementVersion;

  constructor(name, server) {
    this.name = name;
    this.server = server;
    this.restartApp();
  }

  restartApp() {
    this.incrementVersion = createVersionIncrementer(this.createId());
  }

  createProject(name, contentsByPath) {
    const id = this.createId();
    const createdAt = this.getTimestamp();
    const mainFile = Object.keys(contentsByPath).find((path) => path.endsWith(".java")) ?? "";
    const project = { id, kind: "project", name, javaVersion: "21", mainFile };
    this.snapshots.set(id, { project: { ...project, directories: [], createdAt }, files: [] });
    this.updateProject(id, {});
    for (const [path, content] of Object.entries(contentsByPath)) this.writeFile(id, path, content);
    return id;
  }

  updateProject(projectId, changes, files = this.snapshots.get(projectId).files) {
    const { project } = this.snapshots.get(projectId);
    const changeStamp = { updatedAt: this.getTimestamp(), changeId: this.createId() };
    this.snapshots.set(projectId, { project: { ...project, ...changes, ...changeStamp }, files });
  }

  deleteProject(projectId) {
    this.snapshots.delete(projectId);
    this.recordDeletion(projectId, projectId);
  }

  writeFile(projectId, path, content) {
    const id = this.findFile(projectId, path)?.id ?? this.createId();
    const updatedAt = this.getTimestamp();
    const file = { id, projectId, path, content, lineEnding: "lf", hasBom: false, updatedAt };
    this.updateProject(projectId, {}, [...this.getOtherFiles(projectId, path), file]);
  }

  renameFile(projectId, path, newPath) {
    const file = { ...this.findFile(projectId, path), path: newPath };
    const isMainFile = this.getProject(projectId).mainFile === path;
    const changes = isMainFile ? { mainFile: newPath.endsWith(".java") ? newPath : "" } : {};
    this.updateProject(projectId, changes, [...this.getOtherFiles(projectId, path), file]);
  }

  deleteFile(projectId, path) {
    this.recordDeletion(projectId, this.findFile(projectId, path).id);
    const changes = this.getProject(projectId).mainFile === path ? { mainFile: "" } : {};
    this.updateProject(projectId, changes, this.getOtherFiles(projectId, path));
  }

  /** Removes a file as a storage fault does, without recording a deletion. */
  removeFileWithoutTombstone(projectId, path) {
    this.updateProject(projectId, {}, this.getOtherFiles(projectId, path));
  }

  /** Rebuilds the project record from its files, as start-up does after the record is lost. */
  recoverProject(projectId) {
    const { files } = this.snapshots.get(projectId);
    const project = createRecoveredProject(projectId, files, [], this.createId());
    this.snapshots.set(projectId, { project, files });
  }

  getProject(projectId) {
    return this.snapshots.get(projectId).project;
  }

  findFile(projectId, path) {
    return this.snapshots.get(projectId).files.find((file) => file.path === path);
  }

  /** Returns `{ [project name]: { [path]: content } }`. */
  getContents() {
    return Object.fromEntries(
      [...this.snapshots.values()].map(({ project, files }) => [
        project.name,
        Object.fromEntries(files.map((file) => [file.path, file.content])),
      ]),
    );
  }

  runSync() {
    const createStep =
      (stepName, runStep) =>
      async (...args) => {
        await this.beforeStep(stepName);
        return runStep(...args);
      };
    return syncProjects({
      server: {
        fetchChanges: createStep("fetchChanges", (cursor) => this.server.fetchChanges(cursor)),
        uploadProject: createStep("uploadProject", async (epoch, upload) => {
          const receipt = await this.server.uploadProject(epoch, upload);
          await this.beforeStep("uploadResponse");
          return receipt;
        }),
      },
      projects: {
        listProjects: () => [...this.snapshots.values()].map(({ project }) => project),
        loadFiles: createStep("loadFiles", () => {}),
        getSnapshot: (id) => this.snapshots.get(id) ?? null,
        applyUpdate: createStep("applyUpdate", (update) => this.applyUpdate(update)),
        renameProject: async (id, name) => this.updateProject(id, { name }),
      },
      store: {
        getCursor: () => this.cursor,
        saveCursor: createStep("saveCursor", (cursor) => (this.cursor = cursor)),
        getLedgers: () => this.ledgers,
        saveLedger: createStep("saveLedger", (ledger) => this.ledgers.set(ledger.id, ledger)),
        getDeletedIds: () => Object.fromEntries(this.deletedIds),
        removeDeletedIds: createStep("removeDeletedIds", (projectId, ids) => {
          const remainingIds = this.deletedIds.get(projectId)?.filter((id) => !ids.includes(id));
          if (remainingIds?.length) this.deletedIds.set(projectId, remainingIds);
          else this.deletedIds.delete(projectId);
        }),
      },
      hashContent,
      createId: () => this.createId(),
      incrementVersion: this.incrementVersion,
    });
  }

  private applyUpdate({ projectId, expected, merged, conflictCopy }) {
    if ((this.snapshots.get(projectId) ?? null) !== expected) return false;
    if (conflictCopy) this.snapshots.set(conflictCopy.project.id, conflictCopy);
    if (merged) this.snapshots.set(projectId, merged);
    else this.snapshots.delete(projectId);
    return true;
  }

  private getOtherFiles(projectId, path) {
    return this.snapshots.get(projectId).files.filter((file) => file.path !== path);
  }

  private recordDeletion(projectId, id) {
    this.deletedIds.set(projectId, [...(this.deletedIds.get(projectId) ?? []), id]);
  }

  private createId() {
    this.idCount += 1;
    return `${this.name}-${this.idCount}`;
  }

  private getTimestamp() {
    this.timeMs += 1;
    return new Date(this.timeMs + this.clockSkewMs).toISOString();
  }
}
