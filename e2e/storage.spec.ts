import { expect, test } from "@playwright/test";

import { getButton } from "./support/controls";
import { createProject, getCodeArea, waitUntilSaved } from "./support/projects";
import { failReadsAtStartUp, failWrites, removeStorageFault } from "./support/storage";

test("an edit made on a full disk is saved with the next one", async ({ page }) => {
  await createProject(page);
  await failWrites(page);
  await getCodeArea(page).pressSequentially("// first");
  await expect(page.getByText("Not saved")).toBeVisible();

  await removeStorageFault(page);
  await page.keyboard.press("!");
  await waitUntilSaved(page);

  await page.reload();
  await expect(getCodeArea(page)).toContainText("// first");
});

test("Try again starts the app after a failed start-up", async ({ page }) => {
  await failReadsAtStartUp(page);
  await page.goto("/");
  await expect(page.getByText("Something went wrong")).toBeVisible();

  await removeStorageFault(page);
  await getButton(page, "Try again").click();

  await expect(getButton(page, "Create project")).toBeVisible();
});
