import { randomUUID } from "expo-crypto";
import { router } from "expo-router";

import { type Bookmark, findBookmarkLine } from "../../domain/library/bookmark";
import type { NoteLink } from "../../domain/library/note";
import type { SourceFile } from "../../domain/project";
import { removeBookmark } from "../../state/bookmarks";
import { NOTE_STORES, noteDraftStore, noteStore } from "../../state/notes";
import { findProject, loadProjectFiles } from "../../state/projects/projectStore";
import { confirmAction } from "../../ui/overlays/dialogs";
import { runAction, showToast } from "../../ui/overlays/toasts";

/** Opens a blank note with `link`, or the unsaved note that was begun for the same target. */
export function openNewNote({ linkKind, linkId, linkProjectId }: NoteLink): void {
  runAction("Could not open a new note", async () => {
    await Promise.all(NOTE_STORES.map((store) => store.loadData()));
    const draft = Object.values(noteDraftStore.getRecords()).find(
      (other) => linkId !== null && other.linkId === linkId && !noteStore.getRecords()[other.id],
    );
    const linkParams = linkId === null ? {} : { linkKind, linkId };
    router.push({
      pathname: "/note/[noteId]",
      params: {
        noteId: draft?.id ?? randomUUID(),
        ...linkParams,
        ...(linkProjectId !== null && { linkProjectId }),
      },
    });
  });
}

export async function openNoteLink({ linkKind, linkId, linkProjectId }: NoteLink): Promise<void> {
  if (linkKind === "lesson") return router.push(`/lesson/${linkId}`);
  if (linkKind === "project") return router.push(`/editor/${linkId}`);
  const file = await findSourceFile(linkProjectId, linkId);
  if (file) openSourceFile(file, 1);
  else showToast("That file was deleted", { isError: true });
}

export async function openBookmark(bookmark: Bookmark): Promise<void> {
  if (bookmark.kind !== "code") return router.push(`/${bookmark.kind}/${bookmark.refId}`);
  const file = await findSourceFile(bookmark.projectId, bookmark.refId);
  if (file) return openSourceFile(file, findBookmarkLine(bookmark, file.content));

  const isConfirmed = await confirmAction({
    title: "That file was deleted",
    message: `The bookmark “${bookmark.label}” has nothing to open.`,
    confirmLabel: "Remove bookmark",
    isDestructive: true,
  });
  if (isConfirmed) await removeBookmark(bookmark.id);
}

async function findSourceFile(
  projectId: string | null,
  fileId: string | null,
): Promise<SourceFile | undefined> {
  if (projectId === null || !findProject(projectId)) return undefined;
  return (await loadProjectFiles(projectId)).find((file) => file.id === fileId);
}

function openSourceFile({ projectId, id: fileId }: SourceFile, line: number): void {
  router.push({ pathname: "/editor/[projectId]", params: { projectId, fileId, line } });
}
