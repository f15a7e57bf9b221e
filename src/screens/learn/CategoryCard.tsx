import { router } from "expo-router";
import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { CategoryId } from "../../domain/content/types";
import { countCompletedLessons } from "../../domain/learn/progress";
import { getCategoryLessons } from "../../state/content";
import { useRecords } from "../../state/lazyStore";
import { lessonProgressStore } from "../../state/progress";
import { PressableCard } from "../../ui/Card";
import { IconTile } from "../../ui/IconTile";
import { ProgressBar } from "../../ui/ProgressBar";
import { Text } from "../../ui/Text";
import { CATEGORIES } from "./categories";

/** Above this font scale a name no longer fits half of a phone's width. */
const MAX_TWO_COLUMN_FONT_SCALE = 1.2;

export function CategoryCard({ categoryId }: { categoryId: CategoryId }): ReactElement {
  const { name, icon } = CATEGORIES[categoryId];
  const lessons = getCategoryLessons(categoryId);
  const completedCount = countCompletedLessons(lessons, useRecords(lessonProgressStore));
  const isFullWidth = useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE;
  const progressLabel = `${completedCount} of ${lessons.length} lessons`;
  return (
    <PressableCard
      aria-label={`${name}, ${progressLabel}`}
      onPress={() => router.push(`/category/${categoryId}`)}
      style={[styles.card, isFullWidth && styles.fullWidth]}
    >
      <IconTile name={icon} />
      <View style={styles.texts}>
        <Text variant="rowTitle">{name}</Text>
        <Text variant="caption" color="textTertiary">
          {progressLabel}
        </Text>
      </View>
      <ProgressBar value={completedCount} total={lessons.length} label={`${name} progress`} />
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: "40%", gap: 10 },
  fullWidth: { flexBasis: "100%" },
  texts: { gap: 2 },
});
