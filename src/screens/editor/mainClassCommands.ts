import { isLaunchable } from "../../domain/java/mainMethod";
import { updateProject } from "../../state/projects/projectActions";
import { getLoadedFiles } from "../../state/projects/projectStore";
import { showAlert, showMenu } from "../../ui/overlays/dialogs";
import { showToast } from "../../ui/overlays/toasts";

const MAIN_METHOD_HELP =
  "A program starts in a class with this method:\n\npublic static void main(String[] args)";

export function setMainFile(projectId: string, path: string): void {
  if (!isLaunchable(getLoadedFiles(projectId), path))
    return void showAlert(`${path} has no main method`, MAIN_METHOD_HELP);
  updateProject(projectId, { mainFile: path });
  showToast(`Run now starts ${path}`);
}

/** Offers the files that have a main method, and calls `onChosen` once one is set. */
export function showMainClassMenu(projectId: string, onChosen: () => void): void {
  const files = getLoadedFiles(projectId);
  const candidates = files.filter(({ path }) => isLaunchable(files, path));
  if (candidates.length === 0) return void showAlert("No main method yet", MAIN_METHOD_HELP);
  showMenu(
    "Set the main class",
    candidates.map(({ path }) => ({
      label: path,
      icon: "play-circle-outline",
      onPress() {
        updateProject(projectId, { mainFile: path });
        onChosen();
      },
    })),
  );
}
