import { when } from "@legendapp/state";
import { router } from "expo-router";

import { createAttachment } from "../../domain/assistant/attachment";
import { installTestServices } from "../../testing/testServices";
import * as limits from "../limits";
import {
  createJsonResponse,
  createStreamResponse,
  rejectAsOffline,
  rejectOnAbort,
} from "../runs/testing/fakeRunServer";
import { pendingAnswers$, retryQuestion, sendDraft, stopAnswer } from "./answers";
import { updateAssistantConsent } from "./consent";
import { findDraft, loadDrafts, saveDrafts, updateDraft } from "./drafts";
import { clearHistory, deleteThread, listHistoryEntries } from "./history";
import { findMessages, loadThreads, loadTranscript, renameThread } from "./threads";

jest.mock("expo-router", () => ({ router: { navigate: jest.fn() } }));

const THREAD_ID = "thread";
const DELTA_EVENT = ["delta", { text: "Use equals." }];
const DONE_EVENT = ["done", { modelName: "test-model", isTruncated: false }];

const server = jest.fn();
let recordQuestion;
let ensureQuestionAllowed;

beforeEach(async () => {
  installTestServices();
  await clearHistory();
  updateAssistantConsent({ isGranted: true });
  jest.clearAllMocks();
  jest.spyOn(console, "warn").mockImplementation(() => {});
  recordQuestion = jest.spyOn(limits, "recordQuestion").mockImplementation(() => {});
  ensureQuestionAllowed = jest.spyOn(limits, "ensureQuestionAllowed").mockReturnValue(true);
  server.mockImplementation(createStreamResponse([DELTA_EVENT, DONE_EVENT]));
  globalThis.fetch = async (request) => server(request);
});

afterEach(saveDrafts);

function askQuestion(text = "Why?", attachment = null) {
  updateDraft(THREAD_ID, { text, attachment });
  return sendDraft(THREAD_ID);
}

async function startOpenEndedAnswer() {
  server.mockImplementationOnce(createStreamResponse([DELTA_EVENT], { isOpenEnded: true }));
  const completion = askQuestion();
  await when(pendingAnswers$[THREAD_ID].text);
  return { completion };
}

async function restartApp() {
  await saveDrafts();
  await Promise.all([loadThreads(), loadDrafts()]);
  await loadTranscript(THREAD_ID);
}

function listMessageTexts() {
  return (findMessages(THREAD_ID) ?? []).map((message) => message.text);
}

