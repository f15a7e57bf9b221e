import { router } from "expo-router";

import { getRequiredFileName } from "../../domain/java/sourceFile";
import { needsMainWrapper, wrapInMain } from "../../domain/java/wrapInMain";
import { createUniqueProjectName, validateProjectName } from "../../domain/projectName";
import { ensureProjectAllowed } from "../../state/limits";
import { matchQuickRunFileName } from "../../state/projects/fileActions";
import { duplicateProject } from "../../state/projects/projectActions";
import {
  getLoadedFiles,
  getProject,
  listProjectNames,
  listProjects,
} from "../../state/projects/projectStore";
import { promptForText } from "../../ui/overlays/dialogs";
import { showToast } from "../../ui/overlays/toasts";
import type { WorkspaceState } from "./useWorkspace";

function getSnippet({ projectId }: WorkspaceState): string {
  return getLoadedFiles(projectId)[0]?.content ?? "";
}

/** Replaces the snippet with `transform(snippet)` as one undoable edit. */
export async function transformSnippet(
  workspace: WorkspaceState,
  transform: (snippet: string) => string,
): Promise<void> {
  const { editorRef, activeFile } = workspace;
  if (!activeFile) return;
  await editorRef.current?.flush();
  const snippet = getSnippet(workspace);
  await editorRef.current?.applyEdits(activeFile.id, [
    { from: 0, to: snippet.length, insert: transform(snippet) },
  ]);
}

export function wrapSnippetInMain(workspace: WorkspaceState): Promise<void> {
  const { javaVersion } = getProject(workspace.projectId);
  return transformSnippet(workspace, (snippet) => wrapInMain(snippet, javaVersion));
}

/** Moves Quick Run's bare statements into a main method. Does nothing for any other code. */
export async function wrapBareStatements(workspace: WorkspaceState): Promise<void> {
  if (workspace.kind === "quickRun" && needsMainWrapper(getSnippet(workspace))) {
    await wrapSnippetInMain(workspace);
  }
}

function suggestProjectName(workspace: WorkspaceState): string {
  if (workspace.kind !== "quickRun")
    return getProject(workspace.projectId).name.replace(/\.java$/, "");
  const className = getRequiredFileName(getSnippet(workspace)).replace(/\.java$/, "");
  return className === "Main" ? "My Snippet" : className;
}

/** Copies Quick Run or a sample into a listed project, whose editor replaces this one. */
export async function saveAsProject(workspace: WorkspaceState): Promise<void> {
  if (!ensureProjectAllowed(listProjects().length)) return;
  await workspace.editorRef.current?.flush();
  const name = await promptForText({
    title: "Save as project",
    label: "Name",
    confirmLabel: "Save",
    initialValue: createUniqueProjectName(suggestProjectName(workspace), listProjectNames()),
    validate: (value) => validateProjectName(value, listProjectNames()),
  });
  if (name === null) return;
  matchQuickRunFileName(workspace.projectId);
  const { id } = await duplicateProject(workspace.projectId, name);
  router.replace({ pathname: "/editor/[projectId]", params: { projectId: id } });
  showToast("Saved to Projects");
}
