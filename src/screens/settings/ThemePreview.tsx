import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { radius, type Theme } from "../../ui/theme";

const PREVIEW_LINES = [
  { role: "keyword", indent: 0, width: "60%" },
  { role: "method", indent: 8, width: "70%" },
  { role: "string", indent: 8, width: "45%" },
  { role: "comment", indent: 0, width: "20%" },
] as const;

/** A miniature of highlighted code in `theme`, whichever theme is active. */
export function ThemePreview({ theme }: { theme: Theme }): ReactElement {
  return (
    <View style={[styles.preview, { backgroundColor: theme.colors.background }]}>
      {PREVIEW_LINES.map(({ role, indent, width }) => (
        <View
          key={role}
          style={[styles.line, { width, marginLeft: indent, backgroundColor: theme.syntax[role] }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1, justifyContent: "center", gap: 6, paddingHorizontal: 8 },
  line: { height: 4, borderRadius: radius.pill },
});
