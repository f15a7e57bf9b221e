import { z } from "zod";

import { getLineNumber } from "../lineNumber";

export const bookmarkSchema = z.object({
  id: z.string(),
  kind: z.enum(["code", "lesson", "question"]),
  /** The id of the source file, lesson or question. */
  refId: z.string(),
  /** Set for the kind "code". */
  projectId: z.string().nullable(),
  /** The selected code. Null when the bookmark is not about a selection. */
  snippet: z.string().nullable(),
  /** Where `snippet` started when it was bookmarked, counted from 1. */
  line: z.number().int().nullable(),
  label: z.string(),
  createdAt: z.iso.datetime(),
});

export type Bookmark = z.infer<typeof bookmarkSchema>;

/**
 * Returns the line where the snippet starts in `content` now: the occurrence nearest to the
 * bookmarked line, or that line itself when the snippet was edited.
 */
export function findBookmarkLine(
  { snippet, line }: Pick<Bookmark, "snippet" | "line">,
  content: string,
): number {
  if (!snippet || line === null) return 1;
  const bookmarkedOffset = content.split("\n", line - 1).join("\n").length;
  const [nearestLine] = [
    content.indexOf(snippet, bookmarkedOffset),
    content.lastIndexOf(snippet, bookmarkedOffset),
  ]
    .filter((offset) => offset >= 0)
    .map((offset) => getLineNumber(content, offset))
    .sort((first, second) => Math.abs(first - line) - Math.abs(second - line));
  return nearestLine ?? Math.min(line, getLineNumber(content, content.length));
}
