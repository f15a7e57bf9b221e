import { type ReactElement, useMemo } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { FileDifference } from "../../domain/sync/conflicts";
import { createLineDiff, type DiffLine } from "../../domain/sync/lineDiff";
import { FlushCard } from "../../ui/Card";
import { Text } from "../../ui/Text";
import { type ColorRole, spacing } from "../../ui/theme";

/** The letter and colours that stand for each side, here and on the version cards. */
export const SIDE_MARKERS = {
  original: { letter: "A", fill: "accentSoft", content: "accent" },
  copy: { letter: "B", fill: "successSoft", content: "success" },
  both: { letter: "", fill: "surface", content: "textTertiary" },
} as const;

export function FileComparison({ path, content, copyContent }: FileDifference): ReactElement {
  const hunks = useMemo(
    () => createLineDiff(content ?? "", copyContent ?? ""),
    [content, copyContent],
  );
  return (
    <FlushCard>
      <View style={styles.header}>
        <Text variant="codeLabel" style={styles.path}>
          {path}
        </Text>
        {(content === undefined || copyContent === undefined) && (
          <Text variant="caption" color="textSecondary">
            Only in {content === undefined ? "B" : "A"}
          </Text>
        )}
      </View>
      {hunks === null && (
        <Text color="textSecondary" style={styles.message}>
          Too many lines differ to show here. Open each version to read it.
        </Text>
      )}
      {hunks?.map((lines, hunkIndex) => (
        <View key={hunkIndex} style={styles.hunk}>
          {lines.map((line, lineIndex) => (
            <ComparedLine key={lineIndex} {...line} />
          ))}
        </View>
      ))}
    </FlushCard>
  );
}

function ComparedLine({ side, lineNumber, text }: DiffLine): ReactElement {
  const { letter, fill, content } = SIDE_MARKERS[side];
  const code = text.trimStart();
  const indentation = text.slice(0, text.length - code.length);
  return (
    <View accessible style={styles.line(fill)}>
      <Text variant="codeLabel" color={content} style={styles.letter}>
        {letter}
      </Text>
      <Text variant="codeSmall" color="textTertiary" style={styles.lineNumber}>
        {lineNumber}
      </Text>
      {/* Separate, so that a wrapped line continues under its first word. */}
      <Text variant="codeSmall" numberOfLines={1} ellipsizeMode="clip" style={styles.indentation}>
        {indentation.replaceAll("\t", "  ").replaceAll(" ", "\u00A0")}
      </Text>
      <Text
        variant="codeSmall"
        color={side === "both" ? "textSecondary" : "textPrimary"}
        style={styles.text}
      >
        {code}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: spacing.insideCard,
    paddingVertical: 12,
  },
  path: { flex: 1 },
  message: { paddingHorizontal: spacing.insideCard, paddingBottom: spacing.insideCard },
  hunk: { paddingVertical: 8, borderTopWidth: 1, borderTopColor: theme.colors.border },
  line: (fill: ColorRole) => ({
    flexDirection: "row",
    paddingHorizontal: 10,
    backgroundColor: theme.colors[fill],
  }),
  letter: { minWidth: 8, lineHeight: 20 },
  lineNumber: { minWidth: 22, marginRight: 8, textAlign: "right" },
  indentation: { maxWidth: "35%" },
  text: { flex: 1 },
}));
