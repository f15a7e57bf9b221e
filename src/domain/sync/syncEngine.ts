import type { Project } from "../project";
import { resolveDuplicateNames } from "./conflicts";
import { getServerCommit, isUploaded, type ServerCommit } from "./ledger";
import { type ContentMap, MissingContentError } from "./manifest";
import { reconcileProject } from "./reconcileProject";
import {
  type Cursor,
  INITIAL_CURSOR,
  type SyncContext,
  type SyncStore,
  type Upload,
  UploadRejectedError,
} from "./syncContext";

const MAX_ATTEMPT_COUNT = 3;

type Changes = { cursor: Cursor; commits: Map<string, ServerCommit>; contents: ContentMap };

/** Reads every page: a project's commit and its files are consistent only after the last one. */
async function pullChanges(context: SyncContext, startCursor: Cursor): Promise<Changes> {
  const commits = new Map<string, ServerCommit>();
  const contents = new Map<string, string>();
  let cursor = startCursor;
  let hasMore = true;
  while (hasMore) {
    const page = await context.server.fetchChanges(cursor);
    const { epoch } = page.cursor;
    if (epoch !== cursor.epoch) commits.clear();
    for (const { id, revision, commit } of page.projects) {
      if (epoch !== null) commits.set(id, { ...commit, epoch, revision });
    }
    await Promise.all(
      page.fileContents.map(async (content) => {
        contents.set(await context.hashContent(content), content);
      }),
    );
    ({ cursor, hasMore } = page);
  }
  return { cursor, commits, contents };
}

/** Decides from metadata alone whether the server holds the project's current state. */
export function isProjectSynced(store: SyncStore, project: Project): boolean {
  const ledger = store.getLedgers().get(project.id);
  return (
    ledger !== undefined &&
    isUploaded(ledger, store.getCursor().epoch) &&
    ledger.head.manifest.project?.changeId === (project.changeId ?? null) &&
    !(project.id in store.getDeletedIds())
  );
}

export function findUnsyncedProjectIds(store: SyncStore, projects: readonly Project[]): string[] {
  const { epoch } = store.getCursor();
  const localIds = new Set(projects.map((project) => project.id));
  const changedProjects = projects.filter((project) => !isProjectSynced(store, project));
  // An absent project has a deletion to upload, or was lost and can be downloaded again.
  const absentProjects = [...store.getLedgers().values()]
    .filter((ledger) => !localIds.has(ledger.id))
    .filter((ledger) =>
      ledger.head.manifest.project === null
        ? !isUploaded(ledger, epoch)
        : getServerCommit(ledger, epoch) !== null,
    );
  const ids = [...changedProjects, ...absentProjects].map(({ id }) => id);
  return [...new Set([...ids, ...Object.keys(store.getDeletedIds())])];
}

/**
 * Deletions come first because they free quota. New projects precede updates so that a conflict copy
 * is on the server before the content that it preserves is overwritten there.
 */
function getUploadPriority({ commit, baseRevision }: Upload): number {
  if (commit.manifest.project === null) return 0;
  return baseRevision === 0 ? 1 : 2;
}

async function pushUpload({ server, store }: SyncContext, upload: Upload): Promise<boolean> {
  const cursor = store.getCursor();
  const receipt = await server.uploadProject(cursor.epoch, upload);
  if (!receipt) return false;
  const { epoch, revision } = receipt;
  const { projectId, commit } = upload;
  await store.saveLedger({
    id: projectId,
    head: commit,
    history: [],
    server: { ...commit, epoch, revision },
  });
  // With no other write in between, the next pull need not download this one.
  if (receipt.previousRevision === cursor.revision) await store.saveCursor({ epoch, revision });
  return true;
}

/** A rejected project does not block the others. Its error is thrown after they are uploaded. */
async function pushUploads(context: SyncContext, uploads: Upload[]): Promise<boolean> {
  uploads.sort((first, second) => getUploadPriority(first) - getUploadPriority(second));
  const idsWithRejectedCopy = new Set<string>();
  let rejection: UploadRejectedError | undefined;
  for (const upload of uploads) {
    if (idsWithRejectedCopy.has(upload.projectId)) continue;
    try {
      if (!(await pushUpload(context, upload))) return false;
    } catch (error) {
      if (!(error instanceof UploadRejectedError)) throw error;
      rejection = error;
      const conflictSourceId = upload.commit.manifest.project?.conflictSourceId;
      if (conflictSourceId) idsWithRejectedCopy.add(conflictSourceId);
    }
  }
  if (rejection) throw rejection;
  return true;
}

/** Pulls, merges and pushes once. Returns false if a concurrent edit or upload interrupts it. */
async function attemptSync(context: SyncContext, startCursor: Cursor): Promise<boolean> {
  const { projects, store } = context;
  const { cursor, commits, contents } = await pullChanges(context, startCursor);

  let isMergeComplete = true;
  for (const [projectId, commit] of commits) {
    const result = await reconcileProject(context, projectId, commit, contents);
    if (result.status === "interrupted") isMergeComplete = false;
  }
  if (!isMergeComplete) return false;
  await store.saveCursor(cursor);

  // A renamed placeholder would count as a change by the user and overwrite the synced name.
  const namedProjects = projects.listProjects().filter((project) => !project.placeholderSettings);
  for (const { id, name } of resolveDuplicateNames(namedProjects)) {
    await projects.renameProject(id, name);
  }

  const uploads: Upload[] = [];
  for (const projectId of findUnsyncedProjectIds(store, projects.listProjects())) {
    const commit = getServerCommit(store.getLedgers().get(projectId), cursor.epoch);
    const result = await reconcileProject(context, projectId, commit, contents);
    if (result.status === "interrupted") return false;
    if (result.status === "needsUpload") uploads.push(result.upload);
  }
  return pushUploads(context, uploads);
}

/**
 * Brings the device and the server to the same state. Returns false if concurrent changes
 * interrupted every attempt. Calls must not overlap. A rejection at any step is safe to retry.
 */
export async function syncProjects(context: SyncContext): Promise<boolean> {
  for (let attempt = 1; attempt <= MAX_ATTEMPT_COUNT; attempt += 1) {
    // Uploads also fail if a ledger was lost, and only a full pull rebuilds it.
    const cursor = attempt < MAX_ATTEMPT_COUNT ? context.store.getCursor() : INITIAL_CURSOR;
    try {
      if (await attemptSync(context, cursor)) return true;
    } catch (error) {
      if (!(error instanceof MissingContentError)) throw error;
      // A file that was deleted or lost on this device is needed again, and predates the cursor.
      if (await attemptSync(context, INITIAL_CURSOR)) return true;
    }
  }
  return false;
}
