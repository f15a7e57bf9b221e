import type { Project } from "../project";
import type { Ledger } from "./ledger";
import type { Commit, ProjectSnapshot } from "./manifest";
import type { VersionVector } from "./versionVector";

/** An offset in the server's change log. `epoch` is null while the server holds no copy. */
export type Cursor = { epoch: string | null; revision: number };

export const INITIAL_CURSOR: Cursor = { epoch: null, revision: 0 };

export type ChangePage = {
  cursor: Cursor;
  hasMore: boolean;
  projects: { id: string; revision: number; commit: Commit }[];
  fileContents: string[];
};

/** One project's changes. The server stores all of them or none. */
export type Upload = {
  projectId: string;
  /** The revision of the project that `commit` replaces. 0 for a project that is new to the server. */
  baseRevision: number;
  commit: Commit;
  files: { id: string; content: string; updatedAt: string }[];
  deletedFileIds: string[];
};

export type UploadReceipt = { epoch: string; previousRevision: number; revision: number };

/** The upload exceeds a server limit, but the server may accept others. */
export class UploadRejectedError extends Error {
  constructor(readonly reason: "quota" | "tooLarge") {
    super(`the server rejected an upload; reason: ${reason}`);
    this.name = "UploadRejectedError";
  }
}

/** The sync API, in plaintext. */
export interface SyncServer {
  /** Starts from revision 0 if the server's epoch differs from `cursor.epoch`. */
  fetchChanges(cursor: Cursor): Promise<ChangePage>;
  /** Resolves to null if `epoch` or `upload.baseRevision` is out of date. Can throw UploadRejectedError. */
  uploadProject(epoch: string | null, upload: Upload): Promise<UploadReceipt | null>;
}

export type ProjectUpdate = {
  projectId: string;
  /** The state that the merge started from. Null if the project did not exist. */
  expected: ProjectSnapshot | null;
  /** Null deletes the project. */
  merged: ProjectSnapshot | null;
  conflictCopy: ProjectSnapshot | null;
};

/** The device's projects, including edits that are not saved yet. */
export interface LocalProjects {
  /** Every change to a project or its files gives it a new `changeId`. */
  listProjects(): Project[];
  loadFiles(projectId: string): Promise<void>;
  /** Requires `loadFiles`. Returns null if the project does not exist. */
  getSnapshot(projectId: string): ProjectSnapshot | null;
  /**
   * Applies `update` and resolves to true once it is saved. Resolves to false and changes nothing
   * if the project no longer equals `update.expected`.
   */
  applyUpdate(update: ProjectUpdate): Promise<boolean>;
  renameProject(projectId: string, name: string): Promise<void>;
}

/** Sync's own persistent state. */
export interface SyncStore {
  getCursor(): Cursor;
  saveCursor(cursor: Cursor): Promise<void>;
  getLedgers(): ReadonlyMap<string, Ledger>;
  saveLedger(ledger: Ledger): Promise<void>;
  /** By project id, the ids of files, or of the project itself, deleted since the ledger's head. */
  getDeletedIds(): Readonly<Record<string, readonly string[]>>;
  removeDeletedIds(projectId: string, ids: readonly string[]): Promise<void>;
}

export type SyncContext = {
  server: SyncServer;
  projects: LocalProjects;
  store: SyncStore;
  hashContent: (content: string) => Promise<string>;
  createId: () => string;
  incrementVersion: (version: VersionVector) => VersionVector;
};
