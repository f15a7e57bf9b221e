import { isLaunchable } from "../../domain/java/mainMethod";
import type { RunRecord } from "../../domain/run/runRecord";
import type { Program } from "../../domain/run/program";
import { ensureRunAllowed, recordRun } from "../limits";
import { savePendingChanges } from "../projects/autosave";
import {
  getLoadedFiles,
  getProject,
  loadProjectFiles,
  projectDeletions,
} from "../projects/projectStore";
import { getRunConfig, loadRunConfig } from "../projects/runConfigs";
import { executeRun } from "./executeRun";
import {
  deleteRunRecord,
  isRunBlocked$,
  runCompletions,
  saveRunRecord,
  setRunRecord,
} from "./runStore";

export type StartRunResult = "started" | "noMainClass" | "limitReached";

type ActiveRun = { request: Program; controller: AbortController };

const activeRunsByProjectId = new Map<string, ActiveRun>();

/**
 * Saves pending edits and starts the project's run; it does not wait for the result. The console
 * has something to show unless the result is "limitReached", which opens Membership.
 */
export async function startRun(projectId: string): Promise<StartRunResult> {
  await Promise.all([savePendingChanges(), loadProjectFiles(projectId), loadRunConfig(projectId)]);
  const request = createRunRequest(projectId);

  const activeRun = activeRunsByProjectId.get(projectId);
  const isDuplicateRequest =
    activeRun && JSON.stringify(activeRun.request) === JSON.stringify(request);
  if (isDuplicateRequest) return "started";

  if (!isLaunchable(request.files, request.mainFile)) {
    stopRun(projectId);
    isRunBlocked$[projectId]?.set(true);
    return "noMainClass";
  }
  if (!ensureRunAllowed()) return "limitReached";

  stopRun(projectId);
  isRunBlocked$[projectId]?.set(false);
  trackRun(projectId, request).catch((error: unknown) => {
    // The record store has told the user, and the record stays in memory.
    console.warn(`the last run of project ${projectId} was not saved`, error);
  });
  return "started";
}

export function stopRun(projectId: string): void {
  activeRunsByProjectId.get(projectId)?.controller.abort();
}

export function addRunCleanupTrigger(): void {
  projectDeletions.subscribe(({ id }) => {
    stopRun(id);
    activeRunsByProjectId.delete(id);
    return deleteRunRecord(id);
  });
}

function createRunRequest(projectId: string): Program {
  const { javaVersion, mainFile } = getProject(projectId);
  const { args, stdin } = getRunConfig(projectId);
  const files = getLoadedFiles(projectId).map(({ path, content }) => ({ path, content }));
  return { javaVersion, files, mainFile, args, stdin };
}

async function trackRun(projectId: string, request: Program): Promise<void> {
  const run = { request, controller: new AbortController() };
  activeRunsByProjectId.set(projectId, run);
  // False once a newer run has replaced this one or the project is deleted.
  const isCurrentRun = (): boolean => activeRunsByProjectId.get(projectId) === run;

  const record = await executeRun(request, {
    projectId,
    projectUpdatedAt: getProject(projectId).updatedAt,
    signal: run.controller.signal,
    onUpdate: (update) => {
      if (isCurrentRun()) setRunRecord(update);
    },
  });
  if (isCountedRun(record)) recordRun();
  if (!isCurrentRun()) return;
  activeRunsByProjectId.delete(projectId);
  await Promise.all([runCompletions.emit(record), saveRunRecord(record)]);
}

function isCountedRun({ status, phase }: RunRecord): boolean {
  return status !== "failed" && !(status === "cancelled" && phase === "queued");
}
