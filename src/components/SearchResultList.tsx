import { LegendList, type LegendListRef } from "@legendapp/list/react-native";
import { type ReactElement, useEffect, useRef } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { SearchEntry } from "../domain/search";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { columnStyle, useScrollContentStyle } from "../ui/layout";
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
  const { paddingBottom } = useScrollContentStyle();
  const listRef = useRef<LegendListRef>(null);

  useEffect(() => {
    void listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return (
    <LegendList
      ref={listRef}
      data={entries}
      // A row's highlights depend on the query, also when its entry stays the same.
      extraData={query}
      keyExtractor={(entry) => getKey(entry.item)}
      renderItem={({ item }) => <View style={columnStyle}>{renderEntry(item)}</View>}
      estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      recycleItems
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom }}
      ListHeaderComponent={
        <View testID={`results:${query}`} aria-live="polite" style={styles.title}>
          {entries.length > 0 && <SectionLabel>{title}</SectionLabel>}
        </View>
      }
      ListEmptyComponent={
        <EmptyState icon="search" title="No matches" message="Try fewer or shorter words.">
          <Button label="Start over" variant="secondary" onPress={onClearQuery} />
        </EmptyState>
      }
    />
  );
}

const styles = StyleSheet.create({ title: { ...columnStyle, paddingVertical: 8 } });
