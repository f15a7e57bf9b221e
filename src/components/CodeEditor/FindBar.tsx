import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Button } from "../../ui/Button";
import { IconButton } from "../../ui/IconButton";
import { Text } from "../../ui/Text";
import { MIN_TOUCH_TARGET } from "../../ui/theme";
import { Touchable } from "../../ui/Touchable";
import { useAndroidBack } from "../../ui/useAndroidBack";
import { FindField } from "./FindField";
import type { EditorCommand, SearchRequest, SearchResult } from "./protocol";

type FindBarProps = {
  /** The find field takes focus whenever this changes. */
  focusRequestCount: number;
  result: SearchResult | null;
  onSearchChange: (search: SearchRequest) => void;
  onCommand: (command: EditorCommand) => void;
  onClose: () => void;
};

function formatResult({ matchCount, isCountCapped, matchNumber }: SearchResult): string {
  const total = `${matchCount}${isCountCapped ? "+" : ""}`;
  if (matchCount === 0) return "No matches";
  return matchNumber > 0 ? `${matchNumber} of ${total}` : `${total} found`;
}

export function FindBar({
  focusRequestCount,
  result,
  onSearchChange,
  onCommand,
  onClose,
}: FindBarProps): ReactElement {
  const [search, setSearch] = useState({ text: "", replacement: "", isCaseSensitive: false });
  const currentResult = search.text === "" ? null : result;
  const isDisabled = !currentResult?.matchCount;
  useAndroidBack(true, onClose);

  function updateSearch(changes: Partial<SearchRequest>): void {
    setSearch({ ...search, ...changes });
    onSearchChange({ ...search, ...changes });
  }

  return (
    <View role="toolbar" aria-label="Find and replace" style={styles.bar}>
      <View style={styles.row}>
        <FindField
          key={focusRequestCount}
          label="Find"
          autoFocus
          value={search.text}
          onChangeText={(text) => updateSearch({ text })}
          onSubmit={() => onCommand("findNext")}
        >
          {currentResult && (
            <Text
              aria-live="polite"
              variant="caption"
              color={isDisabled ? "danger" : "textSecondary"}
              maxFontSizeMultiplier={1.2}
            >
              {formatResult(currentResult)}
            </Text>
          )}
        </FindField>
        <IconButton
          icon="chevron-up"
          label="Previous match"
          variant="plain"
          disabled={isDisabled}
          onPress={() => onCommand("findPrevious")}
        />
        <IconButton
          icon="chevron-down"
          label="Next match"
          variant="plain"
          disabled={isDisabled}
          onPress={() => onCommand("findNext")}
        />
        <IconButton icon="close" label="Close find" variant="plain" onPress={onClose} />
      </View>
      <View style={[styles.row, styles.wrappingRow]}>
        <FindField
          label="Replace with"
          value={search.replacement}
          onChangeText={(replacement) => updateSearch({ replacement })}
          onSubmit={() => onCommand("replaceNext")}
        />
        <Button
          label="Replace"
          variant="plain"
          disabled={isDisabled}
          onPress={() => onCommand("replaceNext")}
        />
        <Button
          label="All"
          aria-label="Replace all"
          variant="plain"
          disabled={isDisabled}
          onPress={() => onCommand("replaceAll")}
          style={styles.target}
        />
        <Touchable
          role="checkbox"
          aria-label="Match case"
          aria-checked={search.isCaseSensitive}
          onPress={() => updateSearch({ isCaseSensitive: !search.isCaseSensitive })}
          style={[styles.target, search.isCaseSensitive && styles.checkedTarget]}
        >
          <Text variant="bodyStrong" color={search.isCaseSensitive ? "accent" : "textSecondary"}>
            Aa
          </Text>
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: {
    gap: 6,
    paddingVertical: 8,
    paddingLeft: 12,
    paddingRight: 8,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  },
  row: { flexDirection: "row", alignItems: "center" },
  wrappingRow: { flexWrap: "wrap" },
  target: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: MIN_TOUCH_TARGET / 2,
    borderWidth: 1,
    borderColor: "transparent",
  },
  checkedTarget: {
    borderColor: theme.colors.accentBorder,
    backgroundColor: theme.colors.accentSoft,
  },
}));
