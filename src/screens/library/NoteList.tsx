import { useValue } from "@legendapp/state/react";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { SearchResultCard } from "../../components/SearchResultCard";
import { SearchResultList } from "../../components/SearchResultList";
import { formatEditedTime } from "../../domain/editedTime";
import { NO_LINK, type Note } from "../../domain/library/note";
import { getNoteSearchEntry } from "../../domain/library/noteSearch";
import type { SearchEntry } from "../../domain/search";
import { useRecords } from "../../state/lazyStore";
import { noteDraftStore, noteStore } from "../../state/notes";
import { useCurrentTime } from "../../state/useCurrentTime";
import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";
import { ScreenScrollView } from "../../ui/Screen";
import { openNewNote } from "./libraryNavigation";
import { getLinkLabel, LINK_ICONS } from "./noteLinks";

type NoteListProps = { query: string; onClearQuery: () => void };

export function NoteList({ query, onClearQuery }: NoteListProps): ReactElement {
  const notesById = useRecords(noteStore);
  const draftsById = useRecords(noteDraftStore);
  const entries = Object.values({ ...notesById, ...draftsById })
    .sort((first, second) => (first.updatedAt < second.updatedAt ? 1 : -1))
    .map(getNoteSearchEntry);
  if (entries.length === 0) {
    return (
      <ScreenScrollView>
        <EmptyState
          icon="document-text"
          title="No notes yet"
          message="Write down what you learn, and link it to a lesson or to your code."
        >
          <Button label="Write a note" onPress={() => openNewNote(NO_LINK)} />
        </EmptyState>
      </ScreenScrollView>
    );
  }

  return (
    <SearchResultList
      entries={entries}
      query={query}
      noun="note"
      getKey={(note) => note.id}
      onClearQuery={onClearQuery}
      renderEntry={(entry) => <NoteCard entry={entry} />}
    />
  );
}

function NoteCard({ entry }: { entry: SearchEntry<Note> }): ReactElement {
  const note = entry.item;
  const isDraft = useValue(() => note.id in noteDraftStore.getRecords());
  const linkLabel = useValue(() => getLinkLabel(note));
  const now = useCurrentTime();
  const status = isDraft ? "Draft" : formatEditedTime(note.updatedAt, now);
  return (
    <SearchResultCard
      icon={LINK_ICONS[note.linkKind]}
      caption={[status, linkLabel !== note.title && linkLabel].filter(Boolean).join(" · ")}
      title={note.title.trim() || "Untitled"}
      entry={entry}
      onPress={() => router.push(`/note/${note.id}`)}
    />
  );
}
