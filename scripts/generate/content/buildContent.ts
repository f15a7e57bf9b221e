import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { CATEGORY_IDS, type Content, type Lesson } from "../../../src/domain/content/types";
import type { FileContent } from "../../../src/domain/project";
import { getErrorMessage } from "../../support/errors";
import { parseDiagram } from "./diagrams";
import { parseExercise } from "./exercises";
import { parseLesson } from "./lessons";
import { parseQuestions } from "./questions";
import { runWithLocation } from "./source";
import { parseTemplate } from "./templates";

const CONTENT_DIRECTORY = path.resolve(__dirname, "../../../content");

/**
 * Parses the sources whose path contains one of `pathFilters`, or all of them when there is no
 * filter. A file with an error is omitted from `content` and reported in `errors`.
 */
export function buildContent(pathFilters: string[] = []): { content: Content; errors: string[] } {
  const errors: string[] = [];

  function parseFiles<Item>(
    directory: string,
    suffix: RegExp,
    parseFile: (sourcePath: string, text: string) => Item | Item[],
  ): Item[] {
    return listFiles(directory, suffix)
      .map((relativePath) => `${directory}/${relativePath}`)
      .filter((sourcePath) => matchesFilters(sourcePath, pathFilters))
      .flatMap((sourcePath) => {
        try {
          return parseFile(sourcePath, readSource(sourcePath));
        } catch (error) {
          errors.push(`content/${sourcePath}: ${getErrorMessage(error)}`);
          return [];
        }
      });
  }

  const content: Content = {
    lessons: parseFiles("lessons", /\.md$/, (sourcePath, text) =>
      parseLesson(sourcePath, text, loadDiagram),
    ).sort((first, second) => getCategoryIndex(first) - getCategoryIndex(second)),
    exercises: parseFiles("exercises", /\.md$/, parseExercise),
    questions: parseFiles("questions", /\.md$/, (_, text) => parseQuestions(text)),
    templates: parseFiles("templates", /template\.yaml$/, (sourcePath, text) =>
      parseTemplate(sourcePath, text, readTemplateFiles(path.posix.dirname(sourcePath))),
    ),
  };

  errors.push(...findDuplicateIds(content));
  if (pathFilters.length === 0) errors.push(...findUnknownLessonIds(content));
  return { content, errors };
}

function matchesFilters(sourcePath: string, pathFilters: string[]): boolean {
  return (
    pathFilters.length === 0 ||
    pathFilters.some((filter) => `content/${sourcePath}`.includes(filter))
  );
}

function listFiles(directory: string, suffix: RegExp): string[] {
  const absolutePath = path.join(CONTENT_DIRECTORY, directory);
  if (!existsSync(absolutePath)) return [];
  return readdirSync(absolutePath, { recursive: true, encoding: "utf8" })
    .filter((relativePath) => suffix.test(relativePath))
    .sort(new Intl.Collator("en", { numeric: true }).compare);
}

function readSource(sourcePath: string): string {
  return readFileSync(path.join(CONTENT_DIRECTORY, sourcePath), "utf8");
}

function readTemplateFiles(directory: string): FileContent[] {
  return listFiles(directory, /\.(java|txt)$/).map((relativePath) => ({
    path: relativePath,
    content: readSource(`${directory}/${relativePath}`),
  }));
}

function loadDiagram(diagramId: string): string {
  const sourcePath = `diagrams/${diagramId}.svg`;
  return runWithLocation(sourcePath, () => parseDiagram(readSource(sourcePath)));
}

function getCategoryIndex(lesson: Lesson): number {
  return CATEGORY_IDS.indexOf(lesson.category);
}

function findDuplicateIds(content: Content): string[] {
  return Object.entries(content).flatMap(([name, items]: [string, { id: string }[]]) =>
    items
      .filter((item, index) => items.findIndex(({ id }) => id === item.id) < index)
      .map(({ id }) => `content/${name}: the id ${id} is used twice`),
  );
}

function findUnknownLessonIds({ lessons, exercises }: Content): string[] {
  return exercises
    .filter(({ lessonId }) => !lessons.some(({ id }) => id === lessonId))
    .map(({ id, lessonId }) => `content/exercises/${id}.md: no lesson has the id ${lessonId}`);
}
