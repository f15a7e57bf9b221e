import { createSearchEntry, type SearchEntry, stripMarkdown } from "../search";
import type { Note } from "./note";

const entriesByNote = new WeakMap<Note, SearchEntry<Note>>();

/** Cached by object identity, so that editing one note does not index the others again. */
export function getNoteSearchEntry(note: Note): SearchEntry<Note> {
  const entry =
    entriesByNote.get(note) ??
    createSearchEntry(note, note.title, () => stripMarkdown(note.bodyMd));
  entriesByNote.set(note, entry);
  return entry;
}
