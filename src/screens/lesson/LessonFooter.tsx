import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { Exercise, Lesson } from "../../domain/content/types";
import { formatCount } from "../../domain/formatCount";
import { findNextLesson, getLessonExercises } from "../../state/content";
import { useRecords } from "../../state/lazyStore";
import {
  exerciseProgressStore,
  lessonProgressStore,
  setLessonCompleted,
} from "../../state/progress";
import { Button } from "../../ui/Button";
import { LinkCard } from "../../ui/LinkCard";
import { runAction } from "../../ui/overlays/toasts";
import { spacing } from "../../ui/theme";

export function LessonFooter({ lesson }: { lesson: Lesson }): ReactElement {
  const isCompleted = useRecords(lessonProgressStore)[lesson.id]?.isCompleted ?? false;
  const nextLesson = findNextLesson(lesson.id);

  function saveCompletion(value: boolean): void {
    runAction("Could not save your progress", () => setLessonCompleted(lesson.id, value));
  }

  function handleNextPress(): void {
    saveCompletion(true);
    if (nextLesson) router.replace(`/lesson/${nextLesson.id}`);
    else router.dismissTo("/learn");
  }

  return (
    <View style={styles.footer}>
      {getLessonExercises(lesson.id).map((exercise) => (
        <ExerciseCard key={exercise.id} exercise={exercise} />
      ))}
      <Button
        size="large"
        label={nextLesson ? `Next: ${nextLesson.title}` : "Finish"}
        onPress={handleNextPress}
      />
      <Button
        variant="plain"
        label={isCompleted ? "Mark as not done" : "Mark as done"}
        onPress={() => saveCompletion(!isCompleted)}
      />
    </View>
  );
}

function ExerciseCard({ exercise }: { exercise: Exercise }): ReactElement {
  const isSolved = useRecords(exerciseProgressStore)[exercise.id]?.isSolved ?? false;
  const details = `${formatCount(exercise.checks.length, "check")} · about ${exercise.minutes} min`;
  return (
    <LinkCard
      icon={isSolved ? "checkmark-circle" : "barbell"}
      title={`Exercise: ${exercise.title}`}
      subtitle={isSolved ? "Solved" : details}
      onPress={() => router.push(`/exercise/${exercise.id}`)}
    />
  );
}

const styles = StyleSheet.create({ footer: { gap: spacing.betweenCards, marginTop: 8 } });
