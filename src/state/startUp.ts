import { loadAssistantConsent } from "./assistant/consent";
import { addDraftSaveTrigger } from "./assistant/drafts";
import { loadEntitlements, startEntitlementRefresh } from "./entitlements";
import { loadUsage } from "./limits";
import { addLibraryCleanupTrigger } from "./libraryCleanup";
import { addAutosaveTrigger } from "./projects/autosave";
import { loadProjects } from "./projects/projectStore";
import { addRunCleanupTrigger } from "./runs/runActions";
import { loadRunSummaries } from "./runs/runStore";
import { loadSettings } from "./settings";
import { addSyncTriggers, resumeSync } from "./sync/syncActions";

/** Loads what the first screen needs, then starts the listeners. Rejects if storage is unusable. */
export async function initializeApp(): Promise<void> {
  await Promise.all([
    loadSettings(),
    loadProjects(),
    loadRunSummaries(),
    loadEntitlements(),
    loadUsage(),
    loadAssistantConsent(),
  ]);
  addAutosaveTrigger();
  addDraftSaveTrigger();
  addRunCleanupTrigger();
  startEntitlementRefresh();
  addLibraryCleanupTrigger();
  addSyncTriggers();
  // After loadProjects(), since the first sync starts at once.
  await resumeSync();
}
