import { findMainFile } from "./java/mainMethod";
import { DEFAULT_JAVA_VERSION } from "./javaVersion";
import type { Project, ProjectSettings, SourceFile } from "./project";
import { inferProjectKind } from "./projectId";
import { createUniqueProjectName } from "./projectName";

const PLACEHOLDER_NAMES: Record<Project["kind"], string> = {
  project: "Recovered project",
  quickRun: "Quick run",
  sample: "Sample",
  exercise: "Exercise",
};

/** Rebuilds the record of a project from `files`, which must not be empty. */
export function createRecoveredProject(
  id: string,
  files: readonly SourceFile[],
  existingNames: string[],
  changeId: string,
): Project {
  const kind = inferProjectKind(id);
  const name = PLACEHOLDER_NAMES[kind];
  const mainFile = findMainFile(files) ?? files.find(({ path }) => path.endsWith(".java"));
  const settings: ProjectSettings = {
    name: kind === "project" ? createUniqueProjectName(name, existingNames) : name,
    javaVersion: DEFAULT_JAVA_VERSION,
    mainFile: mainFile?.path ?? "",
    directories: [],
  };
  const editTimesMs = files.map((file) => Date.parse(file.updatedAt));
  return {
    ...settings,
    id,
    kind,
    fileCount: files.length,
    createdAt: new Date(Math.min(...editTimesMs)).toISOString(),
    updatedAt: new Date(Math.max(...editTimesMs)).toISOString(),
    changeId,
    placeholderSettings: settings,
  };
}
