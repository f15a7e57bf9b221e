import { observable } from "@legendapp/state";

import type { Project, SourceFile } from "../../domain/project";
import { createEmitter } from "../../services/createEmitter";
import { createTaskQueue } from "../../services/createTaskQueue";
import { readProjects, readSourceFiles } from "../../services/storage/projectRepository";
import { findRecord } from "../findRecord";

/** Projects of every kind, by id. */
export const projects$ = observable<Record<string, Project>>({});

/** The files of each loaded project, by project id, including edits that are not saved yet. */
export const sourceFiles$ = observable<Record<string, SourceFile[]>>({});

/** The files of each loaded project as storage holds them. */
export const storedFilesByProjectId = new Map<string, SourceFile[]>();

/** Emits the id of a project after its creation or a change has reached storage. */
export const projectSaves = createEmitter<string>();

/** Emits a project after its deletion. `deleteProject` waits for the listeners. */
export const projectDeletions = createEmitter<Project>();

/** Emits the files that the user deleted from a project that still exists. */
export const fileDeletions = createEmitter<SourceFile[]>();

/** Orders all reads and writes of projects, so that none observes a partial write. */
export const enqueueProjectTask = createTaskQueue();

export async function loadProjects(): Promise<void> {
  const projects = await readProjects();
  projects$.set(Object.fromEntries(projects.map((project) => [project.id, project])));
}

export function findProject(projectId: string): Project | undefined {
  return findRecord(projects$, projectId);
}

export function getProject(projectId: string): Project {
  const project = findProject(projectId);
  if (!project) throw new Error(`project ${projectId} does not exist`);
  return project;
}

/** The user's own projects, newest first. */
export function listProjects(): Project[] {
  return Object.values(projects$.get())
    .filter((project) => project.kind === "project")
    .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt));
}

export function listProjectNames(): string[] {
  return listProjects().map((project) => project.name);
}

export function findLoadedFiles(projectId: string): SourceFile[] | undefined {
  return sourceFiles$[projectId]?.get();
}

export function getLoadedFiles(projectId: string): SourceFile[] {
  const files = findLoadedFiles(projectId);
  if (!files) throw new Error(`the files of project ${projectId} are not loaded`);
  return files;
}

/** Returns the current files, reading them from storage on first use. */
export async function loadProjectFiles(projectId: string): Promise<SourceFile[]> {
  if (!findLoadedFiles(projectId)) {
    await enqueueProjectTask(async () => {
      if (findLoadedFiles(projectId) || !findProject(projectId)) return;
      const files = await readSourceFiles(projectId);
      storedFilesByProjectId.set(projectId, files);
      sourceFiles$[projectId]?.set(files);
    });
  }
  return getLoadedFiles(projectId);
}
