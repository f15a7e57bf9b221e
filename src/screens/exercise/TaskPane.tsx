import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { CodeBlock } from "../../components/CodeBlock/CodeBlock";
import { Markdown } from "../../components/Markdown/Markdown";
import type { Exercise } from "../../domain/content/types";
import { formatCount } from "../../domain/formatCount";
import { type ExerciseProgress, INITIAL_EXERCISE_PROGRESS } from "../../domain/learn/progress";
import { useRecords } from "../../state/lazyStore";
import { exerciseProgressStore, updateExerciseProgress } from "../../state/progress";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { Chip } from "../../ui/Chip";
import { confirmAction } from "../../ui/overlays/dialogs";
import { runAction } from "../../ui/overlays/toasts";
import { ScreenFooter, ScreenScrollView } from "../../ui/Screen";
import { Text } from "../../ui/Text";

type TaskPaneProps = { exercise: Exercise; onStart?: () => void };

export function TaskPane({ exercise, onStart }: TaskPaneProps): ReactElement {
  const { hintsMd } = exercise;
  const { isSolved, revealedHintCount, isSolutionRevealed } =
    useRecords(exerciseProgressStore)[exercise.id] ?? INITIAL_EXERCISE_PROGRESS;

  function saveProgress(changes: Partial<ExerciseProgress>): void {
    runAction("Could not save your progress", () => updateExerciseProgress(exercise.id, changes));
  }

  async function revealSolution(): Promise<void> {
    const isConfirmed =
      isSolved ||
      (await confirmAction({
        title: "Show the solution?",
        message: "You learn the most by trying first. Your own code stays as it is.",
        confirmLabel: "Show",
      }));
    if (isConfirmed) saveProgress({ isSolutionRevealed: true });
  }

  return (
    <>
      <ScreenScrollView>
        <Text role="heading" variant="pageTitle">
          {exercise.title}
        </Text>
        <View style={styles.row}>
          {isSolved && <Chip label="Solved" icon="checkmark" tone="success" />}
          <Chip label={formatCount(exercise.checks.length, "check")} />
          <Chip label={`About ${exercise.minutes} min`} />
        </View>
        <Markdown source={exercise.taskMd} />
        {hintsMd.slice(0, revealedHintCount).map((hintMd, index) => (
          <Card key={index} style={styles.hint}>
            <Text role="heading" variant="sectionLabel" color="accent">
              Hint {index + 1} of {hintsMd.length}
            </Text>
            <Markdown source={hintMd} />
          </Card>
        ))}
        {isSolutionRevealed && (
          <CodeBlock title="One solution" code={exercise.solution.trimEnd()} />
        )}
        <View style={styles.row}>
          {revealedHintCount < hintsMd.length && (
            <Button
              variant="secondary"
              icon="bulb-outline"
              label={revealedHintCount === 0 ? "Show a hint" : "Next hint"}
              onPress={() => saveProgress({ revealedHintCount: revealedHintCount + 1 })}
            />
          )}
          <Button
            variant="plain"
            label={isSolutionRevealed ? "Hide solution" : "Show solution"}
            onPress={() =>
              isSolutionRevealed
                ? saveProgress({ isSolutionRevealed: false })
                : runAction("Could not show the solution", revealSolution)
            }
          />
        </View>
      </ScreenScrollView>
      {onStart && (
        <ScreenFooter>
          <Button size="large" icon="code-slash" label="Write the code" onPress={onStart} />
        </ScreenFooter>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  hint: { gap: 6 },
});
