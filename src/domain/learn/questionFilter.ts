import type { Difficulty, Question } from "../content/types";
import { isJavaVersionAtLeast, type JavaVersion } from "../javaVersion";
import type { ProgressById, QuestionMark, QuestionProgress } from "./progress";

/** Null accepts any value. */
export interface QuestionFilter {
  topic: string | null;
  difficulty: Difficulty | null;
  /** Leaves out the questions that need a newer version. */
  javaVersion: JavaVersion | null;
  mark: QuestionMark | null;
}

export const EMPTY_QUESTION_FILTER: QuestionFilter = {
  topic: null,
  difficulty: null,
  javaVersion: null,
  mark: null,
};

export interface TopicGroup {
  topic: string;
  questions: Question[];
}

type ProgressByQuestionId = ProgressById<QuestionProgress>;

export function filterQuestions(
  questions: Question[],
  { topic, difficulty, javaVersion, mark }: QuestionFilter,
  progressById: ProgressByQuestionId,
): Question[] {
  return questions.filter(
    (question) =>
      (topic === null || question.topic === topic) &&
      (difficulty === null || question.difficulty === difficulty) &&
      (javaVersion === null || isJavaVersionAtLeast(javaVersion, question.javaVersion)) &&
      (mark === null || getMark(question, progressById) === mark),
  );
}

export function countMarks(
  questions: Question[],
  progressById: ProgressByQuestionId,
): Record<QuestionMark, number> {
  const counts = { none: 0, known: 0, review: 0 };
  for (const question of questions) counts[getMark(question, progressById)] += 1;
  return counts;
}

export function groupByTopic(questions: Question[]): TopicGroup[] {
  const topics = [...new Set(questions.map((question) => question.topic))];
  return topics.map((topic) => ({
    topic,
    questions: questions.filter((question) => question.topic === topic),
  }));
}

/** Puts unmarked questions first and known ones last, so that a new session continues the last. */
export function orderForPractice(
  questions: Question[],
  progressById: ProgressByQuestionId,
): Question[] {
  return ["none", "review", "known"].flatMap((mark) =>
    questions.filter((question) => getMark(question, progressById) === mark),
  );
}

function getMark(question: Question, progressById: ProgressByQuestionId): QuestionMark {
  return progressById[question.id]?.mark ?? "none";
}
