import {
  type ExerciseProgress,
  exerciseProgressSchema,
  INITIAL_EXERCISE_PROGRESS,
  lessonProgressSchema,
  type QuestionMark,
  questionProgressSchema,
} from "../domain/learn/progress";
import { createLazyStore } from "./lazyStore";

export const lessonProgressStore = createLazyStore({
  directory: "lesson-progress",
  schema: lessonProgressSchema,
  label: "lesson's progress",
});

export const exerciseProgressStore = createLazyStore({
  directory: "exercise-progress",
  schema: exerciseProgressSchema,
  label: "exercise's progress",
});

export const questionProgressStore = createLazyStore({
  directory: "question-progress",
  schema: questionProgressSchema,
  label: "question's mark",
});

export const PROGRESS_STORES = [lessonProgressStore, exerciseProgressStore, questionProgressStore];

export function recordLessonOpened(id: string): Promise<void> {
  return lessonProgressStore.updateRecord(id, (current) => ({
    id,
    isCompleted: current?.isCompleted ?? false,
    openedAt: new Date().toISOString(),
  }));
}

export function setLessonCompleted(id: string, isCompleted: boolean): Promise<void> {
  return lessonProgressStore.updateRecord(id, (current) => ({
    id,
    isCompleted,
    openedAt: current?.openedAt ?? new Date().toISOString(),
  }));
}

export function updateExerciseProgress(
  id: string,
  changes: Partial<Omit<ExerciseProgress, "id">>,
): Promise<void> {
  return exerciseProgressStore.updateRecord(id, (current) => ({
    id,
    ...INITIAL_EXERCISE_PROGRESS,
    ...current,
    ...changes,
  }));
}

export function setQuestionMark(id: string, mark: QuestionMark): Promise<void> {
  return questionProgressStore.updateRecord(id, () => ({
    id,
    mark,
    markedAt: new Date().toISOString(),
  }));
}
