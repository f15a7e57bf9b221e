import { expect, test } from "@playwright/test";

import { seedThread } from "../scripts/support/threadFixture";
import {
  ASSISTANT_URL,
  failNextQuestion,
  getComposer,
  grantConsent,
  openNewThread,
  sendFirstQuestion,
  sendQuestion,
  stubNextAnswer,
  waitForAnswer,
} from "./support/assistant";
import {
  chooseMenuItem,
  confirmDialog,
  getButton,
  getDialog,
  submitPrompt,
} from "./support/controls";
import { payWithTestCard, seedUsage } from "./support/membership";

const QUESTION = "How does recursion work?";

/** Exhausts the install's quota on the server without changing the app's own count. */
async function exhaustServerQuota(page) {
  const requestPromise = page.waitForRequest(ASSISTANT_URL);
  await sendFirstQuestion(page, QUESTION);
  const request = await requestPromise;
  await waitForAnswer(page);
  await expect
    .poll(async () => (await page.request.fetch(request)).status(), {
      intervals: [0],
      timeout: 60_000,
    })
    .toBe(402);
}

test("acceptance 08: at the free limit, Membership opens and the draft stays", async ({ page }) => {
  await seedUsage(page, { aiQuestions: 5 });
  await openNewThread(page);

  await sendQuestion(page, QUESTION);

  await expect(page).toHaveURL(/\/membership\?reason=questions/);
  await getButton(page, "Close").click();
  await expect(getComposer(page)).toHaveValue(QUESTION);
});

test("acceptance 12: a lifetime purchase lifts the question limit", async ({ page }) => {
  await exhaustServerQuota(page);
  await sendQuestion(page, "What is an array?");
  await expect(page).toHaveURL(/\/membership\?reason=questions/);

  await payWithTestCard(page, "Lifetime");
  await expect(getComposer(page)).toHaveValue("What is an array?");
  const responsePromise = page.waitForResponse(ASSISTANT_URL);
  await getButton(page, "Send").click();

  expect((await responsePromise).status()).toBe(200);
  await expect(page.getByText(/left today/)).toHaveCount(0);
});

test("the server's own limit opens Membership and keeps the draft", async ({ page }) => {
  await exhaustServerQuota(page);

  await sendQuestion(page, "What is an array?");

  await expect(page).toHaveURL(/\/membership\?reason=questions/);
  await getButton(page, "Close").click();
  await expect(getComposer(page)).toHaveValue("What is an array?");
});

test("declining consent sends nothing and keeps the draft", async ({ page }) => {
  const requestUrls = [];
  page.on("request", (request) => requestUrls.push(request.url()));
  await openNewThread(page);
  await sendQuestion(page, QUESTION);

  await getButton(page, "Not now").click();

  await expect(getComposer(page)).toHaveValue(QUESTION);
  expect(requestUrls).not.toContain(ASSISTANT_URL);
});

test("withdrawn consent is asked for again", async ({ page }) => {
  await sendFirstQuestion(page, QUESTION);
  await waitForAnswer(page);
  await page.goto("/settings");
  await getButton(page, "Withdraw consent").click();
  await expect(getButton(page, "Withdraw consent")).toBeHidden();
  await openNewThread(page);
  await sendQuestion(page, QUESTION);

  await expect(getButton(page, "Allow")).toBeVisible();
});

test("an answer links to a matching lesson", async ({ page }) => {
  await sendFirstQuestion(page, QUESTION);

  await getButton(page, "Lesson: Recursion").click();

  await expect(page).toHaveURL(/\/lesson\/recursion$/);
});

test("Stop ends a question that has no answer yet, uncounted", async ({ page }) => {
  await page.route(ASSISTANT_URL, () => {}, { times: 1 });
  await sendFirstQuestion(page, QUESTION);

  await getButton(page, "Stop").click();

  await expect(getButton(page, "Retry")).toBeVisible();
  await expect(page.getByText("5 questions left today").last()).toBeVisible();
});

