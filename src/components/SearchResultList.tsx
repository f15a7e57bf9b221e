import { LegendList } from "@legendapp/list/react-native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { SearchEntry } from "../domain/search";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { useScrollContentStyle } from "../ui/layout";
import { ScreenScrollView } from "../ui/Screen";
import { SectionLabel } from "../ui/SectionLabel";

const ESTIMATED_ROW_HEIGHT = 120;

type SearchResultListProps<Item> = {
  entries: SearchEntry<Item>[];
  query: string;
  title: string;
  getKey: (item: Item) => string;
  renderEntry: (entry: SearchEntry<Item>) => ReactElement;
  onClearQuery: () => void;
};

export function SearchResultList<Item>(props: SearchResultListProps<Item>): ReactElement {
  const { entries, query, title, getKey, renderEntry, onClearQuery } = props;
  const contentStyle = useScrollContentStyle();
  if (entries.length === 0) {
    return (
      <ScreenScrollView>
        <View>
          <EmptyState icon="search" title="No matches" message="Try fewer or shorter words.">
            <Button label="Start over" variant="secondary" onPress={onClearQuery} />
          </EmptyState>
        </View>
      </ScreenScrollView>
    );
  }
  return (
    <LegendList
      // A new query starts at the top of the list.
      key={query}
      data={entries}
      keyExtractor={(entry) => getKey(entry.item)}
      renderItem={({ item }) => renderEntry(item)}
      estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      recycleItems
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
      ListHeaderComponent={
        <View aria-live="polite" style={styles.title}>
          <SectionLabel>{title}</SectionLabel>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ title: { paddingVertical: 8 } });
