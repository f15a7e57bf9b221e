import { expect, type Page } from "@playwright/test";

import { openProjectList, writePreviewFiles } from "../../scripts/support/previewRecords";
import { seedProjects } from "../../scripts/support/seedProjects";
import { getButton } from "../support/controls";
import { createProject, getCodeArea } from "../support/projects";
import type { Scene } from "../support/scenes";
import { failReads, failWrites } from "../support/storage";

const TRUNCATED_RECORD = '{"schemaVersion":1,"val';

async function restartWithTruncatedFile(page: Page, path: string) {
  await writePreviewFiles(page, [{ path, text: TRUNCATED_RECORD }]);
  await page.reload();
}

export const scenes: Scene[] = [
  {
    name: "disk-full",
    async open(page) {
      await createProject(page);
      await failWrites(page);
      await getCodeArea(page).pressSequentially("// Week 3\n");
      await expect(page.getByText("Free up some storage")).toBeVisible();
    },
  },
  {
    name: "record-restored",
    async open(page) {
      await seedProjects(page, [{ id: "lab", name: "Lab", contentsByPath: { "Main.java": "" } }]);
      await restartWithTruncatedFile(page, "projects/lab.2.json");
      await expect(page.getByText("the one before it is in use")).toBeVisible();
    },
  },
  {
    name: "record-unreadable",
    async open(page) {
      await openProjectList(page);
      await restartWithTruncatedFile(page, "projects/lab.1.json");
      await expect(page.getByText("has been set aside")).toBeVisible();
    },
  },
  {
    name: "load-failed",
    async open(page) {
      await openProjectList(page);
      await failReads(page);
      await page.getByRole("tab", { name: "Assistant" }).click();
      await expect(getButton(page, "Try again")).toBeVisible();
    },
  },
];
