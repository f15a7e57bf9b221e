import { when } from "@legendapp/state";

import { installTestServices } from "../../../testing/testServices";
import * as limits from "../../limits";
import { createStreamResponse } from "../../runs/testing/fakeRunServer";
import { pendingAnswers$, sendDraft } from "../answers";
import { updateAssistantConsent } from "../consent";
import { loadDrafts, saveDrafts, updateDraft } from "../drafts";
import { clearHistory } from "../history";
import { findMessages, loadThreads, loadTranscript } from "../threads";

export const THREAD_ID = "thread";
export const DELTA_EVENT = ["delta", { text: "Use equals." }];
const DONE_EVENT = ["done", { modelName: "test-model", isTruncated: false }];

export const server = jest.fn();

/** Clears the history, grants consent and makes `server` answer every question. */
export async function resetAssistantState() {
  installTestServices();
  await clearHistory();
  updateAssistantConsent({ isGranted: true });
  jest.clearAllMocks();
  jest.spyOn(console, "warn").mockImplementation(() => {});
  jest.spyOn(limits, "recordQuestion").mockImplementation(() => {});
  jest.spyOn(limits, "ensureQuestionAllowed").mockReturnValue(true);
  server.mockImplementation(createStreamResponse([DELTA_EVENT, DONE_EVENT]));
  globalThis.fetch = async (request) => server(request);
}

export function askQuestion(text = "Why?", attachment = null) {
  updateDraft(THREAD_ID, { text, attachment });
  return sendDraft(THREAD_ID);
}

export async function startOpenEndedAnswer() {
  server.mockImplementationOnce(createStreamResponse([DELTA_EVENT], { isOpenEnded: true }));
  const completion = askQuestion();
  await when(pendingAnswers$[THREAD_ID].text);
  return { completion };
}

export async function restartApp() {
  await saveDrafts();
  await Promise.all([loadThreads(), loadDrafts()]);
  await loadTranscript(THREAD_ID);
}

export function listMessageTexts() {
  return (findMessages(THREAD_ID) ?? []).map((message) => message.text);
}
