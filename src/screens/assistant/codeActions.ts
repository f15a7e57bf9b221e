import { when } from "@legendapp/state";
import { router } from "expo-router";

import { getRequiredFileName, getRequiredPath } from "../../domain/java/sourceFile";
import { activeEditor$, getActiveFile, insertionRequests } from "../../state/activeEditor";
import { listProjects } from "../../state/projects/projectStore";
import { openQuickRun, openSample } from "../../state/projects/scratchProjects";
import { navigateBack } from "../../ui/navigateBack";
import { type MenuAction, showMenu } from "../../ui/overlays/dialogs";
import { runAction, showToast } from "../../ui/overlays/toasts";

const INSERTION_OFFER_DURATION_MS = 60_000;

/** Opens a whole program as a sample, which does not count against the project limit. */
export function openProgram(code: string): void {
  runAction("Could not open the program", async () => {
    const path = getRequiredPath(code);
    const project = await openSample({
      name: getRequiredFileName(code).replace(/\.java$/, ""),
      files: [{ path, content: `${code}\n` }],
      mainFile: path,
    });
    router.push(`/editor/${project.id}`);
  });
}

/** Inserts into the editor under the thread, or asks which one to open. */
export function insertCode(code: string): void {
  if (getActiveFile()) {
    navigateBack();
    void insertionRequests.emit(code);
    return;
  }
  const createAction = (
    label: string,
    icon: MenuAction["icon"],
    getProject: () => Promise<{ id: string }>,
  ): MenuAction => ({
    label,
    icon,
    onPress: () =>
      runAction("Could not open the editor", async () => {
        await openProjectAndInsertCode((await getProject()).id, code);
      }),
  });
  showMenu("Insert into", [
    createAction("Quick run", "flash-outline", openQuickRun),
    ...listProjects().map((project) =>
      createAction(project.name, "folder-outline", async () => project),
    ),
  ]);
}

async function openProjectAndInsertCode(projectId: string, code: string): Promise<void> {
  const requestInsertion = (): void => void insertionRequests.emit(code);

  router.push(`/editor/${projectId}`);
  await when(() => activeEditor$.get()?.projectId === projectId);
  if (getActiveFile()?.file.content.trim() === "") return requestInsertion();

  // A newly opened file has its cursor above the imports, where the code would not belong.
  showToast("Tap where the code goes", {
    action: { label: "Insert", onPress: requestInsertion },
    durationMs: INSERTION_OFFER_DURATION_MS,
  });
}
