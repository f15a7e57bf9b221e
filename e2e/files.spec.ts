import { expect, test } from "@playwright/test";

import {
  chooseMenuItem,
  closeSheet,
  confirmDialog,
  getButton,
  submitPrompt,
} from "./support/controls";
import {
  addFile,
  createMainSource,
  createProject,
  getCodeArea,
  getConsole,
  getEditorFrame,
  runProject,
  setCode,
} from "./support/projects";

const OTHER_MAIN =
  'class Other { public static void main(String[] a) { System.out.println("other"); } }';

async function chooseEntryAction(page, path, label) {
  await getButton(page, "Files").click();
  await getButton(page, `Options for ${path}`).click();
  await chooseMenuItem(page, label);
}

test.beforeEach(({ page }) => createProject(page));

test("keeps an edit across a restart", async ({ page }) => {
  await setCode(page, "class Kept {}");

  await page.reload();

  await expect(getCodeArea(page)).toHaveText("class Kept {}");
});

test("starts a new Java file with its package and class", async ({ page }) => {
  await addFile(page, "shop/Item.java");

  await expect(getCodeArea(page)).toContainText(/package shop;\s*public class Item/);
});

test("appends .java to a file name without an extension", async ({ page }) => {
  await getButton(page, "Files").click();
  await getButton(page, "Add file").click();

  await submitPrompt(page, "Item");

  await expect(page.getByRole("tab", { name: "Item.java" })).toBeVisible();
});

test("refuses an extension other than .java and .txt", async ({ page }) => {
  await getButton(page, "Files").click();
  await getButton(page, "Add file").click();

  await submitPrompt(page, "notes.md");

  await expect(page.getByRole("alert")).toHaveText("End the name with .java or .txt.");
});

test("runs a program that reads a text file of the project", async ({ page }) => {
  await setCode(
    page,
    createMainSource(
      'try (var in = new java.util.Scanner(new java.io.File("data/marks.txt"))) {',
      "  System.out.println(in.nextInt() + 1);",
      "} catch (Exception e) { throw new Error(e); }",
    ),
  );
  await addFile(page, "data/marks.txt", "41");

  await runProject(page);

  await expect(getConsole(page).getByText("42", { exact: true })).toBeVisible();
});

test("moves a directory's files when it is renamed", async ({ page }) => {
  await addFile(page, "data/marks.txt");

  await chooseEntryAction(page, "data", "Rename or move");
  await submitPrompt(page, "input");

  await expect(getButton(page, "input/marks.txt")).toBeVisible();
});

test("keeps an empty directory", async ({ page }) => {
  await getButton(page, "Files").click();
  await getButton(page, "Add folder").click();

  await submitPrompt(page, "model");

  await expect(getButton(page, "Options for model")).toBeVisible();
});

test("shows the main file after the open file is deleted", async ({ page }) => {
  await addFile(page, "Item.java");

  await chooseEntryAction(page, "Item.java", "Delete");
  await confirmDialog(page, "Delete");

  await expect(getCodeArea(page)).toContainText("Hello, World!");
});

test("runs the class that is set as the main class", async ({ page }) => {
  await addFile(page, "Other.java", OTHER_MAIN);
  await chooseEntryAction(page, "Other.java", "Set as main class");
  await closeSheet(page, "Files");

  await runProject(page);

  await expect(getConsole(page).getByText("other", { exact: true })).toBeVisible();
});

test("offers the files with a main method when the main file has none", async ({ page }) => {
  await setCode(page, "class Main {}");
  await addFile(page, "Other.java", OTHER_MAIN);
  await runProject(page);

  await getConsole(page).getByRole("button", { name: "Choose a file" }).click();
  await chooseMenuItem(page, "Other.java");

  await expect(getConsole(page).getByText("other", { exact: true })).toBeVisible();
});

test("recolours the open editor when the system theme changes", async ({ page }) => {
  await page.emulateMedia({ colorScheme: "dark" });

  await expect(getEditorFrame(page).locator("html")).toHaveCSS("color-scheme", "dark");
});
