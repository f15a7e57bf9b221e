import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { QuestionMark } from "../../domain/learn/progress";
import { Icon } from "../../ui/Icon";
import { ProgressBar } from "../../ui/ProgressBar";
import { Text } from "../../ui/Text";
import { spacing } from "../../ui/theme";
import { Touchable } from "../../ui/Touchable";

type TopicRowProps = { topic: string; counts: Record<QuestionMark, number>; onPress: () => void };

export function TopicRow({ topic, counts, onPress }: TopicRowProps): ReactElement {
  const total = counts.none + counts.known + counts.review;
  const reviewSuffix = counts.review > 0 ? ` · ${counts.review} to review` : "";
  const progressLabel = `${counts.known} of ${total} known${reviewSuffix}`;
  return (
    <Touchable aria-label={`${topic}, ${progressLabel}`} onPress={onPress} style={styles.row}>
      <View style={styles.details}>
        <View style={styles.texts}>
          <Text variant="rowTitle">{topic}</Text>
          <Text variant="caption" color="textTertiary">
            {progressLabel}
          </Text>
        </View>
        <ProgressBar value={counts.known} total={total} label={`${topic} progress`} />
      </View>
      <Icon name="chevron-forward" size={18} color="textTertiary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 12, padding: spacing.insideCard },
  details: { flex: 1, gap: 8 },
  texts: { gap: 2 },
});
