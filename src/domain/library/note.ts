import { z } from "zod";

const MAX_NOTE_TITLE_LENGTH = 120;

export const noteLinkSchema = z.object({
  linkKind: z.enum(["none", "project", "file", "lesson"]),
  linkId: z.string().nullable(),
  /** The linked project, or the project of the linked file. */
  linkProjectId: z.string().nullable(),
});

export type NoteLink = z.infer<typeof noteLinkSchema>;

export const NO_LINK: NoteLink = { linkKind: "none", linkId: null, linkProjectId: null };

/** A draft has the same shape and the same id as its note, but its title may be invalid. */
export const noteSchema = noteLinkSchema.extend({
  id: z.string(),
  title: z.string(),
  bodyMd: z.string(),
  updatedAt: z.iso.datetime(),
});

export type Note = z.infer<typeof noteSchema>;

/** Returns the message to show under the title field, or null when `title` is valid. */
export function validateNoteTitle(title: string): string | null {
  const characterCount = [...title.trim()].length;
  if (characterCount === 0) return "Give the note a title.";
  if (characterCount <= MAX_NOTE_TITLE_LENGTH) return null;
  return `A title can have ${MAX_NOTE_TITLE_LENGTH} characters. This one has ${characterCount}.`;
}

/** A new note, whose `savedNote` is undefined, has changes once it holds any text. */
export function hasUnsavedChanges(draft: Note, savedNote: Note | undefined): boolean {
  if (!savedNote) return draft.title.trim() !== "" || draft.bodyMd.trim() !== "";
  return (
    draft.title !== savedNote.title ||
    draft.bodyMd !== savedNote.bodyMd ||
    draft.linkId !== savedNote.linkId
  );
}
