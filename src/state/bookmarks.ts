import { useValue } from "@legendapp/state/react";
import { randomUUID } from "expo-crypto";

import { type Bookmark, bookmarkSchema } from "../domain/library/bookmark";
import { createTaskQueue } from "../services/createTaskQueue";
import { createLazyStore } from "./lazyStore";

export const bookmarkStore = createLazyStore({
  directory: "bookmarks",
  schema: bookmarkSchema,
  label: "bookmark",
});

type BookmarkFields = Omit<Bookmark, "id" | "createdAt">;

type CodeTarget = {
  projectId: string;
  fileId: string;
  path: string;
  selection: { text: string; startLine: number } | null;
};

// Serializes additions, so that a double tap does not create a duplicate.
const enqueueTask = createTaskQueue();

/** Bookmarks a file or a selection in it. Does nothing if that bookmark exists. */
export function addCodeBookmark({ projectId, fileId, path, selection }: CodeTarget): Promise<void> {
  const snippet = selection?.text ?? null;
  const line = selection?.startLine ?? null;
  const label = line === null ? path : `${path}, line ${line}`;
  return enqueueTask(async () => {
    await bookmarkStore.loadData();
    const isBookmarked = listBookmarks().some(
      (other) => other.refId === fileId && other.snippet === snippet && other.line === line,
    );
    if (!isBookmarked)
      await addBookmark({ kind: "code", refId: fileId, projectId, snippet, line, label });
  });
}

export function toggleContentBookmark(
  kind: "lesson" | "question",
  refId: string,
  label: string,
): Promise<void> {
  return enqueueTask(async () => {
    await bookmarkStore.loadData();
    const bookmark = findBookmark(kind, refId);
    if (bookmark) await removeBookmark(bookmark.id);
    else await addBookmark({ kind, refId, label, projectId: null, snippet: null, line: null });
  });
}

/** The caller's screen must load `bookmarkStore`. */
export function useIsBookmarked(kind: Bookmark["kind"], refId: string): boolean {
  return useValue(() => findBookmark(kind, refId) !== undefined);
}

export function saveBookmark(bookmark: Bookmark): Promise<void> {
  return bookmarkStore.updateRecord(bookmark.id, () => bookmark);
}

export function removeBookmark(id: string): Promise<void> {
  return bookmarkStore.updateRecord(id, () => undefined);
}

export async function removeProjectBookmarks(projectId: string): Promise<void> {
  await bookmarkStore.loadData();
  const bookmarks = listBookmarks().filter((bookmark) => bookmark.projectId === projectId);
  await Promise.all(bookmarks.map(({ id }) => removeBookmark(id)));
}

function addBookmark(fields: BookmarkFields): Promise<void> {
  return saveBookmark({ ...fields, id: randomUUID(), createdAt: new Date().toISOString() });
}

function listBookmarks(): Bookmark[] {
  return Object.values(bookmarkStore.getRecords());
}

function findBookmark(kind: Bookmark["kind"], refId: string): Bookmark | undefined {
  return listBookmarks().find((bookmark) => bookmark.kind === kind && bookmark.refId === refId);
}
