import type { EditorSelection } from "../../components/CodeEditor/CodeEditor";
import { addCodeBookmark } from "../../state/bookmarks";
import { playLightHaptic } from "../../ui/haptics";
import { runAction, showToast } from "../../ui/overlays/toasts";
import type { WorkspaceState } from "./useWorkspace";

/** Bookmarks `selection`, or the whole file when it is null. */
export function bookmarkActiveFile(
  { projectId, activeFile }: WorkspaceState,
  selection: EditorSelection | null,
): void {
  if (!activeFile) return;
  runAction("Could not add the bookmark", async () => {
    await addCodeBookmark({ projectId, fileId: activeFile.id, path: activeFile.path, selection });
    playLightHaptic();
    showToast("Bookmarked in your Library");
  });
}