describe("sendDraft", () => {
  it("stores the question and its answer", async () => {
    await askQuestion();

    await restartApp();

    expect(listMessageTexts()).toEqual(["Why?", "Use equals."]);
  });

  it("counts an answered question once", async () => {
    await askQuestion();

    expect(recordQuestion).toHaveBeenCalledTimes(1);
  });

  it("sends earlier messages with their code and Java version", async () => {
    await askQuestion("Why?", createAttachment("Main.java", "a == b", "11"));

    await askQuestion("More");

    expect(await server.mock.calls[1][0].json()).toMatchObject({
      javaVersion: "11",
      messages: [
        { role: "user", text: "Why?", contextCode: "a == b" },
        { role: "assistant", text: "Use equals." },
        { role: "user", text: "More" },
      ],
    });
  });

  it("sends nothing without consent", async () => {
    updateAssistantConsent({ isGranted: false });

    await expect(askQuestion()).rejects.toThrow("consent");
    expect(server).not.toHaveBeenCalled();
  });

  it("keeps the draft at the daily limit", async () => {
    ensureQuestionAllowed.mockReturnValue(false);

    await askQuestion();

    expect([findDraft(THREAD_ID).text, listMessageTexts()]).toEqual(["Why?", []]);
  });

  it("ignores a second send while an answer streams", async () => {
    const { completion } = await startOpenEndedAnswer();

    await askQuestion("Again");
    stopAnswer(THREAD_ID);
    await completion;

    expect(server).toHaveBeenCalledTimes(1);
  });

  it.each([402, 429])("opens Membership on status %i", async (status) => {
    server.mockImplementationOnce(createJsonResponse(status, {}));

    await askQuestion();

    expect(router.navigate.mock.lastCall[0].pathname).toBe("/membership");
  });

  it.each([
    ["status 402", createJsonResponse(402, {})],
    ["a network error", rejectAsOffline],
  ])("returns the question and its code to the draft after %s", async (_name, respond) => {
    const attachment = createAttachment("Main.java", "a == b", "11");
    server.mockImplementationOnce(respond);

    await askQuestion("Why?", attachment);
    await restartApp();

    expect(findDraft(THREAD_ID)).toMatchObject({ text: "Why?", attachment });
    expect(listMessageTexts()).toEqual([]);
  });

  it("does not overwrite a newer draft with a failed question", async () => {
    server.mockImplementationOnce(() => {
      updateDraft(THREAD_ID, { text: "Next" });
      rejectAsOffline();
    });

    await askQuestion();

    expect([findDraft(THREAD_ID).text, listMessageTexts()]).toEqual(["Next", ["Why?"]]);
  });

  it.each([
    ["busy", createJsonResponse(503, {})],
    ["serverError", createJsonResponse(502, {})],
    ["serverError", createStreamResponse([DELTA_EVENT, ["error", {}]])],
    ["connectionLost", createStreamResponse([DELTA_EVENT])],
  ])("keeps the question uncounted after the failure %s", async (failure, respond) => {
    server.mockImplementationOnce(respond);

    await askQuestion();

    expect(pendingAnswers$[THREAD_ID].failure.get()).toBe(failure);
    expect(listMessageTexts()).toEqual(["Why?"]);
    expect(recordQuestion).not.toHaveBeenCalled();
  });
});

describe("retryQuestion", () => {
  it("sends a question count that omits the lost answer", async () => {
    recordQuestion.mockRestore();
    await askQuestion();
    const expectedCount = limits.getTodayQuestionCount();
    server.mockImplementationOnce(createStreamResponse([DELTA_EVENT]));
    await askQuestion("More");

    await retryQuestion(THREAD_ID);

    expect(await server.mock.lastCall[0].json()).toMatchObject({
      deviceQuestionCount: expectedCount,
    });
  });

  it.each([
    ["a server error", createJsonResponse(502, {})],
    ["a network error", rejectAsOffline],
  ])("answers the question without repeating it after %s", async (_name, respond) => {
    server.mockImplementationOnce(respond);
    await askQuestion();

    await retryQuestion(THREAD_ID);

    expect(listMessageTexts()).toEqual(["Why?", "Use equals."]);
  });
});

describe("stopAnswer", () => {
  it("keeps the text that has arrived", async () => {
    const { completion } = await startOpenEndedAnswer();

    stopAnswer(THREAD_ID);
    await completion;

    expect(findMessages(THREAD_ID)[1]).toMatchObject({ text: "Use equals.", ending: "stopped" });
  });

  it("does not count a question that has no text yet", async () => {
    server.mockImplementationOnce((request) => {
      const response = rejectOnAbort(request);
      stopAnswer(THREAD_ID);
      return response;
    });

    await askQuestion();

    expect(recordQuestion).not.toHaveBeenCalled();
  });
});

describe("history", () => {
  it("lists a first question that was never sent", async () => {
    updateDraft(THREAD_ID, { text: "Unsent" });

    await restartApp();

    expect(listHistoryEntries()).toMatchObject([{ title: "Unsent", preview: null }]);
  });

  it("keeps a new title when another message arrives", async () => {
    await askQuestion();
    await renameThread(THREAD_ID, "Comparing strings");

    await askQuestion("More");
    await restartApp();

    expect(listHistoryEntries()).toMatchObject([{ title: "Comparing strings" }]);
  });

  it.each([
    ["deleteThread", deleteThread],
    ["clearHistory", clearHistory],
  ])("stays empty after %s interrupts an answer", async (_name, removeThreads) => {
    const { completion } = await startOpenEndedAnswer();

    await Promise.all([removeThreads(THREAD_ID), completion]);
    await restartApp();

    expect(listHistoryEntries()).toEqual([]);
  });
});
