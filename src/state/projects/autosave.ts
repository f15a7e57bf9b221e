import { observable } from "@legendapp/state";
import { AppState } from "react-native";

import { writeProject } from "../../services/storage/projectRepository";
import {
  enqueueProjectTask,
  findLoadedFiles,
  findProject,
  projectSaves,
  storedFilesByProjectId,
} from "./projectStore";

const AUTOSAVE_DELAY_MS = 1000;

/** "failed" lasts until a later save succeeds; the changes stay in memory meanwhile. */
export const saveStatus$ = observable<"saved" | "pending" | "failed">("saved");

const unsavedProjectIds = new Set<string>();
let autosaveTimer: ReturnType<typeof setTimeout> | undefined;

/** Saves the project once no change has been made for AUTOSAVE_DELAY_MS. */
export function scheduleSave(projectId: string): void {
  unsavedProjectIds.add(projectId);
  if (saveStatus$.peek() === "saved") saveStatus$.set("pending");
  clearTimeout(autosaveTimer);
  autosaveTimer = setTimeout(() => void savePendingChanges(), AUTOSAVE_DELAY_MS);
}

/** Saves every unsaved project now. Resolves with false after a failure, which the user is shown. */
export function savePendingChanges(): Promise<boolean> {
  clearTimeout(autosaveTimer);
  return enqueueProjectTask(async () => {
    const results: boolean[] = [];
    // A copy: a project that fails or changes during its write is added again.
    for (const projectId of Array.from(unsavedProjectIds))
      results.push(await saveProject(projectId));
    const isSaved = results.every(Boolean);
    if (!isSaved) saveStatus$.set("failed");
    else saveStatus$.set(unsavedProjectIds.size > 0 ? "pending" : "saved");
    return isSaved;
  });
}

async function saveProject(projectId: string): Promise<boolean> {
  unsavedProjectIds.delete(projectId);
  const project = findProject(projectId);
  if (!project) return true;
  const files = findLoadedFiles(projectId);
  try {
    await writeProject(project, files ?? [], storedFilesByProjectId.get(projectId) ?? []);
  } catch (error) {
    console.warn(`project ${projectId} was not saved`, error);
    unsavedProjectIds.add(projectId);
    return false;
  }
  if (files) storedFilesByProjectId.set(projectId, files);
  void projectSaves.emit(projectId);
  return true;
}

/** The system can end a backgrounded app without notice. On return, this retries a failed save. */
export function addAutosaveTrigger(): void {
  AppState.addEventListener("change", () => void savePendingChanges());
}
