import type { Lesson } from "../content/types";
import { ERROR_QUESTION, EXPLAIN_QUESTION } from "./questionTexts";

const TITLE_WEIGHT = 4;
const QUESTION_WEIGHT = 3;
/** Below this cosine similarity, the best lesson shares only incidental words with the answer. */
const MIN_SIMILARITY = 0.13;
/** A greeting or a refusal has too few words to compare. */
const MIN_ANSWER_LENGTH = 80;

type TermVector = Map<string, number>;
type LessonText = Pick<Lesson, "id" | "title" | "summary" | "bodyMd">;

/** Returns the id of the lesson closest to a question and its answer, or null when none is close. */
export type LessonMatcher = (question: string, answer: string) => string | null;

/** Indexes `lessons` by TF-IDF. */
export function createLessonMatcher(lessons: LessonText[]): LessonMatcher {
  const lessonTerms = lessons.map(({ id, title, summary, bodyMd }) => ({
    id,
    termCounts: countTerms(`${id} ${title} ${summary} `.repeat(TITLE_WEIGHT) + bodyMd),
  }));
  const lessonCountsByTerm = new Map<string, number>();
  for (const term of lessonTerms.flatMap(({ termCounts }) => [...termCounts.keys()])) {
    lessonCountsByTerm.set(term, (lessonCountsByTerm.get(term) ?? 0) + 1);
  }

  function createUnitVector(termCounts: TermVector): TermVector {
    const weights = [...termCounts].map(([term, count]): [string, number] => [
      term,
      Math.sqrt(count) * Math.log(lessons.length / (lessonCountsByTerm.get(term) ?? 1)),
    ]);
    const norm = Math.hypot(...weights.map(([, weight]) => weight)) || 1;
    return new Map(weights.map(([term, weight]) => [term, weight / norm]));
  }

  const index = lessonTerms.map(({ id, termCounts }) => ({
    id,
    vector: createUnitVector(termCounts),
  }));

  return (question, answer) => {
    if (answer.length < MIN_ANSWER_LENGTH) return null;
    const topic = [ERROR_QUESTION, EXPLAIN_QUESTION].includes(question) ? "" : question;
    const query = createUnitVector(countTerms(`${topic} `.repeat(QUESTION_WEIGHT) + answer));
    const [bestMatch] = index
      .map(({ id, vector }) => ({ id, similarity: computeDotProduct(query, vector) }))
      .sort((first, second) => second.similarity - first.similarity);
    return bestMatch && bestMatch.similarity >= MIN_SIMILARITY ? bestMatch.id : null;
  };
}

function countTerms(text: string): TermVector {
  const termCounts: TermVector = new Map();
  for (const word of text.toLowerCase().match(/[a-z]{3,}|==/g) ?? []) {
    const term = word.replace(/s$/, "");
    termCounts.set(term, (termCounts.get(term) ?? 0) + 1);
  }
  return termCounts;
}

function computeDotProduct(first: TermVector, second: TermVector): number {
  return [...first].reduce((sum, [term, weight]) => sum + weight * (second.get(term) ?? 0), 0);
}
