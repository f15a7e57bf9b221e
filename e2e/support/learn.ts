import { type Page } from "@playwright/test";

import { findExercise } from "../../src/state/content";
import { expectHeading, getButton, selectOption } from "./controls";
import { getCodeArea } from "./projects";

export const LESSON = { id: "hello-world", title: "Your first program" };

/** Its method `clamp(value, low, high)` has four checks. */
export const METHOD_EXERCISE = findExercise("clamp-volume");

export async function openLesson(page: Page): Promise<void> {
  await page.goto(`/lesson/${LESSON.id}`);
  await expectHeading(page, LESSON.title);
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
  await getButton(page, "Check").click();
}

/** Reveals the current question's answer and marks it. */
export async function markQuestion(page: Page, mark: "Known" | "Review"): Promise<void> {
  await getButton(page, /^(Show|Check) answer$/).click();
  await getButton(page, mark).click();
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
