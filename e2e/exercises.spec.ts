import { expect, test } from "@playwright/test";

import { findExercise } from "../src/state/content";
import { confirmDialog, expectHeading, getButton, selectOption } from "./support/controls";
import { checkClampAttempt, METHOD_EXERCISE, writeAttempt } from "./support/learn";
import { getCodeArea } from "./support/projects";

const EXERCISE_URL = `/exercise/${METHOD_EXERCISE.id}`;
const CORRECT_STATEMENT = "return Math.max(low, Math.min(high, value));";

function getValues(page, label: string) {
  return page.getByRole("group", { name: label, exact: true });
}

test("a failed check shows expected beside actual", async ({ page }) => {
  await checkClampAttempt(page, "return value;");

  await expectHeading(page, "2 of 4 checks passed");
  await expect(getValues(page, "Expected").nth(1)).toHaveText("Expected10");
  await expect(getValues(page, "Actual").nth(1)).toHaveText("Actual15");
});

test("a check that throws does not stop the ones after it", async ({ page }) => {
  await checkClampAttempt(page, `if (value == 7) return 1 / (value - 7); ${CORRECT_STATEMENT}`);

  await expectHeading(page, "3 of 4 checks passed");
  await expect(getValues(page, "Actual").first()).toContainText("ArithmeticException on line 3");
});

test("what a method prints is shown with its check and does not fail it", async ({ page }) => {
  await checkClampAttempt(page, `System.out.print("got " + value); ${CORRECT_STATEMENT}`);

  await expect(page.getByText("4 of 4 checks passed")).toBeVisible();
  await expect(getValues(page, "Printed").nth(1)).toContainText("got 15");
});

test("an infinite loop fails its check and keeps the earlier results", async ({ page }) => {
  await checkClampAttempt(page, 'while (value > high) System.out.println("again"); return value;');

  await expect(getValues(page, "Actual")).toHaveText([
    "Actual7",
    "ActualDid not finish in time",
    "ActualDid not run",
    "ActualDid not run",
  ]);
});

test("System.exit is reported on the check that called it", async ({ page }) => {
  await checkClampAttempt(page, "System.exit(0); return 0;");

  await expect(getValues(page, "Actual").first()).toContainText("Stopped by System.exit");
});

test("a static Scanner reads each check's own input", async ({ page }) => {
  const { id, solution, checks } = findExercise("leap-year");
  const source = solution.replace(
    /(public static void main.*\{)\s*(Scanner [^;]*;)/,
    "static $2 $1",
  );
  expect(source).toContain("static Scanner");
  await page.goto(`/exercise/${id}`);

  await writeAttempt(page, source);
  await getButton(page, "Check").click();

  await expect(page.getByText(`${checks.length} of ${checks.length} checks passed`)).toBeVisible();
});

test("the fix for a compile error checks the attempt again", async ({ page }) => {
  await checkClampAttempt(page, "return value");
  await expectHeading(page, "This doesn't compile yet");

  await getButton(page, /^(Add|Insert) /).click();

  await expectHeading(page, "2 of 4 checks passed");
});

test("a renamed method is explained without pointing into the checks", async ({ page }) => {
  await page.goto(EXERCISE_URL);
  await writeAttempt(page, METHOD_EXERCISE.solution.replace("clamp", "limit"));

  await getButton(page, "Check").click();

  await expect(page.getByText("The checks can't call your code")).toBeVisible();
});

test.describe("after a restart, a solved exercise", () => {
  test.beforeEach(async ({ page }) => {
    await checkClampAttempt(page, CORRECT_STATEMENT);
    await expect(page.getByText("Solved · Java")).toBeVisible();
    await page.reload();
  });

  test("is still solved", async ({ page }) => {
    await expect(page.getByText("Solved · Java")).toBeVisible();
  });

  test("keeps its attempt", async ({ page }) => {
    await selectOption(page, "Code");

    await expect(getCodeArea(page)).toContainText("Math.max");
  });
});

test("Reset restores the starter", async ({ page }) => {
  await page.goto(EXERCISE_URL);
  await writeAttempt(page, "class Other {}");

  await getButton(page, "Reset code").click();
  await confirmDialog(page, "Reset");

  await expect(getCodeArea(page)).toHaveText(METHOD_EXERCISE.starter.replaceAll("\n", ""));
});

test("hints appear one at a time", async ({ page }) => {
  await page.goto(EXERCISE_URL);

  await getButton(page, "Show a hint").click();

  await expect(page.getByRole("heading", { name: /^Hint/ })).toHaveText(["Hint 1 of 2"]);
});

test("the solution appears on request", async ({ page }) => {
  await page.goto(EXERCISE_URL);

  await getButton(page, "Show solution").click();
  await confirmDialog(page, "Show");

  await expect(page.getByText("One solution")).toBeVisible();
});

test("Check needs a connection", async ({ page, context }) => {
  await page.goto(EXERCISE_URL);
  await writeAttempt(page, METHOD_EXERCISE.solution);
  await context.setOffline(true);

  await getButton(page, "Check").click();

  await expect(page.getByText("Needs a connection")).toBeVisible();
});

test("a solved exercise leads on to the next lesson", async ({ page }) => {
  await page.goto(`/lesson/${METHOD_EXERCISE.lessonId}`);
  await page.getByRole("button", { name: METHOD_EXERCISE.title }).click();
  await writeAttempt(page, METHOD_EXERCISE.solution);
  await getButton(page, "Check").click();
  await expect(page.getByText("Solved · Java")).toBeVisible();

  await getButton(page, "Next: Arrays").click();

  await expectHeading(page, "Arrays");
});
