import type { Project } from "./project";

export const QUICK_RUN_PROJECT_ID = "quick-run";

/** `key` identifies the sample or the exercise. */
export function createScratchProjectId(kind: "sample" | "exercise", key: string): string {
  return `${kind}-${key}`;
}

/** Only a project of the kind "project" has a random id. */
export function inferProjectKind(projectId: string): Project["kind"] {
  if (projectId === QUICK_RUN_PROJECT_ID) return "quickRun";
  if (projectId.startsWith("sample-")) return "sample";
  return projectId.startsWith("exercise-") ? "exercise" : "project";
}
