import { expect } from "@playwright/test";

import { getButton, getDialog } from "../support/controls";
import { createGradeBook } from "../support/gradeBook";
import {
  createProject,
  getCodeArea,
  openQuickRun,
  runProject,
  setCode,
  showFileTree,
} from "../support/projects";
import type { Scene } from "../support/scenes";

export const scenes: Scene[] = [
  { name: "code", open: createGradeBook },
  {
    name: "files",
    async open(page) {
      await createGradeBook(page);
      await showFileTree(page);
      await expect(getButton(page, "Add folder")).toBeVisible();
    },
  },
  {
    name: "selection",
    async open(page) {
      await createProject(page);
      await getCodeArea(page).getByText("println").dblclick();
      await expect(getButton(page, "Explain")).toBeVisible();
    },
  },
  {
    name: "menu",
    async open(page) {
      await createProject(page);
      await getButton(page, "More").click();
      await expect(getButton(page, "Find and replace")).toBeVisible();
    },
  },
  {
    name: "run-settings",
    async open(page) {
      await createProject(page);
      await getButton(page, "Args/Input").click();
      await page.getByRole("textbox", { name: "Input" }).click();
      await page.keyboard.type("72\n85\n91");
    },
  },
  {
    name: "input-offer",
    async open(page) {
      await createGradeBook(page);
      await runProject(page);
      await expect(getDialog(page, "This program reads input")).toBeVisible();
    },
  },
  { name: "quick-run-empty", open: openQuickRun },
  {
    name: "quick-run-statements",
    async open(page) {
      await openQuickRun(page);
      await setCode(page, 'var name = "Demitasse";\nSystem.out.println(name.length());');
      await expect(getButton(page, "Wrap in main")).toBeVisible();
    },
  },
  {
    name: "missing-project",
    async open(page) {
      await page.goto("/editor/deleted");
      await expect(page.getByRole("heading", { name: "This project is gone" })).toBeVisible();
    },
  },
];
