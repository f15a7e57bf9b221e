import { type Conflict, findConflicts } from "../../domain/sync/conflicts";
import { isProjectSynced } from "../../domain/sync/syncEngine";
import { findProject, projects$ } from "../projects/projectStore";
import { pairingCode$ } from "./syncActions";
import { syncStore } from "./syncStore";

export type SyncState = "local" | "synced" | "conflict";

// These getters are observable, so `useValue` follows them.

export function isSyncEnabled(): boolean {
  return pairingCode$.get() !== null;
}

export function listConflicts(): Conflict[] {
  // Not listProjects(), which sorts: every project card calls this on each keystroke in an editor.
  return findConflicts(Object.values(projects$.get()));
}

/** Returns the id of the copy in a conflict that involves `projectId` on either side. */
export function findConflictCopyId(projectId: string): string | undefined {
  const conflicts = listConflicts();
  const conflict =
    conflicts.find(({ copy }) => copy.id === projectId) ??
    conflicts.find(({ project }) => project.id === projectId);
  return conflict?.copy.id;
}

export function getSyncState(projectId: string): SyncState {
  if (findConflictCopyId(projectId)) return "conflict";
  const project = findProject(projectId);
  return project && isSyncEnabled() && isProjectSynced(syncStore, project) ? "synced" : "local";
}
