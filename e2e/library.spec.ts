import { expect, test } from "@playwright/test";

import { confirmDialog, expectHeading, getButton, selectOption } from "./support/controls";
import { LESSON, openLesson } from "./support/learn";
import { bookmarkCurrentScreen, createNote, fillNote, saveNote } from "./support/library";
import { createProject, getCodeArea, getEditorFrame } from "./support/projects";

test("acceptance 10: a lesson's bookmark and note appear in Library, and deleting the note removes only the note", async ({
  page,
}) => {
  await openLesson(page);
  await bookmarkCurrentScreen(page);
  await getButton(page, "Add note").click();
  await fillNote(page, "Printing", "Remember the semicolon.");
  await saveNote(page);

  await getButton(page, "Back").click();
  await page.getByRole("tab", { name: "Library" }).click();
  const bookmark = page.getByRole("button", { name: `Lesson · Basics ${LESSON.title}` });
  await expect(bookmark).toBeVisible();
  await selectOption(page, "Notes");
  await page.getByRole("button", { name: `${LESSON.title} Printing` }).click();

  await getButton(page, "Delete note").click();
  await confirmDialog(page, "Delete");
  await expectHeading(page, "No notes yet");
  await selectOption(page, "Bookmarks");
  await expect(bookmark).toBeVisible();
});

test("a lesson bookmark opens its lesson", async ({ page }) => {
  await openLesson(page);
  await bookmarkCurrentScreen(page);
  await page.goto("/library");

  await page.getByRole("button", { name: "Lesson · Basics" }).click();

  await expect(page).toHaveURL(`/lesson/${LESSON.id}`);
});

test("a question bookmark opens its question", async ({ page }) => {
  await page.goto("/question/boxing-widening");
  await bookmarkCurrentScreen(page);
  await page.goto("/library");

  await page.getByRole("button", { name: "Question · Autoboxing" }).click();

  await expectHeading(page, "Does this compile?");
});

test("Undo restores a removed bookmark", async ({ page }) => {
  await openLesson(page);
  await bookmarkCurrentScreen(page);
  await page.goto("/library");
  await getButton(page, `Remove bookmark ${LESSON.title}`).click();
  await expectHeading(page, "No bookmarks yet");

  await getButton(page, "Undo").click();

  await expectHeading(page, "1 bookmark");
});

test("a draft survives leaving the screen", async ({ page }) => {
  await openLesson(page);
  await getButton(page, "Add note").click();
  await fillNote(page, "", "Half a thought");
  await getButton(page, "Back").click();

  await getButton(page, "Add note").click();

  await expect(page.getByRole("textbox", { name: "Note", exact: true })).toHaveValue(
    "Half a thought",
  );
});

test("discarding changes restores the saved note", async ({ page }) => {
  await page.goto("/library");
  await createNote(page, "Maps", "Saved text");
  await page.getByRole("button", { name: "Maps" }).click();
  await selectOption(page, "Write");
  await fillNote(page, "Maps", "Changed text");

  await getButton(page, "Discard changes").click();
  await confirmDialog(page, "Discard");

  await expect(page.getByRole("textbox", { name: "Note", exact: true })).toHaveValue("Saved text");
});

test("an edited note shows its new title in the list", async ({ page }) => {
  await page.goto("/library");
  await createNote(page, "Maps", "Text");
  await page.getByRole("button", { name: "Maps" }).click();
  await selectOption(page, "Write");

  await fillNote(page, "Hash maps", "Text");
  await saveNote(page);

  await expect(page.getByRole("button", { name: "Hash maps" })).not.toContainText("Draft");
});

test("a linked note without a title is named after its link", async ({ page }) => {
  await openLesson(page);
  await getButton(page, "Add note").click();
  await fillNote(page, "", "Remember the semicolon.");

  await saveNote(page);

  await page.goto("/library");
  await selectOption(page, "Notes");
  await expect(page.getByText(LESSON.title, { exact: true })).toBeVisible();
});

test("an unlinked note without a title is not saved", async ({ page }) => {
  await page.goto("/library");
  await getButton(page, "New note").click();

  await getButton(page, "Save").click();

  await expect(page.getByText("Give the note a title.")).toBeVisible();
});

test("the preview renders Markdown", async ({ page }) => {
  await page.goto("/library");
  await getButton(page, "New note").click();
  await fillNote(page, "Maps", "## Counting");

  await selectOption(page, "Preview");

  await expectHeading(page, "Counting");
});

test("a note can be linked to a lesson, which it then opens", async ({ page }) => {
  await page.goto("/library");
  await getButton(page, "New note").click();
  for (const name of ["Link a lesson, project or file", "A lesson", "Basics", LESSON.title]) {
    await getButton(page, name).click();
  }
  await expect(page.getByRole("dialog")).toHaveCount(0);

  await getButton(page, LESSON.title).click();

  await expect(page).toHaveURL(`/lesson/${LESSON.id}`);
});

test("searching notes matches their text", async ({ page }) => {
  await page.goto("/library");
  await createNote(page, "Maps", "Use merge to count.");
  await createNote(page, "Lists", "Indexes start at zero.");

  await page.getByRole("searchbox", { name: "Search notes" }).fill("MERGE");

  await expectHeading(page, "1 note");
  await expect(page.getByRole("button", { name: "Maps" })).toBeVisible();
});

test("a selection bookmark opens its file at that line", async ({ page }) => {
  await createProject(page);
  await getCodeArea(page).getByText("println").dblclick();
  await getButton(page, "Bookmark selection").click();
  await expect(page.getByText("Bookmarked in your Library")).toBeVisible();
  await page.goto("/library");

  await page.getByRole("button", { name: "Code · Hello Main.java, line 3 println" }).click();

  await expect(getEditorFrame(page).locator(".cm-activeLine")).toContainText("println");
});

test("a note can be linked to a file, which it then opens", async ({ page }) => {
  await createProject(page);
  await page.goto("/library");
  await getButton(page, "New note").click();
  for (const name of [
    "Link a lesson, project or file",
    "A project or file",
    "Hello",
    "Main.java",
  ]) {
    await getButton(page, name).click();
  }
  await expect(page.getByRole("dialog")).toHaveCount(0);

  await getButton(page, "Main.java in Hello").click();

  await expect(getCodeArea(page)).toContainText("Hello, World!");
});
