import { z } from "zod";

import type { Lesson } from "../content/types";

export const QUESTION_MARKS = ["none", "known", "review"] as const;

export type QuestionMark = (typeof QUESTION_MARKS)[number];

export const lessonProgressSchema = z.object({
  /** The lesson's id. */
  id: z.string(),
  isCompleted: z.boolean(),
  openedAt: z.iso.datetime(),
});

export type LessonProgress = z.infer<typeof lessonProgressSchema>;

export const exerciseProgressSchema = z.object({
  /** The exercise's id. */
  id: z.string(),
  isSolved: z.boolean(),
  revealedHintCount: z.number().int(),
  isSolutionRevealed: z.boolean(),
});

export type ExerciseProgress = z.infer<typeof exerciseProgressSchema>;

export const INITIAL_EXERCISE_PROGRESS: Omit<ExerciseProgress, "id"> = {
  isSolved: false,
  revealedHintCount: 0,
  isSolutionRevealed: false,
};

export const questionProgressSchema = z.object({
  /** The question's id. */
  id: z.string(),
  mark: z.enum(QUESTION_MARKS),
  markedAt: z.iso.datetime(),
});

export type QuestionProgress = z.infer<typeof questionProgressSchema>;

export type ProgressById<Progress> = Record<string, Progress | undefined>;

/**
 * Returns the last opened lesson if it is unfinished, else the next unfinished one after it, else
 * the first unfinished one. Undefined means that the course is complete.
 */
export function findLessonToContinue(
  lessons: Lesson[],
  progressById: ProgressById<LessonProgress>,
): Lesson | undefined {
  const openedTimes = lessons.map((lesson) => progressById[lesson.id]?.openedAt ?? "");
  const lastOpenedIndex = openedTimes.indexOf([...openedTimes].sort().at(-1) ?? "");
  return [...lessons.slice(lastOpenedIndex), ...lessons].find(
    (lesson) => !progressById[lesson.id]?.isCompleted,
  );
}

export function countCompletedLessons(
  lessons: Lesson[],
  progressById: ProgressById<LessonProgress>,
): number {
  return lessons.filter((lesson) => progressById[lesson.id]?.isCompleted).length;
}

/** Returns the lesson's number within its category, counted from 1, and the category's size. */
export function getLessonPosition(
  lessons: Lesson[],
  lesson: Lesson,
): { lessonNumber: number; lessonCount: number } {
  const siblings = lessons.filter(({ category }) => category === lesson.category);
  return { lessonNumber: siblings.indexOf(lesson) + 1, lessonCount: siblings.length };
}
