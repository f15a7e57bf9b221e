import { useValue } from "@legendapp/state/react";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { SearchResultCard } from "../../components/SearchResultCard";
import { SearchResultList } from "../../components/SearchResultList";
import type { Bookmark } from "../../domain/library/bookmark";
import { createSearchEntry, type SearchEntry } from "../../domain/search";
import { bookmarkStore, removeBookmark, saveBookmark } from "../../state/bookmarks";
import { findLesson, findQuestion } from "../../state/content";
import { findProject } from "../../state/projects/projectStore";
import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";
import { IconButton } from "../../ui/IconButton";
import { runAction, showUndoToast } from "../../ui/overlays/toasts";
import { ScreenScrollView } from "../../ui/Screen";
import { CATEGORIES } from "../learn/categories";
import { openBookmark } from "./libraryNavigation";

const KIND_LABELS = { code: "Code", lesson: "Lesson", question: "Question" };
const KIND_ICONS = { code: "code-slash", lesson: "school", question: "help-circle" } as const;

type BookmarkRow = { bookmark: Bookmark; caption: string };

type BookmarkListProps = { query: string; onClearQuery: () => void };

export function BookmarkList({ query, onClearQuery }: BookmarkListProps): ReactElement {
  const entries = useValue(() =>
    Object.values(bookmarkStore.getRecords())
      .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt))
      .map(createBookmarkEntry),
  );
  if (entries.length === 0) {
    return (
      <ScreenScrollView>
        <EmptyState
          icon="bookmark"
          title="No bookmarks yet"
          message="Bookmark a lesson, a question or your own code to find it here."
        >
          <Button label="Browse lessons" onPress={() => router.navigate("/learn")} />
        </EmptyState>
      </ScreenScrollView>
    );
  }

  return (
    <SearchResultList
      entries={entries}
      query={query}
      noun="bookmark"
      getKey={({ bookmark }) => bookmark.id}
      onClearQuery={onClearQuery}
      renderEntry={(entry) => {
        const { bookmark, caption } = entry.item;
        return (
          <SearchResultCard
            icon={KIND_ICONS[bookmark.kind]}
            caption={caption}
            title={bookmark.label}
            entry={entry}
            isCode={bookmark.kind !== "lesson"}
            onPress={() => runAction("Could not open the bookmark", () => openBookmark(bookmark))}
            accessory={
              <IconButton
                icon="bookmark"
                label={`Remove bookmark ${bookmark.label}`}
                variant="plain"
                color="accent"
                onPress={() => removeBookmarkWithUndo(bookmark)}
              />
            }
          />
        );
      }}
    />
  );
}

function createBookmarkEntry(bookmark: Bookmark): SearchEntry<BookmarkRow> {
  const { origin, body } = describeTarget(bookmark);
  const caption = [KIND_LABELS[bookmark.kind], origin].filter(Boolean).join(" · ");
  return createSearchEntry({ bookmark, caption }, `${bookmark.label} ${caption}`, () => body ?? "");
}

function describeTarget(bookmark: Bookmark): { origin?: string; body?: string | null } {
  if (bookmark.projectId !== null) {
    return { origin: findProject(bookmark.projectId)?.name, body: bookmark.snippet };
  }
  if (bookmark.kind === "lesson") {
    const lesson = findLesson(bookmark.refId);
    return { origin: lesson && CATEGORIES[lesson.category].name, body: lesson?.summary };
  }
  const question = findQuestion(bookmark.refId);
  return { origin: question?.topic, body: question?.sample?.code };
}

function removeBookmarkWithUndo(bookmark: Bookmark): void {
  const restoreBookmark = (): void =>
    runAction("Could not restore the bookmark", () => saveBookmark(bookmark));
  runAction("Could not remove the bookmark", async () => {
    await removeBookmark(bookmark.id);
    showUndoToast("Bookmark removed", restoreBookmark);
  });
}
