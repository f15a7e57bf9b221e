import type { Exercise } from "../domain/content/types";
import { buildCheckProgram, EXERCISE_FILE_PATH } from "../domain/exercise/checkProgram";
import { type CheckResult, evaluateChecks } from "../domain/exercise/checkResults";
import type { SourceFile } from "../domain/project";
import { createScratchProjectId } from "../domain/projectId";
import { getOutputText } from "../domain/run/output";
import type { RunRecord } from "../domain/run/runRecord";
import type { LoadableStore } from "./lazyStore";
import { setLessonCompleted, updateExerciseProgress } from "./progress";
import { savePendingChanges } from "./projects/autosave";
import {
  findLoadedFiles,
  getLoadedFiles,
  getProject,
  loadProjectFiles,
} from "./projects/projectStore";
import { findOrCreateProject, selectJavaVersion } from "./projects/scratchProjects";
import { executeRun } from "./runs/executeRun";

export type CheckRun = { record: RunRecord; results: CheckResult[]; isPassed: boolean };

export function getAttemptProjectId(exercise: Exercise): string {
  return createScratchProjectId("exercise", exercise.id);
}

/** Loads the saved attempt, or creates one from the starter. */
export function createAttemptLoader(exercise: Exercise): LoadableStore {
  return {
    isLoaded: () => findLoadedFiles(getAttemptProjectId(exercise)) !== undefined,
    loadData: () => loadAttempt(exercise),
  };
}

async function loadAttempt(exercise: Exercise): Promise<void> {
  const id = getAttemptProjectId(exercise);
  await findOrCreateProject({
    id,
    kind: "exercise",
    name: exercise.title,
    javaVersion: selectJavaVersion(exercise.javaVersion),
    mainFile: EXERCISE_FILE_PATH,
    files: [{ path: EXERCISE_FILE_PATH, content: exercise.starter }],
  });
  await loadProjectFiles(id);
}

/** Observable. The attempt must be loaded. */
export function getAttemptFile(exercise: Exercise): SourceFile {
  const [file] = getLoadedFiles(getAttemptProjectId(exercise));
  if (!file) throw new Error(`the attempt at exercise ${exercise.id} has no file`);
  return file;
}

/** Runs every check against the attempt. The run does not count against the daily limit. */
export async function runChecks(exercise: Exercise, signal: AbortSignal): Promise<CheckRun> {
  await savePendingChanges();
  const { id: projectId, javaVersion } = getProject(getAttemptProjectId(exercise));
  const program = buildCheckProgram(exercise.checks, getAttemptFile(exercise).content, javaVersion);
  const record = await executeRun(program, { projectId, signal });
  const results = evaluateChecks(exercise.checks, getOutputText(record.output, "stdout"));
  return { record, results, isPassed: results.every((result) => result.isPassed) };
}

export async function recordExerciseSolved(exercise: Exercise): Promise<void> {
  await updateExerciseProgress(exercise.id, { isSolved: true });
  await setLessonCompleted(exercise.lessonId, true);
}
