import { router } from "expo-router";

import { createAttachment } from "../../domain/assistant/attachment";
import * as limits from "../limits";
import {
  createJsonResponse,
  createStreamResponse,
  rejectAsOffline,
  rejectOnAbort,
} from "../runs/testing/fakeRunServer";
import { pendingAnswers$, retryQuestion, stopAnswer } from "./answers";
import { updateAssistantConsent } from "./consent";
import { findDraft, saveDrafts, updateDraft } from "./drafts";
import {
  askQuestion,
  DELTA_EVENT,
  listMessageTexts,
  resetAssistantState,
  restartApp,
  server,
  startOpenEndedAnswer,
  THREAD_ID,
} from "./testing/assistantFixture";
import { findMessages } from "./threads";

jest.mock("expo-router", () => ({ router: { navigate: jest.fn() } }));

beforeEach(resetAssistantState);
afterEach(saveDrafts);

describe("sendDraft", () => {
  it("stores the question and its answer", async () => {
    await askQuestion();

    await restartApp();

    expect(listMessageTexts()).toEqual(["Why?", "Use equals."]);
  });

  it("counts an answered question once", async () => {
    await askQuestion();

    expect(limits.recordQuestion).toHaveBeenCalledTimes(1);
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
    limits.ensureQuestionAllowed.mockReturnValue(false);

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

  describe.each([
    ["busy", createJsonResponse(503, {})],
    ["serverError", createJsonResponse(502, {})],
    ["serverError", createStreamResponse([DELTA_EVENT, ["error", {}]])],
    ["connectionLost", createStreamResponse([DELTA_EVENT])],
  ])("after the failure %s", (expectedFailure, respond) => {
    beforeEach(() => {
      server.mockImplementationOnce(respond);
      return askQuestion();
    });

    it("publishes the failure", () => {
      expect(pendingAnswers$[THREAD_ID].failure.get()).toBe(expectedFailure);
    });

    it("keeps the question in the thread", () => {
      expect(listMessageTexts()).toEqual(["Why?"]);
    });

    it("does not count the question", () => {
      expect(limits.recordQuestion).not.toHaveBeenCalled();
    });
  });
});

describe("retryQuestion", () => {
  it("sends a question count that omits the lost answer", async () => {
    limits.recordQuestion.mockRestore();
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

    expect(limits.recordQuestion).not.toHaveBeenCalled();
  });
});
