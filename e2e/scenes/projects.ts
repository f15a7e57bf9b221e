import { expect } from "@playwright/test";

import { chooseMenuItem, getButton, getDialog, submitPrompt } from "../support/controls";
import { createGradeBook } from "../support/gradeBook";
import { createProject, getConsole, getProjectCard, runProject } from "../support/projects";
import type { Scene } from "../support/scenes";

async function openProjectMenu(page) {
  await createProject(page, { name: "Bank Account" });
  await getButton(page, "Back").click();
  await getButton(page, "Options for Bank Account").click();
  await expect(getDialog(page, "Bank Account")).toBeVisible();
}

export const scenes: Scene[] = [
  {
    name: "empty",
    async open(page) {
      await page.goto("/");
      await expect(getButton(page, "Create project")).toBeVisible();
    },
  },
  {
    name: "list",
    async open(page) {
      await createProject(page, {
        name: "Data Structures, assignment 4: doubly linked list iterator",
        javaVersion: "8",
      });
      await createGradeBook(page);
      await createProject(page, { name: "Bank Account", javaVersion: "17" });
      await runProject(page);
      await expect(getConsole(page).getByText("Hello, World!")).toBeVisible();
      await getButton(page, "Back").click();
      await expect(getProjectCard(page, "Bank Account")).toContainText("Ran in");
    },
  },
  { name: "menu", open: openProjectMenu },
  {
    name: "rename-error",
    async open(page) {
      await openProjectMenu(page);
      await chooseMenuItem(page, "Rename");
      await submitPrompt(page, "");
      await expect(page.getByRole("alert")).toBeVisible();
    },
  },
  {
    name: "delete",
    async open(page) {
      await openProjectMenu(page);
      await chooseMenuItem(page, "Delete");
      await expect(getDialog(page, /^Delete/)).toBeVisible();
    },
  },
  {
    name: "new",
    async open(page) {
      await page.goto("/new-project");
      await expect(getButton(page, "Create")).toBeVisible();
    },
  },
];
