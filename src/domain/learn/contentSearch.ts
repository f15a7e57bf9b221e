import type { Content, Exercise, Lesson, Question } from "../content/types";
import { createSearchEntry, type SearchEntry, stripMarkdown } from "../search";

export interface ContentItem {
  kind: "lesson" | "exercise" | "question";
  id: string;
  title: string;
  /** The lesson's category id or the question's topic. Empty for an exercise. */
  group: string;
}

export function createContentEntries({
  lessons,
  exercises,
  questions,
}: Omit<Content, "templates">): SearchEntry<ContentItem>[] {
  return [
    ...lessons.map(createLessonEntry),
    ...exercises.map(createExerciseEntry),
    ...questions.map(createQuestionEntry),
  ];
}

function createLessonEntry({ id, title, category, summary, bodyMd, samples }: Lesson) {
  const texts = [summary, stripMarkdown(bodyMd), ...samples.map((sample) => sample.code)];
  return createContentEntry({ kind: "lesson", id, title, group: category }, texts);
}

function createExerciseEntry({ id, title, taskMd }: Exercise) {
  return createContentEntry({ kind: "exercise", id, title, group: "" }, [stripMarkdown(taskMd)]);
}

function createQuestionEntry({ id, topic, prompt, detailMd, sample, answerMd }: Question) {
  const texts = [stripMarkdown(detailMd), sample?.code ?? "", stripMarkdown(answerMd), topic];
  const title = stripMarkdown(prompt);
  return createContentEntry({ kind: "question", id, title, group: topic }, texts);
}

function createContentEntry(item: ContentItem, texts: string[]): SearchEntry<ContentItem> {
  return createSearchEntry(item, item.title, texts.join(" "));
}
