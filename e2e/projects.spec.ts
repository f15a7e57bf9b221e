import { expect, test } from "@playwright/test";

import { chooseMenuItem, confirmDialog, getButton, submitPrompt } from "./support/controls";
import { createProject, getCodeArea, getProjectCard, setCode } from "./support/projects";

test("acceptance 01: a fresh install offers Create and Quick run, with no sign-in", async ({
  page,
}) => {
  await page.goto("/");

  await expect(getButton(page, "Create project")).toBeVisible();
  await expect(getButton(page, "Quick run")).toBeVisible();
  await expect(page.getByText(/sign in|log in|register/i)).toHaveCount(0);
});

test("lists a project with its version, file count and edited time", async ({ page }) => {
  await createProject(page, { name: "Lab", javaVersion: "17" });

  await getButton(page, "Back").click();

  await expect(getProjectCard(page, "Lab")).toContainText(
    /Java 17.*Not run yet.*1 file · Just now/,
  );
});

test("lists the most recently edited project first", async ({ page }) => {
  await createProject(page, { name: "First" });
  await createProject(page, { name: "Second" });
  await getButton(page, "Back").click();
  await getProjectCard(page, "First").click();

  await setCode(page, "class Edited {}");
  await getButton(page, "Back").click();

  const getTop = async (name) => (await getProjectCard(page, name).boundingBox()).y;
  await expect.poll(async () => (await getTop("First")) < (await getTop("Second"))).toBe(true);
});

test("refuses the name of an existing project", async ({ page }) => {
  await createProject(page, { name: "Lab" });
  await getButton(page, "Back").click();
  await getButton(page, "New project").click();

  await page.getByRole("textbox", { name: "Name" }).fill("lab");
  await getButton(page, "Create").click();

  await expect(page.getByRole("alert")).toHaveText("You already have a project with this name.");
});

test.describe("the project menu", () => {
  test.beforeEach(async ({ page }) => {
    await createProject(page, { name: "Lab" });
    await getButton(page, "Back").click();
    await getButton(page, "Options for Lab").click();
  });

  test("renames a project", async ({ page }) => {
    await chooseMenuItem(page, "Rename");
    await submitPrompt(page, "Week 3");

    await expect(getProjectCard(page, "Week 3")).toBeVisible();
  });

  test("duplicates a project with its code", async ({ page }) => {
    await chooseMenuItem(page, "Duplicate");
    await getProjectCard(page, "Lab 2").click();

    await expect(getCodeArea(page)).toContainText("Hello, World!");
  });

  test("deletes a project after confirmation", async ({ page }) => {
    await chooseMenuItem(page, "Delete");
    await confirmDialog(page, "Delete");

    await expect(getButton(page, "Create project")).toBeVisible();
  });

  test("keeps a project when its deletion is cancelled", async ({ page }) => {
    await chooseMenuItem(page, "Delete");
    await getButton(page, "Cancel").click();

    await expect(getProjectCard(page, "Lab")).toBeVisible();
  });
});
