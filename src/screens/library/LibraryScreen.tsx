import { useValue } from "@legendapp/state/react";
import { type ReactElement, useDeferredValue, useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { StoreLoader } from "../../components/StoreLoader";
import { NO_LINK } from "../../domain/library/note";
import { bookmarkStore } from "../../state/bookmarks";
import { NOTE_STORES } from "../../state/notes";
import { IconButton } from "../../ui/IconButton";
import { columnStyle } from "../../ui/layout";
import { Screen } from "../../ui/Screen";
import { SearchField } from "../../ui/SearchField";
import { SegmentedControl } from "../../ui/SegmentedControl";
import { TabHeader } from "../../ui/TabHeader";
import { BookmarkList } from "./BookmarkList";
import { openNewNote } from "./libraryNavigation";
import { NoteList } from "./NoteList";

const SECTION_STORES = { bookmarks: [bookmarkStore], notes: NOTE_STORES };

const SECTIONS = [
  { value: "bookmarks", label: "Bookmarks" },
  { value: "notes", label: "Notes" },
] as const;

export function LibraryScreen(): ReactElement {
  const [section, setSection] = useState<"bookmarks" | "notes">("bookmarks");
  const [query, setQuery] = useState("");
  const deferredQuery = useDeferredValue(query);
  const isEmpty = useValue(() =>
    SECTION_STORES[section].every((store) => Object.keys(store.getRecords()).length === 0),
  );
  const List = section === "notes" ? NoteList : BookmarkList;

  function handleNewNotePress(): void {
    setSection("notes");
    setQuery("");
    openNewNote(NO_LINK);
  }

  return (
    <Screen>
      <TabHeader title="Library">
        <IconButton icon="add" label="New note" variant="primary" onPress={handleNewNotePress} />
      </TabHeader>
      <View style={styles.controls}>
        <SegmentedControl
          label="Section"
          options={SECTIONS}
          value={section}
          onChange={setSection}
        />
        {!isEmpty && (
          <SearchField label={`Search ${section}`} value={query} onChangeText={setQuery} />
        )}
      </View>
      <StoreLoader key={section} stores={SECTION_STORES[section]}>
        <List query={deferredQuery} onClearQuery={() => setQuery("")} />
      </StoreLoader>
    </Screen>
  );
}

const styles = StyleSheet.create({ controls: { ...columnStyle, gap: 10, paddingBottom: 8 } });
