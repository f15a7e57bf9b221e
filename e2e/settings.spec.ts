import { expect, test } from "@playwright/test";

import { version } from "../package.json";
import { selectOption } from "./support/controls";

test.beforeEach(({ page }) => page.goto("/settings"));

test("the code sample follows the font size", async ({ page }) => {
  await page.getByRole("button", { name: "Larger font" }).click();

  await expect(page.getByText("println")).toHaveCSS("font-size", "14px");
});

test("the font size stops at 10", async ({ page }) => {
  const smallerButton = page.getByRole("button", { name: "Smaller font" });

  for (let size = 13; size > 10; size--) await smallerButton.click();

  await expect(smallerButton).toBeDisabled();
});

test("the dark theme overrides a light system theme", async ({ page }) => {
  await page.getByRole("radio", { name: "Dark" }).click();

  const title = page.getByRole("heading", { name: "Settings" });
  await expect(title).toHaveCSS("color", "rgb(241, 238, 234)");
});

test("About shows the app's version", async ({ page }) => {
  await expect(page.getByText(version, { exact: true })).toBeVisible();
});

test("a licence opens with its full text", async ({ page }) => {
  await page.getByRole("button", { name: "Open-source licences" }).click();
  await page.getByRole("button", { name: "@codemirror/autocomplete" }).click();

  await expect(page.getByText("Permission is hereby granted")).toBeVisible();
});

test("a new project starts with the default Java version", async ({ page }) => {
  await selectOption(page, "Java 11");
  await expect(page.getByRole("radio", { name: "Java 11" })).toBeChecked();

  await page.goto("/new-project");

  await expect(page.getByRole("radio", { name: "Java 11", exact: true })).toBeChecked();
});
