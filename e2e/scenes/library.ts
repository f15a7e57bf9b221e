import { expect, type Page } from "@playwright/test";

import { expectHeading, getButton, selectOption } from "../support/controls";
import { openLesson } from "../support/learn";
import { bookmarkCurrentScreen, createNote, fillNote, saveNote } from "../support/library";
import type { Scene } from "../support/scenes";

const NOTE_TITLE = "print or println";
const NOTE_BODY = [
  "**println** ends the line, and `print` stays on it.",
  '```java\nSystem.out.print("One, ");\nSystem.out.println("two");\n```',
  "- Every statement ends with `;`\n- Capital letters matter",
].join("\n\n");

async function writeLessonNote(page: Page): Promise<void> {
  await openLesson(page);
  await getButton(page, "Add note").click();
  await fillNote(page, NOTE_TITLE, NOTE_BODY);
}

async function openNoteList(page: Page): Promise<void> {
  await writeLessonNote(page);
  await saveNote(page);
  await page.goto("/library");
  await createNote(
    page,
    "Things to revise before the exam on Thursday, starting with generics and wildcards",
    "Producer extends, consumer super. Go through the questions I marked for review.",
  );
  await getButton(page, "New note").click();
  await fillNote(page, "", "Ask why 0.1 + 0.2 is not 0.3");
  await getButton(page, "Back").click();
  await expectHeading(page, "3 notes");
  await expect(page.getByText("Note saved")).toBeHidden();
}

export const scenes: Scene[] = [
  {
    name: "no-bookmarks",
    async open(page) {
      await page.goto("/library");
      await expectHeading(page, "No bookmarks yet");
    },
  },
  {
    name: "no-notes",
    async open(page) {
      await page.goto("/library");
      await selectOption(page, "Notes");
      await expectHeading(page, "No notes yet");
    },
  },
  {
    name: "bookmarks",
    async open(page) {
      for (const url of ["/lesson/arrays", "/question/boxing-cache", "/lesson/hello-world"]) {
        await page.goto(url);
        await bookmarkCurrentScreen(page);
      }
      await page.goto("/library");
      await expectHeading(page, "3 bookmarks");
    },
  },
  { name: "notes", open: openNoteList },
  { name: "note-write", open: writeLessonNote },
  {
    name: "note-preview",
    async open(page) {
      await writeLessonNote(page);
      await selectOption(page, "Preview");
      await expectHeading(page, NOTE_TITLE);
    },
  },
  {
    name: "note-invalid-title",
    async open(page) {
      await page.goto("/library");
      await getButton(page, "New note").click();
      await getButton(page, "Save").click();
      await expect(page.getByText("Give the note a title.")).toBeVisible();
    },
  },
];
