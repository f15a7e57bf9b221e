import { z } from "zod";

import { DIFFICULTIES, type Question } from "../content/types";
import { isJavaVersionAtLeast, javaVersionSchema } from "../javaVersion";
import {
  type ProgressById,
  QUESTION_MARKS,
  type QuestionMark,
  type QuestionProgress,
} from "./progress";

const MAX_SESSION_QUESTION_COUNT = 20;

/** An absent field accepts any value. The filter is parsed from a URL, so an invalid field is dropped. */
export const questionFilterSchema = z.object({
  topic: z.string().optional().catch(undefined),
  difficulty: z.enum(DIFFICULTIES).optional().catch(undefined),
  /** Excludes the questions that need a newer version. */
  javaVersion: javaVersionSchema.optional().catch(undefined),
  mark: z.enum(QUESTION_MARKS).optional().catch(undefined),
});

export type QuestionFilter = z.infer<typeof questionFilterSchema>;

interface TopicGroup {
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
      (topic === undefined || question.topic === topic) &&
      (difficulty === undefined || question.difficulty === difficulty) &&
      (javaVersion === undefined || isJavaVersionAtLeast(javaVersion, question.javaVersion)) &&
      (mark === undefined || getMark(question, progressById) === mark),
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

/**
 * Takes unmarked questions first and known ones last, so that a session continues the previous one.
 * Within a mark, the oldest `markedAt` comes first and topics alternate.
 */
export function selectSessionQuestions(
  questions: Question[],
  progressById: ProgressByQuestionId,
): Question[] {
  const getMarkedTime = ({ id }: Question): number =>
    Date.parse(progressById[id]?.markedAt ?? "") || 0;
  const orderedQuestions = groupByTopic(questions)
    .flatMap((group) => group.questions.map((question, index) => ({ question, index })))
    .sort(
      (first, second) =>
        getMarkedTime(first.question) - getMarkedTime(second.question) ||
        first.index - second.index,
    )
    .map(({ question }) => question);
  return ["none", "review", "known"]
    .flatMap((mark) =>
      orderedQuestions.filter((question) => getMark(question, progressById) === mark),
    )
    .slice(0, MAX_SESSION_QUESTION_COUNT);
}

function getMark(question: Question, progressById: ProgressByQuestionId): QuestionMark {
  return progressById[question.id]?.mark ?? "none";
}
