import { batch, observable } from "@legendapp/state";
import { randomUUID } from "expo-crypto";

import { createLessonMatcher, type LessonMatcher } from "../../domain/assistant/relatedLesson";
import type { ChatAnswer, ChatQuestion } from "../../domain/assistant/thread";
import { type AnswerFailure, type AnswerResult, streamAnswer } from "../../services/api/assistant";
import { getLessons } from "../content";
import {
  ensureQuestionAllowed,
  getTodayQuestionCount,
  handleQuestionLimitStatus,
  recordQuestion,
} from "../limits";
import { assistantConsent$ } from "./consent";
import { findDraft, hasDraftText, removeDraft, updateDraft } from "./drafts";
import { createQuestionRequest } from "./questionRequest";
import { findMessages, findThread, setMessages } from "./threads";

/** An answer that is still streaming or, once `failure` is set, that did not complete. */
export type PendingAnswer = { id: string; text: string; failure: AnswerFailure | null };

/** By thread id. A stream continues when the user leaves its thread. */
export const pendingAnswers$ = observable<Record<string, PendingAnswer>>({});

const controllersByThreadId = new Map<string, AbortController>();
let matchLesson: LessonMatcher | undefined;

/** Observable. */
export function isAnswerStreaming(threadId: string): boolean {
  return pendingAnswers$[threadId]?.failure.get() === null;
}

/** Moves the draft into the thread and streams its answer. Resolves when the stream has ended. */
export async function sendDraft(threadId: string): Promise<void> {
  const draft = findDraft(threadId);
  if (!draft?.text.trim() || !canRequestAnswer(threadId)) return;

  const earlierMessages = findMessages(threadId) ?? [];
  const question: ChatQuestion = {
    id: randomUUID(),
    role: "user",
    text: draft.text.trim(),
    attachment: draft.attachment,
    createdAt: new Date().toISOString(),
  };
  setMessages(threadId, [...earlierMessages, question]);
  void removeDraft(threadId);

  const failure = await requestAnswer(threadId);
  // A question that the server never accepted returns to the composer, unless that is in use again.
  if ((failure === "offline" || failure === "quotaExceeded") && !hasDraftText(threadId)) {
    batch(() => {
      updateDraft(threadId, { text: draft.text, attachment: draft.attachment });
      setMessages(threadId, earlierMessages);
      if (failure === "quotaExceeded") pendingAnswers$[threadId]?.delete();
    });
  }
}

/** Requests an answer to the thread's last question again, or sends the draft that it returned to. */
export async function retryQuestion(threadId: string): Promise<void> {
  if (findMessages(threadId)?.at(-1)?.role !== "user") await sendDraft(threadId);
  else if (canRequestAnswer(threadId)) await requestAnswer(threadId);
}

/** Keeps the text that has arrived as the answer. */
export function stopAnswer(threadId: string): void {
  controllersByThreadId.get(threadId)?.abort();
}

export function stopAllAnswers(): void {
  for (const controller of controllersByThreadId.values()) controller.abort();
}

/** Opens Membership when the daily limit is reached. */
function canRequestAnswer(threadId: string): boolean {
  if (!assistantConsent$.isGranted.peek()) throw new Error("assistant consent is not granted");
  if (findThread(threadId) && !findMessages(threadId)) {
    throw new Error(`the transcript of thread ${threadId} is not loaded`);
  }
  return !isAnswerStreaming(threadId) && ensureQuestionAllowed();
}

async function requestAnswer(threadId: string): Promise<AnswerFailure | null> {
  const messages = findMessages(threadId) ?? [];
  const question = messages.at(-1);
  if (question?.role !== "user") throw new Error(`thread ${threadId} does not end in a question`);

  const id = randomUUID();
  const controller = new AbortController();
  // The server has already counted the answers that are streaming in other threads.
  const deviceQuestionCount = getTodayQuestionCount() + controllersByThreadId.size;
  const request = {
    ...createQuestionRequest(messages.slice(0, -1), question),
    deviceQuestionCount,
  };
  controllersByThreadId.set(threadId, controller);
  pendingAnswers$[threadId]?.set({ id, text: "", failure: null });

  let text = "";
  const result = await streamAnswer(request, controller.signal, (delta) => {
    if (controller.signal.aborted) return;
    text += delta;
    pendingAnswers$[threadId]?.text.set(text);
  });
  controllersByThreadId.delete(threadId);

  const isAnswered = result.status !== "failed" && text.trim() !== "";
  if (isAnswered) recordQuestion();

  const isThreadDeleted = !findThread(threadId);
  if (result.status === "failed" && !isThreadDeleted) {
    pendingAnswers$[threadId]?.failure.set(result.failure);
    if (result.failure === "quotaExceeded") handleQuestionLimitStatus(result.httpStatus);
    return result.failure;
  }
  batch(() => {
    pendingAnswers$[threadId]?.delete();
    if (!isAnswered || isThreadDeleted) return;
    setMessages(threadId, [...messages, createAnswer(id, text, question, result)]);
  });
  return null;
}

function createAnswer(
  id: string,
  text: string,
  question: ChatQuestion,
  result: AnswerResult,
): ChatAnswer {
  matchLesson ??= createLessonMatcher(getLessons());
  const ending = result.status === "done" && result.isTruncated ? "truncated" : "complete";
  return {
    id,
    role: "assistant",
    text,
    ending: result.status === "done" ? ending : "stopped",
    modelName: result.status === "done" ? result.modelName : null,
    relatedLessonId: matchLesson(question.text, text),
    createdAt: new Date().toISOString(),
  };
}
