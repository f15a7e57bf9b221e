import { batch } from "@legendapp/state";
import { randomUUID } from "expo-crypto";

import type { FileContent, Project, ProjectSettings, SourceFile } from "../../domain/project";
import { createUniqueProjectName } from "../../domain/projectName";
import { discardProject, writeNewProject } from "../../services/storage/projectRepository";
import { savePendingChanges, scheduleSave } from "./autosave";
import {
  enqueueProjectTask,
  findLoadedFiles,
  findProject,
  getLoadedFiles,
  getProject,
  listProjectNames,
  loadProjectFiles,
  projectDeletions,
  projects$,
  projectSaves,
  sourceFiles$,
  storedFilesByProjectId,
} from "./projectStore";
import { loadRunConfig, runConfigs$, updateRunConfig } from "./runConfigs";

type NewFile = FileContent & Partial<Pick<SourceFile, "lineEnding" | "hasBom">>;

export type NewProject = Pick<Project, "name" | "javaVersion" | "mainFile"> &
  Partial<Pick<Project, "id" | "kind" | "directories">> & { files: NewFile[] };

/** The fields that every change by the user sets. */
export function createChangeStamp(): Required<Pick<Project, "updatedAt" | "changeId">> {
  return { updatedAt: new Date().toISOString(), changeId: randomUUID() };
}

export function createSourceFile(projectId: string, file: NewFile): SourceFile {
  const { path, content, lineEnding = "lf", hasBom = false } = file;
  const updatedAt = new Date().toISOString();
  return { id: randomUUID(), projectId, path, content, lineEnding, hasBom, updatedAt };
}

/** The project appears only once it is stored. Rejects, leaving nothing, if that fails. */
export async function createProject(options: NewProject): Promise<Project> {
  const {
    id = randomUUID(),
    kind = "project",
    directories = [],
    name,
    javaVersion,
    mainFile,
  } = options;
  const now = new Date().toISOString();
  const files = options.files.map((file) => createSourceFile(id, file));
  const project: Project = {
    id,
    kind,
    name,
    javaVersion,
    mainFile,
    directories,
    fileCount: files.length,
    createdAt: now,
    updatedAt: now,
  };
  await insertProject(project, files);
  return project;
}

/** Adds a project that already has its ids and times. Rejects, leaving nothing, on failure. */
export function insertProject(project: Project, files: SourceFile[]): Promise<void> {
  return enqueueProjectTask(async () => {
    if (findProject(project.id)) throw new Error(`project ${project.id} already exists`);
    await writeNewProject(project, files);
    storedFilesByProjectId.set(project.id, files);
    setProjectInMemory(project, files);
    void projectSaves.emit(project.id);
  });
}

/**
 * Replaces an existing project, and its loaded files if given, exactly as passed. Memory changes
 * before this returns; the promise resolves with whether the save succeeded.
 */
export function replaceProject(project: Project, files?: SourceFile[]): Promise<boolean> {
  getProject(project.id);
  if (files) getLoadedFiles(project.id);
  setProjectInMemory(project, files);
  scheduleSave(project.id);
  return savePendingChanges();
}

/** Applies a user's change to the project and, if given, its file list, and saves at once. */
export function updateProject(
  projectId: string,
  changes: Partial<ProjectSettings>,
  files?: SourceFile[],
): void {
  const project = getProject(projectId);
  const fileCount = files?.length ?? project.fileCount;
  void replaceProject({ ...project, ...changes, fileCount, ...createChangeStamp() }, files);
}

/** Applies an edit and schedules its save. Does nothing if the file was deleted meanwhile. */
export function editFileContent(projectId: string, fileId: string, content: string): void {
  const project = findProject(projectId);
  if (!project) return;
  const files = getLoadedFiles(projectId);
  if (!files.some((file) => file.id === fileId && file.content !== content)) return;
  const { updatedAt, changeId } = createChangeStamp();
  setProjectInMemory(
    { ...project, updatedAt, changeId },
    files.map((file) => (file.id === fileId ? { ...file, content, updatedAt } : file)),
  );
  scheduleSave(projectId);
}

/** Copies the files and run settings of a project of any kind into a new listed project. */
export async function duplicateProject(projectId: string, name?: string): Promise<Project> {
  const files = await loadProjectFiles(projectId);
  const { args, stdin } = await loadRunConfig(projectId);
  const { name: originalName, javaVersion, mainFile, directories } = getProject(projectId);
  const copy = await createProject({
    name: createUniqueProjectName(name ?? originalName, listProjectNames()),
    javaVersion,
    mainFile,
    directories,
    files,
  });
  updateRunConfig(copy.id, { args, stdin });
  return copy;
}

/** The project is removed from memory before this returns, so that nothing can be typed into it meanwhile. */
export async function deleteProject(projectId: string): Promise<void> {
  const project = getProject(projectId);
  const files = findLoadedFiles(projectId);
  batch(() => {
    projects$[projectId]?.delete();
    sourceFiles$[projectId]?.delete();
  });
  await enqueueProjectTask(async () => {
    try {
      await discardProject(projectId);
    } catch (error) {
      // Part of it may be deleted from storage, so the next save writes all of it again.
      storedFilesByProjectId.set(projectId, []);
      setProjectInMemory(project, files);
      scheduleSave(projectId);
      throw error;
    }
    storedFilesByProjectId.delete(projectId);
    sourceFiles$[projectId]?.delete();
    runConfigs$[projectId]?.delete();
  });
  await projectDeletions.emit(project);
}

function setProjectInMemory(project: Project, files: SourceFile[] | undefined): void {
  batch(() => {
    projects$[project.id]?.set(project);
    if (files) sourceFiles$[project.id]?.set(files);
  });
}
