import { createThreadTitle } from "../../domain/assistant/thread";
import type { LoadableStore } from "../lazyStore";
import { pendingAnswers$, stopAllAnswers, stopAnswer } from "./answers";
import { drafts$, loadDrafts, removeAllDrafts, removeDraft } from "./drafts";
import {
  findMessages,
  findThread,
  loadThreads,
  loadTranscript,
  removeAllThreads,
  removeThread,
  threads$,
} from "./threads";

/** A row of the thread list: a thread, or a first question that was never sent. */
export type HistoryEntry = {
  id: string;
  title: string;
  /** Null for an unsent first question. */
  preview: string | null;
  updatedAt: string;
};

let historyPromise: Promise<unknown> | undefined;
let isHistoryLoaded = false;

/** Reads thread titles and drafts on first use. After a failure, the next call reads them again. */
export async function loadHistory(): Promise<void> {
  historyPromise ??= Promise.all([loadThreads(), loadDrafts()]);
  try {
    await historyPromise;
    isHistoryLoaded = true;
  } catch (error) {
    historyPromise = undefined;
    throw error;
  }
}

export const historyLoader: LoadableStore = {
  isLoaded: () => isHistoryLoaded,
  loadData: loadHistory,
};

/** Loads the history and the messages of one thread, which need not exist yet. */
export function createThreadLoader(threadId: string): LoadableStore {
  return {
    isLoaded: () => isHistoryLoaded && (!findThread(threadId) || !!findMessages(threadId)),
    loadData: () => loadHistory().then(() => loadTranscript(threadId)),
  };
}

/** Observable. Newest first. */
export function listHistoryEntries(): HistoryEntry[] {
  const unsentEntries = Object.values(drafts$.get())
    .filter(({ id, text }) => text.trim() !== "" && !findThread(id))
    .map(({ id, text, updatedAt }) => ({
      id,
      title: createThreadTitle(text),
      preview: null,
      updatedAt,
    }));
  return [...Object.values(threads$.get()), ...unsentEntries].sort(
    (first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
  );
}

export async function deleteThread(threadId: string): Promise<void> {
  stopAnswer(threadId);
  pendingAnswers$[threadId]?.delete();
  await Promise.all([removeThread(threadId), removeDraft(threadId)]);
}

export async function clearHistory(): Promise<void> {
  stopAllAnswers();
  pendingAnswers$.set({});
  await Promise.all([removeAllThreads(), removeAllDrafts()]);
}
