import { expect, type Page } from "@playwright/test";

import { findExercise } from "../../src/state/content";
import { getButton, getCodeArea } from "./projects";

export const LESSON = { id: "hello-world", title: "Your first program" };

/** Its method `clamp(value, low, high)` has four checks. */
export const METHOD_EXERCISE = findExercise("clamp-volume");

export function clickButton(page: Page, name: string | RegExp): Promise<void> {
  return getButton(page, name).click();
}

export function selectOption(page: Page, name: string): Promise<void> {
  return page.getByRole("radio", { name, exact: true }).click();
}

export async function expectHeading(page: Page, name: string | RegExp): Promise<void> {
  await expect(page.getByRole("heading", { name, exact: true }).last()).toBeVisible();
}

export async function openLesson(page: Page): Promise<void> {
  await page.goto(`/lesson/${LESSON.id}`);
  await expectHeading(page, LESSON.title);
}

export async function bookmarkCurrentScreen(page: Page): Promise<void> {
  await clickButton(page, "Bookmark");
  await expect(page.getByRole("button", { name: "Remove bookmark", exact: true })).toBeVisible();
}

export async function fillNote(page: Page, title: string, body: string): Promise<void> {
  await page.getByRole("textbox", { name: "Title" }).fill(title);
  await page.getByRole("textbox", { name: "Note", exact: true }).fill(body);
}

export async function saveNote(page: Page): Promise<void> {
  await clickButton(page, "Save");
  await expect(page.getByRole("textbox", { name: "Title" })).toBeHidden();
}

/** Starts on the Library tab and ends on its list of notes. */
export async function createNote(page: Page, title: string, body: string): Promise<void> {
  await clickButton(page, "New note");
  await fillNote(page, title, body);
  await saveNote(page);
}

export async function writeAttempt(page: Page, source: string): Promise<void> {
  const isWide = page.viewportSize().width >= 768;
  if (!isWide) await selectOption(page, "Code");
  await getCodeArea(page).click();
  await page.keyboard.press("ControlOrMeta+a");
  await page.keyboard.insertText(source);
}

/** Opens METHOD_EXERCISE and checks a `clamp` method whose body is `statements`. */
export async function checkClampAttempt(page: Page, statements: string): Promise<void> {
  await page.goto(`/exercise/${METHOD_EXERCISE.id}`);
  await writeAttempt(
    page,
    `public class Main {\n  static int clamp(int value, int low, int high) {\n    ${statements}\n  }\n}\n`,
  );
  await clickButton(page, "Check");
}

/** Reveals the current question's answer and marks it. */
export async function markQuestion(page: Page, mark: "Known" | "Review"): Promise<void> {
  await clickButton(page, /^(Show|Check) answer$/);
  await clickButton(page, mark);
}

/** Marks one question Review, then answers it correctly in a review session. */
export async function finishReviewSession(page: Page): Promise<void> {
  await page.goto("/question/boxing-cache");
  await markQuestion(page, "Review");
  await page.getByRole("tab", { name: "Learn" }).click();
  await page.getByRole("button", { name: "Question bank" }).click();
  await page.getByRole("button", { name: "Review session" }).click();
  await selectOption(page, "true, then false");
  await markQuestion(page, "Known");
  await expectHeading(page, "Session complete");
}
