import { useValue } from "@legendapp/state/react";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Markdown } from "../../components/Markdown/Markdown";
import {
  hasUnsavedChanges,
  type Note,
  type NoteLink,
  validateNoteTitle,
} from "../../domain/library/note";
import { useRecords } from "../../state/lazyStore";
import {
  deleteNote,
  discardNoteDraft,
  noteDraftStore,
  noteStore,
  saveNote,
  saveNoteDraft,
} from "../../state/notes";
import { Button } from "../../ui/Button";
import { IconButton } from "../../ui/IconButton";
import { navigateBack } from "../../ui/navigateBack";
import { confirmAction } from "../../ui/overlays/dialogs";
import { runAction, showToast } from "../../ui/overlays/toasts";
import { ScreenScrollView } from "../../ui/Screen";
import { SegmentedControl } from "../../ui/SegmentedControl";
import { StackHeader } from "../../ui/StackHeader";
import { Text } from "../../ui/Text";
import { TextField } from "../../ui/TextField";
import { NoteLinkRow } from "./NoteLinkRow";
import { getLinkLabel } from "./noteLinks";

const MODES = [
  { value: "write", label: "Write" },
  { value: "preview", label: "Preview" },
] as const;

type NoteEditorProps = { noteId: string; initialLink: NoteLink };

export function NoteEditor({ noteId, initialLink }: NoteEditorProps): ReactElement {
  const savedNote = useRecords(noteStore)[noteId];
  const [note, setNote] = useState(
    () => noteDraftStore.getRecords()[noteId] ?? savedNote ?? createBlankNote(noteId, initialLink),
  );
  const hasChanges = hasUnsavedChanges(note, savedNote);
  const [mode, setMode] = useState<"write" | "preview">(
    savedNote && !hasChanges ? "preview" : "write",
  );
  const [hasTriedToSave, setHasTriedToSave] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const defaultTitle = useValue(() => getLinkLabel(note));
  const title = note.title.trim() || (defaultTitle ?? "");
  const titleError = validateNoteTitle(title);
  const isNewNote = !savedNote && !hasChanges;

  function editNote(changes: Partial<Note>): void {
    const draft = { ...note, ...changes, updatedAt: new Date().toISOString() };
    setNote(draft);
    runAction("Could not keep the draft", () => saveNoteDraft(draft));
  }

  async function submitNote(): Promise<void> {
    setHasTriedToSave(true);
    if (titleError) return setMode("write");
    setIsSaving(true);
    await saveNote({ ...note, title }).finally(() => setIsSaving(false));
    showToast("Note saved");
    navigateBack();
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: savedNote ? "Delete this note?" : "Delete this draft?",
      message: `“${title || "Untitled"}” will be gone for good.`,
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteNote(noteId);
    navigateBack();
  }

  async function confirmRevert(originalNote: Note): Promise<void> {
    const isConfirmed = await confirmAction({
      title: "Discard your changes?",
      message: "The note goes back to how you last saved it.",
      confirmLabel: "Discard",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await discardNoteDraft(noteId);
    setNote(originalNote);
  }

  return (
    <>
      <StackHeader
        title={savedNote ? "Note" : "New note"}
        subtitle={hasChanges ? "Draft" : undefined}
      >
        {(savedNote || hasChanges) && (
          <IconButton
            icon="trash-outline"
            label="Delete note"
            onPress={() => runAction("Could not delete the note", confirmDeletion)}
          />
        )}
        {(!savedNote || hasChanges) && (
          <Button
            label="Save"
            disabled={isSaving}
            onPress={() =>
              runAction("Could not save the note. Your text is still here.", submitNote)
            }
          />
        )}
      </StackHeader>
      <ScreenScrollView gap={16}>
        <SegmentedControl label="Mode" options={MODES} value={mode} onChange={setMode} />
        {mode === "write" ? (
          <>
            <TextField
              label="Title"
              value={note.title}
              placeholder={defaultTitle}
              autoFocus={isNewNote && defaultTitle === undefined}
              error={hasTriedToSave || note.title.trim() !== "" ? titleError : null}
              onChangeText={(text) => editNote({ title: text })}
            />
            <TextField
              multiline
              label="Note"
              hint="Markdown works here: **bold**, `code`, lists and ```java blocks."
              minHeight={220}
              autoFocus={isNewNote && defaultTitle !== undefined}
              value={note.bodyMd}
              onChangeText={(bodyMd) => editNote({ bodyMd })}
            />
          </>
        ) : (
          <NotePreview title={title} bodyMd={note.bodyMd} />
        )}
        <NoteLinkRow link={note} onChange={editNote} />
        {savedNote && hasChanges && (
          <Button
            variant="plain"
            label="Discard changes"
            onPress={() => runAction("Could not discard the draft", () => confirmRevert(savedNote))}
          />
        )}
      </ScreenScrollView>
    </>
  );
}

function createBlankNote(id: string, link: NoteLink): Note {
  return { id, title: "", bodyMd: "", updatedAt: new Date().toISOString(), ...link };
}

function NotePreview({ title, bodyMd }: Pick<Note, "title" | "bodyMd">): ReactElement {
  return (
    <View style={styles.preview}>
      <Text role="heading" variant="pageTitle">
        {title || "Untitled"}
      </Text>
      {bodyMd.trim() === "" ? (
        <Text color="textTertiary">Nothing written yet.</Text>
      ) : (
        <Markdown source={bodyMd} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ preview: { gap: 12 } });
