import { observable } from "@legendapp/state";

import type { RunConfig } from "../../domain/project";
import { runConfigStore } from "../../services/storage/projectRepository";

/** The arguments and standard input of each loaded project, by project id. */
export const runConfigs$ = observable<Record<string, RunConfig>>({});

export function getRunConfig(projectId: string): RunConfig {
  return runConfigs$[projectId]?.get() ?? { projectId, args: "", stdin: "" };
}

export async function loadRunConfig(projectId: string): Promise<RunConfig> {
  if (!runConfigs$[projectId]?.peek()) {
    const storedConfig = await runConfigStore.loadRecord(projectId);
    runConfigs$[projectId]?.set((current) => current ?? storedConfig ?? getRunConfig(projectId));
  }
  return getRunConfig(projectId);
}

export function updateRunConfig(
  projectId: string,
  changes: Partial<Pick<RunConfig, "args" | "stdin">>,
): void {
  const config = { ...getRunConfig(projectId), ...changes };
  runConfigs$[projectId]?.set(config);
  // The store reports a failed write to the user, and the value stays in memory.
  runConfigStore.saveRecord(projectId, config).catch((error: unknown) => {
    console.warn(`run settings of project ${projectId} were not saved`, error);
  });
}
