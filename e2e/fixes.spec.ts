import { expect, test } from "@playwright/test";

import { getConsoleButton, getOutputBlocks, runSource, waitForChip } from "./support/console";
import { getButton } from "./support/controls";
import { addFile, createMainSource, getCodeArea, getConsole, runProject } from "./support/projects";

const MISSING_SEMICOLON_SOURCE = createMainSource('System.out.println("Hi")');

const PRINT_GREETING = 'System.out.println("Hi");';

test("a one-tap fix makes the program run", async ({ page }) => {
  await runSource(page, MISSING_SEMICOLON_SOURCE);

  await getConsoleButton(page, "Add semicolon").click();
  await runProject(page);

  await waitForChip(page, "Done");
});

test("after a fix, the console asks for another run", async ({ page }) => {
  await runSource(page, MISSING_SEMICOLON_SOURCE);
  const hint = getConsole(page).getByText("Run again to check");
  await waitForChip(page, "Failed");
  await expect(hint).toBeHidden();

  await getConsoleButton(page, "Add semicolon").click();

  await expect(hint).toBeVisible();
});

test("a one-tap fix can be undone", async ({ page }) => {
  await runSource(page, MISSING_SEMICOLON_SOURCE);
  await getConsoleButton(page, "Add semicolon").click();
  await expect(getCodeArea(page)).toContainText(PRINT_GREETING);

  await page.getByRole("status").getByRole("button", { name: "Undo" }).click();

  await expect(getCodeArea(page)).not.toContainText(PRINT_GREETING);
});

test("the Undo offer of a fix closes when another file opens", async ({ page }) => {
  await runSource(page, MISSING_SEMICOLON_SOURCE);
  await getConsoleButton(page, "Add semicolon").click();
  await expect(page.getByText("Fix applied")).toBeVisible();

  await addFile(page, "Other.java");

  // Not a retrying assertion, which the toast's own timeout would satisfy.
  expect(await page.getByText("Fix applied").count()).toBe(0);
});

test("the Undo offer of a fix closes with its editor", async ({ page }) => {
  await runSource(page, MISSING_SEMICOLON_SOURCE);
  await getConsoleButton(page, "Add semicolon").click();
  await expect(page.getByText("Fix applied")).toBeVisible();

  await getButton(page, "Back").click();

  await getButton(page, "Options for Grade Book").click();
  // Not a retrying assertion, which the toast's own timeout would satisfy.
  expect(await page.getByText("Fix applied").count()).toBe(0);
});

test("fixes of one run apply one after another", async ({ page }) => {
  await runSource(page, createMainSource("Random dice;", 'system.out.println("Hi");'));

  await getConsoleButton(page, "Add import").click();
  await getConsoleButton(page, "Change to System").click();
  await runProject(page);

  await expect(getOutputBlocks(page)).toHaveText("Hi");
});

test("renaming the file to match its class keeps it as the main file", async ({ page }) => {
  await runSource(page, createMainSource(PRINT_GREETING).replace("Main", "Greeter"));

  await getConsoleButton(page, "Rename file to Greeter.java").click();
  await runProject(page);

  await expect(getOutputBlocks(page)).toHaveText("Hi");
});
