import { expect, type Page } from "@playwright/test";

import { getButton } from "./controls";

export async function bookmarkCurrentScreen(page: Page): Promise<void> {
  await getButton(page, "Bookmark").click();
  await expect(page.getByRole("button", { name: "Remove bookmark", exact: true })).toBeVisible();
}

export async function fillNote(page: Page, title: string, body: string): Promise<void> {
  await page.getByRole("textbox", { name: "Title" }).fill(title);
  await page.getByRole("textbox", { name: "Note", exact: true }).fill(body);
}

export async function saveNote(page: Page): Promise<void> {
  await getButton(page, "Save").click();
  await expect(page.getByRole("textbox", { name: "Title" })).toBeHidden();
}

/** Starts on the Library tab and ends on its list of notes. */
export async function createNote(page: Page, title: string, body: string): Promise<void> {
  await getButton(page, "New note").click();
  await fillNote(page, title, body);
  await saveNote(page);
}
