import { removeProjectBookmarks } from "./bookmarks";
import { unlinkProjectNotes } from "./notes";
import { projectDeletions } from "./projects/projectStore";

/** Deleting a project deletes its code bookmarks and unlinks its notes. */
export function addLibraryCleanupTrigger(): void {
  projectDeletions.subscribe(({ id }) =>
    Promise.all([removeProjectBookmarks(id), unlinkProjectNotes(id)]),
  );
}
