import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";

import { StoreLoader } from "../../components/StoreLoader";
import type { Exercise } from "../../domain/content/types";
import { findExercise } from "../../state/content";
import { createAttemptLoader } from "../../state/exercises";
import { PROGRESS_STORES } from "../../state/progress";
import { Screen } from "../../ui/Screen";
import { StackHeader } from "../../ui/StackHeader";
import { MissingContentScreen } from "../learn/MissingContentScreen";
import { ExerciseWorkspace } from "./ExerciseWorkspace";

export function ExerciseScreen(): ReactElement {
  const { exerciseId } = useLocalSearchParams<{ exerciseId: string }>();
  const exercise = findExercise(exerciseId);
  if (!exercise) return <MissingContentScreen noun="exercise" />;
  return <ExerciseLoader key={exercise.id} exercise={exercise} />;
}

function ExerciseLoader({ exercise }: { exercise: Exercise }): ReactElement {
  const [stores] = useState(() => [...PROGRESS_STORES, createAttemptLoader(exercise)]);
  return (
    <Screen>
      <StoreLoader stores={stores} fallbackHeader={<StackHeader title={exercise.title} />}>
        <ExerciseWorkspace exercise={exercise} />
      </StoreLoader>
    </Screen>
  );
}
