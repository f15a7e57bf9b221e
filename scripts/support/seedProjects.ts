import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import type { Project, SourceFile } from "../../src/domain/project";
import {
  createPreviewFile,
  openProjectList,
  type PreviewFile,
  writePreviewFiles,
} from "./previewRecords";

type ProjectSeed = Partial<Project> & { name: string; contentsByPath: Record<string, string> };

function createProjectFiles({ contentsByPath, ...fields }: ProjectSeed): PreviewFile[] {
  const updatedAt = fields.updatedAt ?? new Date().toISOString();
  const project: Project = {
    id: randomUUID(),
    kind: "project",
    javaVersion: "21",
    mainFile: "Main.java",
    fileCount: Object.keys(contentsByPath).length,
    directories: [],
    createdAt: updatedAt,
    updatedAt,
    ...fields,
  };
  const sourceFiles = Object.entries(contentsByPath).map(([path, content]) => {
    const file: SourceFile = {
      id: randomUUID(),
      projectId: project.id,
      path,
      content,
      lineEnding: "lf",
      hasBom: false,
      updatedAt,
    };
    return createPreviewFile(`source-files/${project.id}`, file);
  });
  return [createPreviewFile("projects", project), ...sourceFiles];
}

/** Writes projects into the preview's file store. The app reads them at its next page load. */
export async function seedProjects(page: Page, seeds: ProjectSeed[]): Promise<void> {
  await openProjectList(page);
  await writePreviewFiles(page, seeds.flatMap(createProjectFiles));
}
