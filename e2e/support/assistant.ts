import { expect, type Page } from "@playwright/test";

import { PREVIEW_API_URL } from "../../scripts/support/preview";
import { getButton } from "./controls";

export const ASSISTANT_URL = `${PREVIEW_API_URL}/assistant`;

export function getComposer(page: Page) {
  return page.getByRole("textbox", { name: "Your question" });
}

export async function openNewThread(page: Page) {
  await page.goto("/assistant");
  await getButton(page, "New conversation").click();
  await expect(getComposer(page)).toBeVisible();
}

export async function sendQuestion(page: Page, question: string) {
  await getComposer(page).fill(question);
  await getButton(page, "Send").click();
}

export async function grantConsent(page: Page) {
  await getButton(page, "Allow").click();
}

/** Starts from a fresh install. */
export async function sendFirstQuestion(page: Page, question: string) {
  await openNewThread(page);
  await sendQuestion(page, question);
  await grantConsent(page);
}

export async function waitForAnswer(page: Page) {
  await expect(getButton(page, "Stop")).toBeHidden();
  await expect(getButton(page, "Report answer").last()).toBeVisible();
}

/** Replaces the server's next answer, for a test that depends on its text. */
export async function stubNextAnswer(page: Page, text: string, { isTruncated = false } = {}) {
  const events = { delta: { text }, done: { modelName: "test-model", isTruncated } };
  const body = Object.entries(events)
    .map(([name, data]) => `event: ${name}\ndata: ${JSON.stringify(data)}\n\n`)
    .join("");
  await page.route(
    ASSISTANT_URL,
    (route) => route.fulfill({ contentType: "text/event-stream", body }),
    { times: 1 },
  );
}

export async function failNextQuestion(page: Page, status: number) {
  const json = { code: "test", message: "injected by the test" };
  await page.route(ASSISTANT_URL, (route) => route.fulfill({ status, json }), { times: 1 });
}
