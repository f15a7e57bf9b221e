import { CryptoDigestAlgorithm, digestStringAsync } from "expo-crypto";

import { isJavaVersionAtLeast, type JavaVersion } from "../../domain/javaVersion";
import type { FileContent, Project } from "../../domain/project";
import { createScratchProjectId, QUICK_RUN_PROJECT_ID } from "../../domain/projectId";
import { createTaskQueue } from "../../services/createTaskQueue";
import { settings$ } from "../settings";
import { createProject, createSourceFile, type NewProject, updateProject } from "./projectActions";
import { findProject, getLoadedFiles } from "./projectStore";
import { updateRunConfig } from "./runConfigs";

const QUICK_RUN_FILE: FileContent = { path: "Main.java", content: "" };

/** The files of each sample that was opened since the app started. */
const originalsByProjectId = new Map<string, Pick<Sample, "files" | "mainFile">>();

export type Sample = {
  name: string;
  files: FileContent[];
  mainFile: string;
  /** The sample opens with the user's default version unless that is older. */
  minimumJavaVersion?: JavaVersion;
  /** For a sample whose result depends on the version. */
  exactJavaVersion?: JavaVersion;
  args?: string;
  stdin?: string;
};

const enqueueCreation = createTaskQueue();

/** Returns the project with `options.id`, creating it on first use. Concurrent calls create one. */
export function findOrCreateProject(options: NewProject & { id: string }): Promise<Project> {
  return enqueueCreation(async () => findProject(options.id) ?? createProject(options));
}

export function openQuickRun(): Promise<Project> {
  return findOrCreateProject({
    id: QUICK_RUN_PROJECT_ID,
    kind: "quickRun",
    name: "Quick run",
    javaVersion: settings$.defaultJavaVersion.peek(),
    mainFile: QUICK_RUN_FILE.path,
    files: [QUICK_RUN_FILE],
  });
}

/** Returns the user's default version, or `minimumVersion` if that is newer. */
export function selectJavaVersion(minimumVersion: JavaVersion): JavaVersion {
  const defaultVersion = settings$.defaultJavaVersion.peek();
  return isJavaVersionAtLeast(defaultVersion, minimumVersion) ? defaultVersion : minimumVersion;
}

/** Returns an editable copy of `sample` that does not count against the project limit. Edits to it are kept. */
export async function openSample(sample: Sample): Promise<Project> {
  const { name, files, mainFile, minimumJavaVersion = "8", args = "", stdin = "" } = sample;
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, JSON.stringify(sample));
  const id = createScratchProjectId("sample", digest.slice(0, 32));
  originalsByProjectId.set(id, { files, mainFile });
  const existingProject = findProject(id);
  if (existingProject) return existingProject;

  const javaVersion = sample.exactJavaVersion ?? selectJavaVersion(minimumJavaVersion);
  const project = await findOrCreateProject({
    id,
    kind: "sample",
    name,
    javaVersion,
    mainFile,
    files,
  });
  updateRunConfig(id, { args, stdin });
  return project;
}

export function canRestoreSample(projectId: string): boolean {
  return originalsByProjectId.has(projectId);
}

/** Discards the edits to a loaded sample. A file keeps its id, and so its bookmarks. */
export function restoreSample(projectId: string): void {
  const original = originalsByProjectId.get(projectId);
  if (!original) throw new Error(`project ${projectId} is not a sample that was opened`);
  const currentFiles = getLoadedFiles(projectId);
  const files = original.files.map((originalFile) => {
    const file = createSourceFile(projectId, originalFile);
    return { ...file, id: currentFiles.find(({ path }) => path === file.path)?.id ?? file.id };
  });
  updateProject(projectId, { mainFile: original.mainFile, directories: [] }, files);
}
