import { expect, type Page } from "@playwright/test";

import { getLessons } from "../../src/state/content";
import { expectHeading, getButton, selectOption } from "../support/controls";
import {
  checkClampAttempt,
  finishReviewSession,
  markQuestion,
  METHOD_EXERCISE,
  openLesson,
  writeAttempt,
} from "../support/learn";
import { bookmarkCurrentScreen } from "../support/library";
import { getCodeArea } from "../support/projects";
import type { Scene } from "../support/scenes";

function createRouteScene(name: string, url: string, heading: string | RegExp): Scene {
  return {
    name,
    async open(page) {
      await page.goto(url);
      await expectHeading(page, heading);
    },
  };
}

function createCheckScene(name: string, statements: string, expectedText: string): Scene {
  return {
    name,
    async open(page) {
      await checkClampAttempt(page, statements);
      await expect(page.getByText(expectedText).first()).toBeVisible();
    },
  };
}

function createSearchScene(name: string, query: string, heading: string | RegExp): Scene {
  return {
    name,
    async open(page) {
      await page.goto("/search");
      await page.getByRole("searchbox").fill(query);
      await expectHeading(page, heading);
    },
  };
}

async function finishThreeLessons(page: Page): Promise<void> {
  await page.goto("/learn");
  await page.getByRole("button", { name: "Start here" }).click();
  for (const lesson of getLessons().slice(1, 4))
    await getButton(page, `Next: ${lesson.title}`).click();
  await getButton(page, "Back").click();
  await expect(page.getByRole("button", { name: /^Basics, 3 of/ })).toBeVisible();
}

export const scenes: Scene[] = [
  createRouteScene("first-visit", "/learn", "Tutorials"),
  { name: "in-progress", open: finishThreeLessons },
  {
    name: "category",
    async open(page) {
      await finishThreeLessons(page);
      await getButton(page, /^Basics/).click();
      await expectHeading(page, "Basics");
    },
  },
  createSearchScene("search-suggestions", "", "Try"),
  createSearchScene("search-results", "array index", /results$/),
  createSearchScene("search-no-matches", "zzzz", "No matches"),
  {
    name: "lesson",
    async open(page) {
      await openLesson(page);
      await bookmarkCurrentScreen(page);
    },
  },
  {
    name: "lesson-diagram",
    async open(page) {
      await page.goto("/lesson/arrays");
      await expectHeading(page, "Arrays");
      await page.getByRole("img", { name: /array/ }).first().scrollIntoViewIfNeeded();
    },
  },
  {
    name: "lesson-end",
    async open(page) {
      await page.goto("/lesson/scanner-input");
      await page.getByRole("button", { name: "Mark as done" }).scrollIntoViewIfNeeded();
    },
  },
  createRouteScene("lesson-missing", "/lesson/no-such-lesson", "This lesson isn't here"),
  {
    name: "exercise-task",
    async open(page) {
      await page.goto(`/exercise/${METHOD_EXERCISE.id}`);
      await getButton(page, "Show a hint").click();
      await expectHeading(page, /^Hint 1/);
    },
  },
  {
    name: "exercise-code",
    async open(page) {
      await page.goto(`/exercise/${METHOD_EXERCISE.id}`);
      await writeAttempt(page, METHOD_EXERCISE.solution);
      await expect(getCodeArea(page)).toContainText("return low");
    },
  },
  {
    name: "exercise-unchecked",
    async open(page) {
      await page.goto("/exercise/leap-year");
      await selectOption(page, "Checks");
      await expect(page.getByText("Tap Check")).toBeVisible();
    },
  },
  createCheckScene("exercise-failed", "return value * (15 / (15 - value));", "checks passed"),
  createCheckScene("exercise-compile-error", "return value", "This doesn't compile yet"),
  createCheckScene("exercise-solved", "return Math.max(low, Math.min(high, value));", "Solved ·"),
  {
    name: "exercise-offline",
    async open(page) {
      await page.goto(`/exercise/${METHOD_EXERCISE.id}`);
      await page.route("**/runs", (route) => route.abort());
      await getButton(page, "Check").click();
      await expect(page.getByText("Needs a connection")).toBeVisible();
    },
  },
  {
    name: "question-bank",
    async open(page) {
      await page.goto("/questions");
      await getButton(page, "Start practice").click();
      for (const mark of ["Known", "Known", "Review"] as const) await markQuestion(page, mark);
      await getButton(page, "Back").click();
      await expect(page.getByRole("button", { name: "Review session" })).toBeVisible();
    },
  },
  {
    name: "question-filter",
    async open(page) {
      await page.goto("/questions");
      await getButton(page, "Filter").click();
      await selectOption(page, "Hard");
      await expect(page.getByRole("radio", { name: "Hard" })).toBeChecked();
    },
  },
  {
    name: "question-no-matches",
    async open(page) {
      await page.goto("/questions");
      await getButton(page, "Filter").click();
      await selectOption(page, "Known");
      await getButton(page, "Close").click();
      await expect(page.getByRole("dialog")).toHaveCount(0);
    },
  },
  {
    name: "question",
    async open(page) {
      await page.goto("/practice?topic=Autoboxing");
      await selectOption(page, "true, then true");
    },
  },
  {
    name: "question-answered",
    async open(page) {
      await page.goto("/question/boxing-cache");
      await selectOption(page, "true, then true");
      await getButton(page, "Check answer").click();
      await expect(page.getByRole("heading", { name: "Not quite" })).toBeInViewport();
    },
  },
  {
    name: "question-open-ended",
    async open(page) {
      await page.goto("/question/wrapper-or-primitive");
      await getButton(page, "Show answer").click();
      await expectHeading(page, "Answer");
    },
  },
  { name: "session-summary", open: finishReviewSession },
  createRouteScene("session-empty", "/practice?mark=review", "Nothing left here"),
];
