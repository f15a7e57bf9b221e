import { loadAssistantConsent } from "./assistant/consent";
import { saveDraftsOnBackground } from "./assistant/drafts";
import { loadEntitlements, startEntitlementRefresh } from "./entitlements";
import { loadUsage } from "./limits";
import { cleanLibraryOnProjectDeletion } from "./libraryCleanup";
import { saveOnBackground } from "./projects/autosave";
import { loadProjects } from "./projects/projectStore";
import { deleteRunsWithProjects } from "./runs/runActions";
import { loadRunSummaries } from "./runs/runStore";
import { loadSettings } from "./settings";
import { addSyncTriggers, resumeSync } from "./sync/syncActions";

/** Loads what the first screen needs, then starts the listeners. Rejects if storage is unusable. */
export async function startUpApp(): Promise<void> {
  await Promise.all([
    loadSettings(),
    loadProjects(),
    loadRunSummaries(),
    loadEntitlements(),
    loadUsage(),
    loadAssistantConsent(),
  ]);
  saveOnBackground();
  saveDraftsOnBackground();
  deleteRunsWithProjects();
  startEntitlementRefresh();
  cleanLibraryOnProjectDeletion();
  addSyncTriggers();
  // After loadProjects(), since the first sync starts at once.
  await resumeSync();
}
