import { CryptoDigestAlgorithm, digestStringAsync } from "expo-crypto";

import { isJavaVersionAtLeast, type JavaVersion } from "../../domain/javaVersion";
import type { FileContent, Project } from "../../domain/project";
import { settings$ } from "../settings";
import { createProject } from "./projectActions";
import { findProject } from "./projectStore";
import { updateRunConfig } from "./runConfigs";

export const QUICK_RUN_PROJECT_ID = "quick-run";

const QUICK_RUN_FILE: FileContent = { path: "Main.java", content: "" };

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

/** Returns the Quick Run project, creating it on first use. */
export async function openQuickRun(): Promise<Project> {
  return (
    findProject(QUICK_RUN_PROJECT_ID) ??
    createProject({
      id: QUICK_RUN_PROJECT_ID,
      kind: "quickRun",
      name: "Quick run",
      javaVersion: settings$.defaultJavaVersion.peek(),
      mainFile: QUICK_RUN_FILE.path,
      files: [QUICK_RUN_FILE],
    })
  );
}

/** Returns the user's default version, or `minimumVersion` if that is newer. */
export function chooseJavaVersion(minimumVersion: JavaVersion): JavaVersion {
  const defaultVersion = settings$.defaultJavaVersion.peek();
  return isJavaVersionAtLeast(defaultVersion, minimumVersion) ? defaultVersion : minimumVersion;
}

/** Returns an editable copy of `sample` that takes no project slot. Edits to it are kept. */
export async function openSample(sample: Sample): Promise<Project> {
  const { name, files, mainFile, minimumJavaVersion = "8", args = "", stdin = "" } = sample;
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, JSON.stringify(sample));
  const id = `sample-${digest.slice(0, 32)}`;
  const existingProject = findProject(id);
  if (existingProject) return existingProject;

  const javaVersion = sample.exactJavaVersion ?? chooseJavaVersion(minimumJavaVersion);
  const project = await createProject({ id, kind: "sample", name, javaVersion, mainFile, files });
  updateRunConfig(id, { args, stdin });
  return project;
}
