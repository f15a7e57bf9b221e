import {
  hasUnsavedChanges,
  NO_LINK,
  type Note,
  noteSchema,
  validateNoteTitle,
} from "../domain/library/note";
import { createLazyStore } from "./lazyStore";

export const noteStore = createLazyStore({ directory: "notes", schema: noteSchema, label: "note" });

export const noteDraftStore = createLazyStore({
  directory: "note-drafts",
  schema: noteSchema,
  label: "note draft",
});

export const NOTE_STORES = [noteStore, noteDraftStore];

// Each queued write takes the newest draft, so edits that outpace storage queue no stale writes.
const newestDraftsById = new Map<string, Note>();

/** Stores `draft`, or removes the stored one when `draft` equals its note. */
export function saveNoteDraft(draft: Note): Promise<void> {
  newestDraftsById.set(draft.id, draft);
  return noteDraftStore.updateRecord(draft.id, () => {
    const newestDraft = newestDraftsById.get(draft.id) ?? draft;
    const savedNote = noteStore.getRecords()[draft.id];
    return hasUnsavedChanges(newestDraft, savedNote) ? newestDraft : undefined;
  });
}

export function discardNoteDraft(id: string): Promise<void> {
  return noteDraftStore.updateRecord(id, () => undefined);
}

/** The draft is removed only after the note is stored. */
export async function saveNote(note: Note): Promise<void> {
  const titleError = validateNoteTitle(note.title);
  if (titleError) throw new Error(`title of note ${note.id} is invalid: ${titleError}`);
  const updatedAt = new Date().toISOString();
  await noteStore.updateRecord(note.id, () => ({ ...note, title: note.title.trim(), updatedAt }));
  await discardNoteDraft(note.id);
}

export async function deleteNote(id: string): Promise<void> {
  await discardNoteDraft(id);
  await noteStore.updateRecord(id, () => undefined);
}

/** Unlinks the notes and drafts that link to the project or to one of its files. */
export async function unlinkProjectNotes(projectId: string): Promise<void> {
  for (const store of NOTE_STORES) {
    await store.loadData();
    const notes = Object.values(store.getRecords());
    for (const { id } of notes.filter((note) => note.linkProjectId === projectId)) {
      await store.updateRecord(id, (note) => note && { ...note, ...NO_LINK });
    }
  }
}
