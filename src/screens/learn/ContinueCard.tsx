import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { findLessonToContinue, getLessonPosition } from "../../domain/learn/progress";
import { getLessons } from "../../state/content";
import { useRecords } from "../../state/lazyStore";
import { lessonProgressStore } from "../../state/progress";
import { PressableCard } from "../../ui/Card";
import { Icon } from "../../ui/Icon";
import { Notice } from "../../ui/Notice";
import { Text } from "../../ui/Text";
import { radius } from "../../ui/theme";
import { CATEGORIES } from "./categories";

export function ContinueCard(): ReactElement {
  const progressById = useRecords(lessonProgressStore);
  const lesson = findLessonToContinue(getLessons(), progressById);
  if (!lesson) {
    return (
      <Notice
        tone="success"
        icon="trophy"
        title="You finished the course"
        message="Keep it fresh with the question bank, or revisit any lesson."
      />
    );
  }

  const { lessonNumber } = getLessonPosition(getLessons(), lesson);
  const hasStarted = Object.keys(progressById).length > 0;
  return (
    <PressableCard
      isHighlighted
      onPress={() => router.push(`/lesson/${lesson.id}`)}
      style={styles.card}
    >
      <View style={styles.texts}>
        <Text variant="sectionLabel" color="accent">
          {hasStarted ? "Continue" : "Start here"}
        </Text>
        <Text variant="heading">{lesson.title}</Text>
        <Text variant="caption" color="textSecondary">
          {CATEGORIES[lesson.category].name} · lesson {lessonNumber} · {lesson.minutes} min
        </Text>
      </View>
      <View style={styles.playCircle}>
        <Icon name="play" size={18} color="textOnAccent" />
      </View>
    </PressableCard>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { flexDirection: "row", alignItems: "center", gap: 12 },
  texts: { flex: 1, gap: 4 },
  playCircle: {
    width: 38,
    height: 38,
    alignItems: "center",
    justifyContent: "center",
    paddingLeft: 2,
    borderRadius: radius.pill,
    backgroundColor: theme.colors.accent,
  },
}));
