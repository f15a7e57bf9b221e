import { observable } from "@legendapp/state";
import { AppState } from "react-native";

import { type Draft, draftSchema } from "../../domain/assistant/thread";
import { createRecordStore } from "../../services/storage/recordStore";

const SAVE_DELAY_MS = 500;

const draftStore = createRecordStore({
  directory: "question-drafts",
  schema: draftSchema,
  label: "draft question",
});

/** By thread id. */
export const drafts$ = observable<Record<string, Draft>>({});

const unsavedThreadIds = new Set<string>();
let saveTimer: ReturnType<typeof setTimeout> | undefined;

export function findDraft(threadId: string): Draft | undefined {
  return drafts$[threadId]?.get();
}

export function hasDraftText(threadId: string): boolean {
  return Boolean(findDraft(threadId)?.text.trim());
}

export async function loadDrafts(): Promise<void> {
  const drafts = await draftStore.loadAllRecords();
  drafts$.set(Object.fromEntries(drafts.map((draft) => [draft.id, draft])));
}

export function updateDraft(
  threadId: string,
  changes: Partial<Pick<Draft, "text" | "attachment">>,
): void {
  const draft = findDraft(threadId) ?? { id: threadId, text: "", attachment: null };
  drafts$[threadId]?.set({ ...draft, ...changes, updatedAt: new Date().toISOString() });
  unsavedThreadIds.add(threadId);
  clearTimeout(saveTimer);
  saveTimer = setTimeout(() => void saveDrafts(), SAVE_DELAY_MS);
}

export async function removeDraft(threadId: string): Promise<void> {
  drafts$[threadId]?.delete();
  await saveDraft(threadId);
}

export async function removeAllDrafts(): Promise<void> {
  drafts$.set({});
  await draftStore.removeAllRecords();
}

export async function saveDrafts(): Promise<void> {
  clearTimeout(saveTimer);
  await Promise.all([...unsavedThreadIds].map(saveDraft));
}

export function addDraftSaveTrigger(): void {
  AppState.addEventListener("change", () => void saveDrafts());
}

async function saveDraft(threadId: string): Promise<void> {
  unsavedThreadIds.delete(threadId);
  const draft = findDraft(threadId);
  try {
    // An attachment without a question is a copy of code that the project still holds.
    await (draft?.text.trim()
      ? draftStore.saveRecord(threadId, draft)
      : draftStore.removeRecord(threadId));
  } catch (error) {
    console.warn(`the draft of thread ${threadId} was not saved`, error);
    unsavedThreadIds.add(threadId);
  }
}
