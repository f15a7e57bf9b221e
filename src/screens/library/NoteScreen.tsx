import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { StoreLoader } from "../../components/StoreLoader";
import { NO_LINK, noteLinkSchema } from "../../domain/library/note";
import { NOTE_STORES } from "../../state/notes";
import { Screen } from "../../ui/Screen";
import { StackHeader } from "../../ui/StackHeader";
import { MissingContentScreen } from "../learn/MissingContentScreen";
import { NoteEditor } from "./NoteEditor";

const NOTE_ID_PATTERN = /^[0-9a-f-]{36}$/;

/** An id that belongs to no note or draft starts a new note, linked as the parameters say. */
export function NoteScreen(): ReactElement {
  const { noteId, ...params } = useLocalSearchParams<{ noteId: string }>();
  if (!NOTE_ID_PATTERN.test(noteId)) return <MissingContentScreen noun="note" />;
  const initialLink = noteLinkSchema.catch(NO_LINK).parse({ ...NO_LINK, ...params });
  return (
    <Screen>
      <StoreLoader stores={NOTE_STORES} fallbackHeader={<StackHeader title="Note" />}>
        <NoteEditor noteId={noteId} initialLink={initialLink} />
      </StoreLoader>
    </Screen>
  );
}
