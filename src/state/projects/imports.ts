import { randomUUID } from "expo-crypto";

import type { Project } from "../../domain/project";
import { createUniqueProjectName } from "../../domain/projectName";
import { type IncomingFile, ImportError, type ImportPlan } from "../../domain/transfer/importTypes";
import { planImport } from "../../domain/transfer/planImport";
import { settings$ } from "../settings";
import { createProject } from "./projectActions";
import { listProjectNames } from "./projectStore";

// The route carries only an id. A path in it would let any link name a file for the app to read.
let pendingImport: { id: string; loadFiles: () => Promise<IncomingFile[]> } | undefined;

/** Returns the id for the Import screen's route. */
export function registerImport(loadFiles: () => Promise<IncomingFile[]>): string {
  pendingImport = { id: randomUUID(), loadFiles };
  return pendingImport.id;
}

export async function planRegisteredImport(importId: string | undefined): Promise<ImportPlan> {
  const files =
    pendingImport && pendingImport.id === importId ? await pendingImport.loadFiles() : [];
  if (files.length === 0)
    throw new ImportError("No file arrived. Choose a .java file or a project .zip.");
  return planImport(files);
}

export function createImportedProject(plan: ImportPlan): Promise<Project> {
  const { mainFile, directories, files } = plan;
  const name = createUniqueProjectName(plan.name, listProjectNames());
  const javaVersion = plan.javaVersion ?? settings$.defaultJavaVersion.peek();
  return createProject({ name, javaVersion, mainFile, directories, files });
}
