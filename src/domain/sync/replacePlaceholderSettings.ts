import type { ServerCommit } from "./ledger";
import { mergeSettings } from "./mergeManifests";
import type { SyncContext } from "./syncContext";

/**
 * Gives a recovered project its synced settings, so that the merge does not treat the placeholders
 * as changes by the user. Returns false if a concurrent edit prevented the update.
 */
export async function replacePlaceholderSettings(
  { projects, store }: SyncContext,
  projectId: string,
  remote: ServerCommit | null,
): Promise<boolean> {
  const snapshot = projects.getSnapshot(projectId);
  if (!snapshot?.project.placeholderSettings) return true;

  // The head of a ledger without a server commit can hold the placeholders themselves.
  const ledger = store.getLedgers().get(projectId);
  const syncedEntry = (ledger?.server ? ledger.head : remote)?.manifest.project;
  if (!syncedEntry) return true;

  const { placeholderSettings, ...localProject } = snapshot.project;
  const project = {
    ...localProject,
    ...mergeSettings(
      { base: placeholderSettings, local: localProject, remote: syncedEntry },
      "local",
    ),
    createdAt: syncedEntry.createdAt,
    conflictSourceId: syncedEntry.conflictSourceId ?? undefined,
  };
  return projects.applyUpdate({
    projectId,
    expected: snapshot,
    merged: { ...snapshot, project },
    conflictCopy: null,
  });
}
