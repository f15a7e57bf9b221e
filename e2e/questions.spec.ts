import { expect, test } from "@playwright/test";

import { getQuestions } from "../src/state/content";
import { expectHeading, getButton, selectOption } from "./support/controls";
import { finishReviewSession, markQuestion } from "./support/learn";

test("a sample's result stays hidden until the answer is revealed", async ({ page }) => {
  await page.goto("/question/boxing-cache");
  await expectHeading(page, /What does this print/);
  await expect(page.getByText("Output")).toBeHidden();

  await getButton(page, "Show answer").click();

  await expect(page.getByText("Output")).toBeVisible();
});

for (const [choice, expectedVerdict] of [
  ["true, then false", "That's right"],
  ["true, then true", "Not quite"],
]) {
  test(`the choice "${choice}" is scored as "${expectedVerdict}"`, async ({ page }) => {
    await page.goto("/question/boxing-cache");

    await selectOption(page, choice);
    await getButton(page, "Check answer").click();

    await expectHeading(page, expectedVerdict);
  });
}

test("the filter narrows the questions by topic and difficulty", async ({ page }) => {
  const expectedCount = getQuestions().filter(
    ({ topic, difficulty }) => topic === "Autoboxing" && difficulty === "easy",
  ).length;
  await page.goto("/questions");
  await getButton(page, "Filter").click();

  await selectOption(page, "Easy");
  await selectOption(page, "Autoboxing");
  await getButton(page, `Apply (${expectedCount} questions)`).click();
  await getButton(page, "Start practice").click();

  await expect(page.getByText(`1 of ${expectedCount}`, { exact: true })).toBeVisible();
});

test("marks count towards their topic", async ({ page }) => {
  await page.goto("/questions");
  await getButton(page, /^Autoboxing/).click();

  await markQuestion(page, "Known");
  await markQuestion(page, "Review");
  await getButton(page, "Back").click();

  await expect(
    page.getByRole("button", { name: /^Autoboxing, 1 of \d+ known · 1 to review/ }),
  ).toBeVisible();
});

test("a review session scores the marked question", async ({ page }) => {
  await finishReviewSession(page);

  await expect(page.getByText("Multiple choice: 1 of 1 correct.")).toBeVisible();
});

test("a session that leaves no matching question does not offer another", async ({ page }) => {
  await finishReviewSession(page);

  await expect(page.getByRole("button", { name: "Keep going" })).toBeHidden();
});
