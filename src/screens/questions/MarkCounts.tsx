import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { QuestionMark } from "../../domain/learn/progress";
import { Card } from "../../ui/Card";
import { Text } from "../../ui/Text";
import { MARK_LABELS } from "./labels";

const COLUMNS = [
  { mark: "known", color: "success" },
  { mark: "review", color: "accent" },
  { mark: "none", color: "textPrimary" },
] as const;

export function MarkCounts({ counts }: { counts: Record<QuestionMark, number> }): ReactElement {
  return (
    <Card style={styles.card}>
      {COLUMNS.map(({ mark, color }) => (
        <View key={mark} accessible style={styles.column}>
          <Text variant="pageTitle" color={color}>
            {counts[mark]}
          </Text>
          <Text variant="caption" color="textSecondary">
            {MARK_LABELS[mark]}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  column: { flexGrow: 1, minWidth: 72, alignItems: "center" },
});
