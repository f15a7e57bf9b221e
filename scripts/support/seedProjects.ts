import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import type { Project, SourceFile } from "../../src/domain/project";
import { serializeRecord } from "../../src/services/storage/recordFormat";

type ProjectSeed = Partial<Project> & { name: string; contentsByPath: Record<string, string> };

function createRecords({ contentsByPath, ...fields }: ProjectSeed): [string, string][] {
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
  const fileRecords = Object.entries(contentsByPath).map(([path, content]): [string, string] => {
    const file: SourceFile = {
      id: randomUUID(),
      projectId: project.id,
      path,
      content,
      lineEnding: "lf",
      hasBom: false,
      updatedAt,
    };
    return [`source-files/${project.id}/${file.id}.1.json`, serializeRecord(file)];
  });
  return [[`projects/${project.id}.1.json`, serializeRecord(project)], ...fileRecords];
}

/** Writes projects into the preview's file store. The app reads them at its next page load. */
export async function seedProjects(page: Page, seeds: ProjectSeed[]): Promise<void> {
  await page.goto("/");
  await page.getByRole("heading", { name: "Projects", exact: true }).waitFor();
  await page.evaluate(async (records) => {
    const request = indexedDB.open("demitasse");
    await new Promise((resolve) => request.addEventListener("success", resolve));
    const transaction = request.result.transaction("files", "readwrite");
    for (const [path, text] of records) transaction.objectStore("files").put(text, path);
    await new Promise((resolve) => transaction.addEventListener("complete", resolve));
  }, seeds.flatMap(createRecords));
}