test("Retry answers a question that the server failed", async ({ page }) => {
  await failNextQuestion(page, 502);
  await sendFirstQuestion(page, QUESTION);

  await getButton(page, "Retry").click();

  await expect(page.getByText("Development stand-in.", { exact: true })).toBeVisible();
});

test("offline, the question stays in the composer", async ({ page, context }) => {
  await openNewThread(page);
  await context.setOffline(true);

  await sendQuestion(page, QUESTION);
  await grantConsent(page);

  await expect(page.getByText("Needs a connection")).toBeVisible();
  await expect(getComposer(page)).toHaveValue(QUESTION);
});

test("a question over the length limit cannot be sent", async ({ page }) => {
  await openNewThread(page);

  await getComposer(page).fill("x".repeat(4001));

  await expect(getButton(page, "Send")).toBeDisabled();
});

test("a report omits the answer unless its checkbox is checked", async ({ page }) => {
  await stubNextAnswer(page, "A method calls itself.");
  await sendFirstQuestion(page, QUESTION);
  await getButton(page, "Report answer").click();
  await getButton(page, "Review the answer to include it").click();
  const requestPromise = page.waitForRequest(`${ASSISTANT_URL}/reports`);

  await getButton(page, "Send report").click();

  expect((await requestPromise).postDataJSON()).toEqual({
    reason: "incorrect",
    modelName: "test-model",
  });
  await expect(page.getByText("Report sent")).toBeVisible();
});

test("a report includes the answer once its checkbox is checked", async ({ page }) => {
  await stubNextAnswer(page, "A method calls itself.");
  await sendFirstQuestion(page, QUESTION);
  await getButton(page, "Report answer").click();
  await getButton(page, "Review the answer to include it").click();
  const requestPromise = page.waitForRequest(`${ASSISTANT_URL}/reports`);

  await getDialog(page, "Report answer").getByRole("checkbox").click();
  await getButton(page, "Send report").click();

  expect((await requestPromise).postDataJSON().answerText).toBe("A method calls itself.");
});

test("a thread can be renamed", async ({ page }) => {
  await seedThread(page, 2);

  await getButton(page, "Options for Long thread").click();
  await chooseMenuItem(page, "Rename");
  await submitPrompt(page, "Lists");

  await expect(getButton(page, "Options for Lists")).toBeVisible();
});

test("a thread can be deleted", async ({ page }) => {
  await seedThread(page, 2);

  await getButton(page, "Options for Long thread").click();
  await chooseMenuItem(page, "Delete");
  await confirmDialog(page, "Delete");

  await expect(page.getByText("No conversations yet")).toBeVisible();
});

test("Settings clears the history", async ({ page }) => {
  await seedThread(page, 2);
  await page.getByRole("tab", { name: "Settings" }).click();

  await getButton(page, "Clear assistant history").click();
  await confirmDialog(page, "Clear");
  await expect(page.getByText("Assistant history cleared")).toBeVisible();

  await page.goto("/assistant");
  await expect(page.getByText("No conversations yet")).toBeVisible();
});

test("a thread of 500 messages opens at its end", async ({ page }) => {
  await seedThread(page, 500);

  await page.getByText("Long thread").click();

  await expect(page.getByText("Question 498")).toBeInViewport();
});

test("a thread of 500 messages mounts only the rows near the viewport", async ({ page }) => {
  await seedThread(page, 500);

  await page.getByText("Long thread").click();

  await expect(page.getByText("Question 498")).toBeVisible();
  expect(await page.getByText(/^Question \d+$/).count()).toBeLessThan(20);
});

test("a long thread follows a new answer to its end", async ({ page }) => {
  await seedThread(page, 500);
  await page.getByText("Long thread").click();

  await sendQuestion(page, QUESTION);
  await grantConsent(page);

  await expect(getButton(page, "Lesson: Recursion")).toBeInViewport();
});

test("a tablet shows the thread beside the list", async ({ page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await seedThread(page, 2);

  await page.getByText("Long thread").click();

  await expect(page.getByText("Question 0")).toBeVisible();
  await expect(getButton(page, "Options for Long thread")).toBeVisible();
});
