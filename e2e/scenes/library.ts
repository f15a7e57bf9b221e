import { expect, type Page } from "@playwright/test";

import {
  bookmarkCurrentScreen,
  clickButton,
  createNote,
  expectHeading,
  fillNote,
  openLesson,
  saveNote,
  selectOption,
} from "../support/learn";
import type { Scene } from "../support/scenes";

const NOTE_TITLE = "print or println";
const NOTE_BODY = [
  "**println** ends the line, and `print` stays on it.",
  '```java\nSystem.out.print("One, ");\nSystem.out.println("two");\n```',
  "- Every statement ends with `;`\n- Capital letters matter",
].join("\n\n");

async function writeLessonNote(page: Page): Promise<void> {
  await openLesson(page);
  await clickButton(page, "Add note");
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
  await clickButton(page, "New note");
  await fillNote(page, "", "Ask why 0.1 + 0.2 is not 0.3");
  await clickButton(page, "Back");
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
      await clickButton(page, "New note");
      await clickButton(page, "Save");
      await expect(page.getByText("Give the note a title.")).toBeVisible();
    },
  },
];
