import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { StoreLoader } from "../../components/StoreLoader";
import { CATEGORY_IDS, type CategoryId, type Lesson } from "../../domain/content/types";
import { countCompletedLessons } from "../../domain/learn/progress";
import { getCategoryLessons, getLessonExercises } from "../../state/content";
import { useRecords } from "../../state/lazyStore";
import { exerciseProgressStore, lessonProgressStore, PROGRESS_STORES } from "../../state/progress";
import { Icon } from "../../ui/Icon";
import { ListSection } from "../../ui/ListSection";
import { ProgressBar } from "../../ui/ProgressBar";
import { Screen, ScreenScrollView } from "../../ui/Screen";
import { StackHeader } from "../../ui/StackHeader";
import { Text } from "../../ui/Text";
import { radius, spacing } from "../../ui/theme";
import { Touchable } from "../../ui/Touchable";
import { CATEGORIES } from "./categories";
import { MissingContentScreen } from "./MissingContentScreen";

export function CategoryScreen(): ReactElement {
  const params = useLocalSearchParams<{ categoryId: string }>();
  const categoryId = CATEGORY_IDS.find((id) => id === params.categoryId);
  if (!categoryId) return <MissingContentScreen noun="category" />;
  return (
    <Screen>
      <StackHeader title="Tutorials" />
      <StoreLoader stores={PROGRESS_STORES}>
        <LessonList categoryId={categoryId} />
      </StoreLoader>
    </Screen>
  );
}

function LessonList({ categoryId }: { categoryId: CategoryId }): ReactElement {
  const { name, summary } = CATEGORIES[categoryId];
  const lessons = getCategoryLessons(categoryId);
  const completedCount = countCompletedLessons(lessons, useRecords(lessonProgressStore));
  return (
    <ScreenScrollView>
      <View style={styles.texts}>
        <Text role="heading" variant="pageTitle">
          {name}
        </Text>
        <Text color="textSecondary">{summary}</Text>
      </View>
      <ProgressBar value={completedCount} total={lessons.length} label={`${name} progress`} />
      <ListSection title={`${completedCount} of ${lessons.length} lessons done`}>
        {lessons.map((lesson, index) => (
          <LessonRow key={lesson.id} lesson={lesson} lessonNumber={index + 1} />
        ))}
      </ListSection>
    </ScreenScrollView>
  );
}

function LessonRow({
  lesson,
  lessonNumber,
}: {
  lesson: Lesson;
  lessonNumber: number;
}): ReactElement {
  const isCompleted = useRecords(lessonProgressStore)[lesson.id]?.isCompleted ?? false;
  const exerciseProgress = useRecords(exerciseProgressStore);
  const exercises = getLessonExercises(lesson.id);
  const isSolved = exercises.every(({ id }) => exerciseProgress[id]?.isSolved);
  const details = [
    isCompleted && "Done",
    `${lesson.minutes} min`,
    exercises.length > 0 && (isSolved ? "exercise solved" : "with exercise"),
  ];
  return (
    <Touchable onPress={() => router.push(`/lesson/${lesson.id}`)} style={styles.row}>
      <View style={[styles.badge, isCompleted && styles.completedBadge]}>
        {isCompleted ? (
          <Icon name="checkmark" size={16} color="textOnAccent" />
        ) : (
          <Text variant="captionStrong" color="textSecondary" maxFontSizeMultiplier={1.3}>
            {lessonNumber}
          </Text>
        )}
      </View>
      <View style={[styles.texts, styles.rowTexts]}>
        <Text variant="rowTitle">{lesson.title}</Text>
        <Text variant="caption" color="textSecondary">
          {lesson.summary}
        </Text>
        <Text variant="caption" color="textTertiary">
          {details.filter(Boolean).join(" · ")}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="textTertiary" />
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  texts: { gap: 2 },
  row: { flexDirection: "row", alignItems: "center", gap: 12, padding: spacing.insideCard },
  rowTexts: { flex: 1 },
  badge: {
    width: 30,
    height: 30,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    backgroundColor: theme.colors.surfaceRaised,
  },
  completedBadge: { backgroundColor: theme.colors.accent },
}));
