import isEqual from "fast-deep-equal";

import { createConflictCopy } from "./conflicts";
import { advanceLedger, findMergeBase, type Ledger, type ServerCommit } from "./ledger";
import {
  type Commit,
  type ContentMap,
  createManifest,
  createSnapshot,
  DELETED_MANIFEST,
  getContent,
  getLiveFiles,
  type Manifest,
  type ProjectSnapshot,
} from "./manifest";
import { mergeManifests, type MergeResult } from "./mergeManifests";
import { replacePlaceholderSettings } from "./replacePlaceholderSettings";
import type { SyncContext, Upload } from "./syncContext";
import { includesVersion, joinVersions } from "./versionVector";

export type ReconcileResult =
  /** The user changed the project during the merge, so nothing was applied. */
  { status: "interrupted" } | { status: "upToDate" } | { status: "needsUpload"; upload: Upload };

type LocalState = {
  snapshot: ProjectSnapshot | null;
  deletedIds: readonly string[];
  /** Null if the device neither has the project nor deleted it. */
  commit: Commit | null;
  contents: ContentMap;
};

/** Describes the loaded project as it is now. Its version advances if it differs from the ledger's head. */
async function readLocalState(
  context: SyncContext,
  projectId: string,
  head: Commit | undefined,
): Promise<LocalState> {
  const createCommit = (manifest: Manifest): Commit =>
    head && isEqual(manifest, head.manifest)
      ? head
      : { manifest, version: context.incrementVersion(head?.version ?? {}) };

  // Read together, so that a deletion appears in both or in neither.
  const snapshot = context.projects.getSnapshot(projectId);
  const deletedIds = context.store.getDeletedIds()[projectId] ?? [];
  if (!snapshot) {
    const isDeleted = head && (head.manifest.project === null || deletedIds.includes(projectId));
    const commit = isDeleted ? createCommit(DELETED_MANIFEST) : null;
    return { snapshot, deletedIds, commit, contents: new Map() };
  }

  const headFiles = head?.manifest.files ?? {};
  const deletedFileIds = Object.keys(headFiles).filter(
    (id) => headFiles[id] === null || deletedIds.includes(id),
  );
  const { manifest, contents } = await createManifest(
    snapshot,
    deletedFileIds,
    context.hashContent,
  );
  return { snapshot, deletedIds, commit: createCommit(manifest), contents };
}

function mergeCommits(
  context: SyncContext,
  ledger: Ledger | undefined,
  local: Commit,
  remote: Commit,
): { head: Commit; conflictCopy: MergeResult["conflictCopy"] } {
  const { merged, conflictCopy } = mergeManifests({
    base: findMergeBase(ledger, remote),
    local: local.manifest,
    remote: remote.manifest,
  });
  const fastForwardCommit = [remote, local].find(
    ({ version, manifest }) =>
      includesVersion(version, local.version) &&
      includesVersion(version, remote.version) &&
      isEqual(manifest, merged),
  );
  const version =
    fastForwardCommit?.version ??
    context.incrementVersion(joinVersions(local.version, remote.version));
  return { head: { version, manifest: merged }, conflictCopy };
}

function createUpload(
  projectId: string,
  commit: Commit,
  remote: ServerCommit | null,
  contents: ContentMap,
): Upload {
  const remoteFiles = remote?.manifest.files ?? {};
  const files = getLiveFiles(commit.manifest.files)
    .filter(([id, { contentHash }]) => contentHash !== remoteFiles[id]?.contentHash)
    .map(([id, { contentHash, updatedAt }]) => ({
      id,
      updatedAt,
      content: getContent(contents, contentHash),
    }));
  const deletedFileIds = getLiveFiles(remoteFiles)
    .map(([id]) => id)
    .filter((id) => !commit.manifest.files[id]);
  return { projectId, baseRevision: remote?.revision ?? 0, commit, files, deletedFileIds };
}

/**
 * Merges the server's commit into the local project and records the result in the ledger.
 * Throws MissingContentError, before the merge is applied, if the result needs content that is neither
 * local nor in `downloadedContents`.
 */
export async function reconcileProject(
  context: SyncContext,
  projectId: string,
  remote: ServerCommit | null,
  downloadedContents: ContentMap,
): Promise<ReconcileResult> {
  const { projects, store } = context;
  // Before the ledger is read: finding a corrupt file removes it.
  await projects.loadFiles(projectId);
  if (!(await replacePlaceholderSettings(context, projectId, remote)))
    return { status: "interrupted" };
  const ledger = store.getLedgers().get(projectId);
  const local = await readLocalState(context, projectId, ledger?.head);
  const contents = new Map([...downloadedContents, ...local.contents]);

  const { head, conflictCopy } =
    local.commit && remote
      ? mergeCommits(context, ledger, local.commit, remote)
      : {
          head: local.commit ?? (remote && { version: remote.version, manifest: remote.manifest }),
          conflictCopy: null,
        };
  if (!head) {
    await store.removeDeletedIds(projectId, local.deletedIds);
    return { status: "upToDate" };
  }

  if (conflictCopy || !isEqual(head.manifest, local.commit?.manifest)) {
    const copySnapshot = conflictCopy && createSnapshot(projectId, conflictCopy, contents);
    const isApplied = await projects.applyUpdate({
      projectId,
      expected: local.snapshot,
      merged: createSnapshot(projectId, head.manifest, contents),
      conflictCopy: copySnapshot && createConflictCopy(copySnapshot, context.createId),
    });
    if (!isApplied) return { status: "interrupted" };
  }

  // The ledger is saved after the project, so a crash in between only repeats the merge.
  const nextLedger = advanceLedger(projectId, ledger, head, remote);
  if (nextLedger !== ledger) await store.saveLedger(nextLedger);
  await store.removeDeletedIds(projectId, local.deletedIds);

  if (isEqual(head.version, remote?.version)) return { status: "upToDate" };
  return { status: "needsUpload", upload: createUpload(projectId, head, remote, contents) };
}
