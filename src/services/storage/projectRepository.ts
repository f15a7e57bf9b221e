import { randomUUID } from "expo-crypto";
import { z } from "zod";

import {
  type Project,
  projectSchema,
  runConfigSchema,
  type SourceFile,
  sourceFileSchema,
} from "../../domain/project";
import { createRecoveredProject } from "../../domain/projectRecovery";
import { createEmitter } from "../createEmitter";
import { getServices } from "../services";
import { createRecordStore, type RecordStore } from "./recordStore";

const SOURCE_FILES_DIRECTORY = "source-files";

const projectStore = createRecordStore({
  directory: "projects",
  schema: projectSchema,
  label: "project",
});

// Ids of projects that are being created. Start-up discards any that it finds here.
const incompleteProjectStore = createRecordStore({
  directory: "incomplete-projects",
  schema: z.string(),
  label: "project",
});

export const runConfigStore = createRecordStore({
  directory: "run-configs",
  schema: runConfigSchema,
  label: "run setting",
});

/** Emits the id of a project with a corrupt source file. Reading its files waits for the listeners. */
export const projectCorruptions = createEmitter<string>();

function getSourceFileStore(projectId: string): RecordStore<SourceFile> {
  return createRecordStore({
    directory: `${SOURCE_FILES_DIRECTORY}/${projectId}`,
    schema: sourceFileSchema,
    label: "source file",
    onCorruption: () => projectCorruptions.emit(projectId),
  });
}

export function readSourceFiles(projectId: string): Promise<SourceFile[]> {
  return getSourceFileStore(projectId).loadAllRecords();
}

/** Writes only the files whose object is not in `storedFiles`, and removes those that are not in `files`. */
export async function writeProject(
  project: Project,
  files: SourceFile[],
  storedFiles: SourceFile[],
): Promise<void> {
  const sourceFileStore = getSourceFileStore(project.id);
  const unchangedFiles = new Set(storedFiles);
  for (const file of files) {
    if (!unchangedFiles.has(file)) await sourceFileStore.saveRecord(file.id, file);
  }
  const fileIds = new Set(files.map((file) => file.id));
  for (const file of storedFiles) {
    if (!fileIds.has(file.id)) await sourceFileStore.removeRecord(file.id);
  }
  await projectStore.saveRecord(project.id, project);
}

/** Stores all of the project or, after a failure or an interruption, none of it. */
export async function writeNewProject(project: Project, files: SourceFile[]): Promise<void> {
  await incompleteProjectStore.saveRecord(project.id, project.id);
  try {
    await writeProject(project, files, []);
  } catch (error) {
    await discardProject(project.id);
    throw error;
  }
  await incompleteProjectStore.removeRecord(project.id);
}

/** Writes nothing, so that it works on a full disk. */
export async function discardProject(projectId: string): Promise<void> {
  await getSourceFileStore(projectId).removeAllRecords();
  await runConfigStore.removeRecord(projectId);
  await projectStore.removeRecord(projectId);
  await incompleteProjectStore.removeRecord(projectId);
}

/** Reads the project records, without source files unless a record must be rebuilt from them. */
export async function readProjects(): Promise<Project[]> {
  for (const projectId of await incompleteProjectStore.loadAllRecords())
    await discardProject(projectId);
  const projects = await projectStore.loadAllRecords();
  const projectIds = new Set(projects.map((project) => project.id));
  for (const projectId of await getServices().fileStore.listEntries(SOURCE_FILES_DIRECTORY)) {
    if (projectIds.has(projectId)) continue;
    const files = await readSourceFiles(projectId);
    if (files.length === 0) continue;
    const existingNames = projects.map((project) => project.name);
    projects.push(createRecoveredProject(projectId, files, existingNames, randomUUID()));
  }
  return projects;
}
