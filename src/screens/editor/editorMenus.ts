import { JAVA_VERSIONS } from "../../domain/javaVersion";
import { updateProject } from "../../state/projects/projectActions";
import { getProject } from "../../state/projects/projectStore";
import { canRestoreSample, restoreSample } from "../../state/projects/scratchProjects";
import { findRunRecord } from "../../state/runs/runStore";
import { settings$, updateSettings } from "../../state/settings";
import { confirmAction, type MenuAction, showMenu } from "../../ui/overlays/dialogs";
import { runAction, showUndoToast } from "../../ui/overlays/toasts";
import { openNewNote } from "../library/libraryNavigation";
import { promptToRenameProject } from "../projects/projectCommands";
import { saveAsProject, transformSnippet } from "./quickRunCommands";
import type { WorkspaceState } from "./useWorkspace";

export function showVersionMenu(projectId: string): void {
  const currentVersion = getProject(projectId).javaVersion;
  showMenu(
    "Java version",
    JAVA_VERSIONS.map((javaVersion) => ({
      label: `Java ${javaVersion}`,
      subtitle: javaVersion === currentVersion ? "In use" : undefined,
      icon: javaVersion === currentVersion ? "checkmark-circle" : "ellipse-outline",
      onPress: () => updateProject(projectId, { javaVersion }),
    })),
  );
}

async function clearSnippet(workspace: WorkspaceState): Promise<void> {
  await transformSnippet(workspace, () => "");
  showUndoToast("Cleared", () => workspace.editorRef.current?.runCommand("undo"));
}

async function confirmAndRestoreSample(projectId: string): Promise<void> {
  const isConfirmed = await confirmAction({
    title: "Restore the original code?",
    message: "Your changes to this sample will be lost.",
    confirmLabel: "Restore",
    isDestructive: true,
  });
  if (isConfirmed) restoreSample(projectId);
}

function listProjectActions(workspace: WorkspaceState): MenuAction[] {
  const renameAction: MenuAction = {
    label: "Rename project",
    icon: "pencil-outline",
    onPress: () =>
      runAction("Could not rename the project", () =>
        promptToRenameProject(getProject(workspace.projectId)),
      ),
  };
  const saveAction: MenuAction = {
    label: "Save as project",
    icon: "folder-outline",
    onPress: () => runAction("Could not save the project", () => saveAsProject(workspace)),
  };
  const clearAction: MenuAction = {
    label: "Clear code",
    icon: "trash-outline",
    onPress: () => runAction("Could not clear the code", () => clearSnippet(workspace)),
  };
  const noteAction: MenuAction = {
    label: "Add note",
    icon: "create-outline",
    onPress: () =>
      openNewNote({
        linkKind: "project",
        linkId: workspace.projectId,
        linkProjectId: workspace.projectId,
      }),
  };
  if (workspace.kind === "project") return [noteAction, renameAction];
  if (workspace.kind === "quickRun") return [saveAction, clearAction];
  const restoreAction: MenuAction = {
    label: "Restore original",
    icon: "refresh",
    onPress: () =>
      runAction("Could not restore the sample", () => confirmAndRestoreSample(workspace.projectId)),
  };
  return canRestoreSample(workspace.projectId) ? [saveAction, restoreAction] : [saveAction];
}

/** `onShowConsole` is null where the console is already on screen. */
export function showEditorMenu(
  workspace: WorkspaceState,
  onShowConsole: (() => void) | null,
): void {
  const { projectId, editorRef } = workspace;
  const isWordWrapEnabled = settings$.isWordWrapEnabled.peek();
  const consoleActions: MenuAction[] =
    onShowConsole && findRunRecord(projectId)
      ? [{ label: "Show last run", icon: "terminal-outline", onPress: onShowConsole }]
      : [];

  editorRef.current?.blur();
  showMenu(getProject(projectId).name, [
    ...consoleActions,
    { label: "Find and replace", icon: "search", onPress: () => editorRef.current?.openFind() },
    {
      label: "Re-indent file",
      icon: "reorder-three-outline",
      onPress: () => editorRef.current?.runCommand("reindentFile"),
    },
    {
      label: isWordWrapEnabled ? "Turn word wrap off" : "Turn word wrap on",
      icon: "return-down-back",
      onPress: () => updateSettings({ isWordWrapEnabled: !isWordWrapEnabled }),
    },
    ...listProjectActions(workspace),
  ]);
}
