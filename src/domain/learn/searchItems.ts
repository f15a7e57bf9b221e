import type { CategoryId, Content, Exercise, Lesson, Question } from "../content/types";
import type { Note } from "../library/note";
import { getNoteSearchEntry } from "../library/noteSearch";
import { createSearchEntry, type SearchEntry, stripMarkdown } from "../search";

export type SearchItem = { id: string; title: string } & (
  | { kind: "lesson"; category: CategoryId }
  | { kind: "question"; topic: string }
  | { kind: "exercise" | "note" }
);

type SearchSources = Omit<Content, "templates"> & { notes: Note[] };

export function createSearchEntries(sources: SearchSources): SearchEntry<SearchItem>[] {
  return [
    ...sources.lessons.map(createLessonEntry),
    ...sources.exercises.map(createExerciseEntry),
    ...sources.notes.map(createNoteEntry),
    ...sources.questions.map(createQuestionEntry),
  ];
}

function createLessonEntry({
  id,
  title,
  category,
  summary,
  bodyMd,
  samples,
}: Lesson): SearchEntry<SearchItem> {
  const texts = [summary, stripMarkdown(bodyMd), ...samples.map((sample) => sample.code)];
  return createEntry({ kind: "lesson", id, title, category }, texts);
}

function createExerciseEntry({ id, title, taskMd }: Exercise): SearchEntry<SearchItem> {
  return createEntry({ kind: "exercise", id, title }, [stripMarkdown(taskMd)]);
}

function createNoteEntry(note: Note): SearchEntry<SearchItem> {
  return { ...getNoteSearchEntry(note), item: { kind: "note", id: note.id, title: note.title } };
}

function createQuestionEntry({
  id,
  topic,
  prompt,
  detailMd,
  sample,
  answerMd,
}: Question): SearchEntry<SearchItem> {
  const item: SearchItem = { kind: "question", id, title: stripMarkdown(prompt), topic };
  const detail = stripMarkdown(detailMd);
  if (!sample) return createEntry(item, [detail, stripMarkdown(answerMd), topic]);
  // Code questions share a few prompts, which must not rank as titles, and an excerpt must not show their answer.
  return createSearchEntry(item, "", () => [detail, sample.code, item.title, topic].join(" "));
}

function createEntry(item: SearchItem, texts: string[]): SearchEntry<SearchItem> {
  return createSearchEntry(item, item.title, () => texts.join(" "));
}
