import { router } from "expo-router";
import { type ReactElement, useDeferredValue, useMemo, useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { SearchResultCard } from "../../components/SearchResultCard";
import { SearchResultList } from "../../components/SearchResultList";
import { StoreLoader } from "../../components/StoreLoader";
import { createSearchEntries, type SearchItem } from "../../domain/learn/searchItems";
import { getExercises, getLessons, getQuestions } from "../../state/content";
import { useRecords } from "../../state/lazyStore";
import { noteStore } from "../../state/notes";
import { ChoiceChip } from "../../ui/Chip";
import type { IconName } from "../../ui/Icon";
import { IconButton } from "../../ui/IconButton";
import { columnStyle } from "../../ui/layout";
import { navigateBack } from "../../ui/navigateBack";
import { Screen, ScreenScrollView } from "../../ui/Screen";
import { SearchField } from "../../ui/SearchField";
import { SectionLabel } from "../../ui/SectionLabel";
import { Text } from "../../ui/Text";
import { CATEGORIES } from "./categories";

const STORES = [noteStore];
const SUGGESTIONS = ["HashMap", "equals", "streams", "records", "deadlock", "NullPointerException"];

const KIND_ICONS: Record<SearchItem["kind"], IconName> = {
  lesson: "school",
  exercise: "barbell",
  question: "help-circle",
  note: "document-text",
};

export function SearchScreen(): ReactElement {
  const [query, setQuery] = useState("");
  const deferredQuery = useDeferredValue(query);
  return (
    <Screen>
      <View style={styles.header}>
        <IconButton
          icon="chevron-back"
          label="Back"
          variant="plain"
          iconSize={24}
          onPress={navigateBack}
          style={styles.back}
        />
        <View style={styles.field}>
          <SearchField autoFocus label="Search the course" value={query} onChangeText={setQuery} />
        </View>
      </View>
      <StoreLoader stores={STORES}>
        <SearchResults query={deferredQuery} onChangeQuery={setQuery} />
      </StoreLoader>
    </Screen>
  );
}

type SearchResultsProps = { query: string; onChangeQuery: (query: string) => void };

function SearchResults({ query, onChangeQuery }: SearchResultsProps): ReactElement {
  const notesById = useRecords(noteStore);
  const entries = useMemo(
    () =>
      createSearchEntries({
        lessons: getLessons(),
        exercises: getExercises(),
        questions: getQuestions(),
        notes: Object.values(notesById),
      }),
    [notesById],
  );
  if (query.trim() === "") return <Suggestions onSelect={onChangeQuery} />;

  return (
    <SearchResultList
      entries={entries}
      query={query}
      noun="result"
      getKey={({ kind, id }) => `${kind}:${id}`}
      onClearQuery={() => onChangeQuery("")}
      renderEntry={(entry) => (
        <SearchResultCard
          icon={KIND_ICONS[entry.item.kind]}
          caption={getCaption(entry.item)}
          title={entry.item.title}
          entry={entry}
          onPress={() => router.push(`/${entry.item.kind}/${entry.item.id}`)}
        />
      )}
    />
  );
}

function getCaption(item: SearchItem): string {
  switch (item.kind) {
    case "lesson":
      return `Lesson · ${CATEGORIES[item.category].name}`;
    case "question":
      return `Question · ${item.topic}`;
    case "exercise":
      return "Exercise";
    case "note":
      return "Your note";
  }
}

function Suggestions({ onSelect }: { onSelect: (query: string) => void }): ReactElement {
  return (
    <ScreenScrollView>
      <Text color="textSecondary">Find lessons, exercises, questions and your own notes.</Text>
      <SectionLabel>Try</SectionLabel>
      <View role="radiogroup" aria-label="Suggestions" style={styles.suggestions}>
        {SUGGESTIONS.map((suggestion) => (
          <ChoiceChip
            key={suggestion}
            label={suggestion}
            icon="search"
            isSelected={false}
            onPress={() => onSelect(suggestion)}
          />
        ))}
      </View>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  header: { ...columnStyle, flexDirection: "row", paddingVertical: 8 },
  back: { marginLeft: -18 },
  field: { flex: 1 },
  suggestions: { flexDirection: "row", flexWrap: "wrap", columnGap: 8, marginTop: -8 },
});
