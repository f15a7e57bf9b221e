import { expect, test } from "@playwright/test";

import { chooseMenuItem, confirmDialog, expectHeading, getButton } from "./support/controls";
import { LESSON, openLesson } from "./support/learn";
import { setCode, getCodeArea } from "./support/projects";

test("Learn continues with the lesson after the finished one", async ({ page }) => {
  await page.goto("/learn");
  await page.getByRole("button", { name: "Start here" }).click();

  await getButton(page, /^Next: /).click();
  await getButton(page, "Back").click();

  await expect(page.getByRole("button", { name: "Continue" })).toContainText("lesson 2");
});

test("a category's progress survives a restart", async ({ page }) => {
  await openLesson(page);
  await getButton(page, "Mark as done").click();
  await expect(page.getByRole("button", { name: "Mark as not done" })).toBeVisible();

  await page.goto("/learn");

  await expect(page.getByRole("button", { name: /^Basics, 1 of/ })).toBeVisible();
});

test("lessons open offline", async ({ page, context }) => {
  await page.goto("/");
  await expectHeading(page, "Projects");
  await context.setOffline(true);

  await page.getByRole("tab", { name: "Learn" }).click();
  await getButton(page, /^Basics/).click();
  await page.getByRole("button", { name: `1 ${LESSON.title}` }).click();

  await expectHeading(page, "More than one statement");
});

test("a snippet opens in the editor as a complete program", async ({ page }) => {
  await openLesson(page);

  await page.getByRole("button", { name: "Open in editor" }).nth(1).click();

  await expect(getCodeArea(page)).toContainText(/void main.*One espresso/s);
});

test("an edited sample can be restored", async ({ page }) => {
  await openLesson(page);
  await page.getByRole("button", { name: "Open in editor" }).nth(1).click();
  await setCode(page, "class Edited {}");

  await getButton(page, "More").click();
  await chooseMenuItem(page, "Restore original");
  await confirmDialog(page, "Restore");

  await expect(getCodeArea(page)).toContainText("One espresso");
});

test("search finds a lesson by its text", async ({ page }) => {
  await page.goto("/search");

  await page.getByRole("searchbox").fill("good morning semicolon");
  await page.getByRole("button", { name: LESSON.title }).click();

  await expect(page).toHaveURL(`/lesson/${LESSON.id}`);
});

test("a link to an unknown lesson leads back to the course", async ({ page }) => {
  await page.goto("/lesson/no-such-lesson");

  await getButton(page, "Browse the course").click();

  await expectHeading(page, "Tutorials");
});
