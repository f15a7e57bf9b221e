import { LegendList, type LegendListRef } from "@legendapp/list/react-native";
import { type ReactElement, useEffect, useRef } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { formatCount } from "../domain/formatCount";
import { parseSearchTerms, searchEntries, type SearchEntry } from "../domain/search";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { columnStyle, useScrollContentStyle } from "../ui/layout";
import { SectionLabel } from "../ui/SectionLabel";
import { spacing } from "../ui/theme";
import { SearchTermsContext } from "./searchTermsContext";

const ESTIMATED_ROW_HEIGHT = 120;
// Each key renders every mounted row, so few are mounted beyond the viewport.
const DRAW_DISTANCE = ESTIMATED_ROW_HEIGHT;

type SearchResultListProps<Item> = {
  entries: SearchEntry<Item>[];
  query: string;
  /** What the heading counts, in the singular. */
  noun: string;
  getKey: (item: Item) => string;
  renderEntry: (entry: SearchEntry<Item>) => ReactElement;
  onClearQuery: () => void;
};

/** Lists the `entries` that match `query`, or all of them when it is empty. */
export function SearchResultList<Item>(props: SearchResultListProps<Item>): ReactElement {
  const { entries, query, noun, getKey, renderEntry, onClearQuery } = props;
  const terms = parseSearchTerms(query);
  const matches = searchEntries(entries, terms);
  const { paddingBottom } = useScrollContentStyle();
  const listRef = useRef<LegendListRef>(null);

  useEffect(() => {
    void listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return (
    <SearchTermsContext value={terms}>
      <LegendList
        ref={listRef}
        data={matches}
        keyExtractor={(entry) => getKey(entry.item)}
        renderItem={({ item }) => <View style={styles.row}>{renderEntry(item)}</View>}
        estimatedItemSize={ESTIMATED_ROW_HEIGHT}
        drawDistance={DRAW_DISTANCE}
        recycleItems
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom }}
        ListHeaderComponent={
          <View testID={`results:${query}`} aria-live="polite" style={styles.title}>
            {matches.length > 0 && <SectionLabel>{formatCount(matches.length, noun)}</SectionLabel>}
          </View>
        }
        ListEmptyComponent={
          <EmptyState icon="search" title="No matches" message="Try fewer or shorter words.">
            <Button label="Start over" variant="secondary" onPress={onClearQuery} />
          </EmptyState>
        }
      />
    </SearchTermsContext>
  );
}

const styles = StyleSheet.create({
  row: { ...columnStyle, paddingBottom: spacing.betweenCards },
  title: { ...columnStyle, paddingVertical: 8 },
});
