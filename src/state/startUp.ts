import { loadEntitlements, startEntitlementRefresh } from "./entitlements";
import { loadUsage } from "./limits";
import { saveOnBackground } from "./projects/autosave";
import { loadProjects } from "./projects/projectStore";
import { loadSettings } from "./settings";

/** Loads what the first screen needs, then starts the listeners. Rejects if storage is unusable. */
export async function startUpApp(): Promise<void> {
  await Promise.all([loadSettings(), loadProjects(), loadEntitlements(), loadUsage()]);
  saveOnBackground();
  startEntitlementRefresh();
}
