import { router } from "expo-router";

import type { RunConsoleActions } from "../../components/RunConsole/actions";
import type { QuickFix } from "../../domain/explanations/explanation";
import { moveEntry } from "../../state/projects/fileActions";
import { updateProject } from "../../state/projects/projectActions";
import { getProject } from "../../state/projects/projectStore";
import { playLightHaptic } from "../../ui/haptics";
import { runAction, showToast, showUndoToast } from "../../ui/overlays/toasts";
import { showMainClassMenu } from "./mainClassCommands";
import type { RunControls } from "./useRunControls";
import type { WorkspaceState } from "./useWorkspace";

type AppliedFix = { message: string; undoFix: () => void };

async function applyFix(
  { projectId, files, editorRef, openFile }: WorkspaceState,
  fix: QuickFix,
): Promise<AppliedFix> {
  switch (fix.kind) {
    case "editText": {
      const file = files.find(({ path }) => path === fix.path);
      if (!file) throw new Error(`the fix names ${fix.path}, which is not in the project`);
      openFile(file.id);
      await editorRef.current?.applyEdits(file.id, fix.edits);
      return { message: "Fix applied", undoFix: () => editorRef.current?.runCommand("undo") };
    }
    case "renameFile":
      moveEntry(projectId, fix.path, fix.newPath);
      return {
        message: `Renamed to ${fix.newPath}`,
        undoFix: () => moveEntry(projectId, fix.newPath, fix.path),
      };
    case "switchVersion": {
      const { javaVersion } = getProject(projectId);
      updateProject(projectId, { javaVersion: fix.javaVersion });
      return {
        message: `Switched to Java ${fix.javaVersion}`,
        undoFix: () => updateProject(projectId, { javaVersion }),
      };
    }
  }
}

export function createConsoleActions(
  workspace: WorkspaceState,
  controls: RunControls,
  onAskAssistant: RunConsoleActions["onAskAssistant"],
): RunConsoleActions {
  const { projectId, files, editorRef, openFile } = workspace;
  return {
    onRun: controls.requestRun,
    onAskAssistant,
    onAddInput: () => controls.setSettingsMode("addInput"),
    onSetMainClass: () => showMainClassMenu(projectId, controls.requestRun),
    onOpenLesson: (lessonId) =>
      router.push({ pathname: "/lesson/[lessonId]", params: { lessonId } }),
    onJump({ path, line, column }) {
      const file = files.find((other) => other.path === path);
      if (!file) return showToast(`${path} is no longer in this project.`, { isError: true });
      openFile(file.id);
      editorRef.current?.revealPosition(file.id, line, column);
      editorRef.current?.focus();
    },
    onApplyFix: (fix) =>
      runAction("Could not apply the fix", async () => {
        const { message, undoFix } = await applyFix(workspace, fix);
        playLightHaptic();
        showUndoToast(message, undoFix);
      }),
  };
}
