import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Button } from "../../ui/Button";

type SelectionBarProps = { onExplain: () => void; onBookmark: () => void };

/** Adds to the system's Cut, Copy and Paste menu, which custom WebView menu items would replace. */
export function SelectionBar({ onExplain, onBookmark }: SelectionBarProps): ReactElement {
  return (
    <View role="toolbar" aria-label="Selection" style={styles.bar}>
      <Button label="Explain" icon="sparkles" onPress={onExplain} />
      <Button label="Bookmark selection" variant="secondary" onPress={onBookmark} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: 6,
    paddingVertical: 8,
  },
});
