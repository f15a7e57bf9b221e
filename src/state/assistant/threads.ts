import { batch, observable, ObservableHint, type OpaqueObject } from "@legendapp/state";

import {
  type ChatMessage,
  type ChatThread,
  createPreview,
  createThreadTitle,
  threadSchema,
  transcriptSchema,
} from "../../domain/assistant/thread";
import { createRecordStore } from "../../services/storage/recordStore";
import { findRecord } from "../findRecord";

const threadStore = createRecordStore({
  directory: "threads",
  schema: threadSchema,
  label: "conversation",
});
const transcriptStore = createRecordStore({
  directory: "transcripts",
  schema: transcriptSchema,
  label: "conversation",
});

export const threads$ = observable<Record<string, ChatThread>>({});

/** Each opened thread's messages, by thread id. Opaque, so that Legend State does not diff them. */
const transcripts$ = observable<Record<string, OpaqueObject<{ messages: ChatMessage[] }>>>({});

function setTranscript(threadId: string, messages: ChatMessage[]): void {
  transcripts$[threadId]?.set(ObservableHint.opaque({ messages }));
}

export function findThread(threadId: string): ChatThread | undefined {
  return findRecord(threads$, threadId);
}

/** Observable. Undefined until `loadTranscript` has read an existing thread. */
export function findMessages(threadId: string): ChatMessage[] | undefined {
  return transcripts$[threadId]?.get()?.messages;
}

export async function loadThreads(): Promise<void> {
  const threads = await threadStore.loadAllRecords();
  threads$.set(Object.fromEntries(threads.map((thread) => [thread.id, thread])));
  transcripts$.set({});
}

export async function loadTranscript(threadId: string): Promise<void> {
  if (!findThread(threadId) || findMessages(threadId)) return;
  const transcript = await transcriptStore.loadRecord(threadId);
  if (findThread(threadId) && !findMessages(threadId)) {
    setTranscript(threadId, transcript?.messages ?? []);
  }
}

/**
 * Replaces a thread's messages in memory at once. The first message creates the thread, and
 * removing the last one deletes it. A failed write is shown to the user by the record store.
 */
export function setMessages(threadId: string, messages: ChatMessage[]): void {
  writeMessages(threadId, messages).catch((error: unknown) => {
    console.warn(`thread ${threadId} was not saved`, error);
  });
}

async function writeMessages(id: string, messages: ChatMessage[]): Promise<void> {
  const lastMessage = messages.at(-1);
  if (!lastMessage) return removeThread(id);

  const { text, createdAt } = lastMessage;
  const attachmentLabel = lastMessage.role === "user" ? lastMessage.attachment?.label : undefined;
  const thread: ChatThread = {
    ...(findThread(id) ?? { id, title: createThreadTitle(text, attachmentLabel), createdAt }),
    preview: createPreview(text),
    updatedAt: createdAt,
  };
  batch(() => {
    threads$[id]?.set(thread);
    setTranscript(id, messages);
  });
  await Promise.all([
    transcriptStore.saveRecord(id, { id, messages }),
    threadStore.saveRecord(id, thread),
  ]);
}

export async function renameThread(threadId: string, title: string): Promise<void> {
  const thread = findThread(threadId);
  if (!thread) return;
  threads$[threadId]?.set({ ...thread, title });
  await threadStore.saveRecord(threadId, { ...thread, title });
}

export async function removeThread(threadId: string): Promise<void> {
  batch(() => {
    threads$[threadId]?.delete();
    transcripts$[threadId]?.delete();
  });
  await Promise.all([transcriptStore.removeRecord(threadId), threadStore.removeRecord(threadId)]);
}

export async function removeAllThreads(): Promise<void> {
  batch(() => {
    threads$.set({});
    transcripts$.set({});
  });
  await Promise.all([transcriptStore.removeAllRecords(), threadStore.removeAllRecords()]);
}
