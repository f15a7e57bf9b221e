import { getBaseName } from "../../domain/fileTree";
import { formatCount } from "../../domain/formatCount";
import { shareProjectZip, shareSourceFile } from "../../state/projects/exports";
import { matchQuickRunFileName } from "../../state/projects/fileActions";
import { showMenu } from "../../ui/overlays/dialogs";
import { runAction } from "../../ui/overlays/toasts";
import type { WorkspaceState } from "./useWorkspace";

export function showExportMenu({ projectId, kind, files, activeFile }: WorkspaceState): void {
  if (!activeFile) return;
  const shareActiveFile = (): void =>
    runAction("Could not export the file", () => shareSourceFile(projectId, activeFile.id));
  if (kind === "quickRun") {
    matchQuickRunFileName(projectId);
    return shareActiveFile();
  }
  showMenu("Export", [
    {
      label: "This file",
      subtitle: getBaseName(activeFile.path),
      icon: "document-outline",
      onPress: shareActiveFile,
    },
    {
      label: "Whole project",
      subtitle: `A zip of ${formatCount(files.length, "file")}`,
      icon: "archive-outline",
      onPress: () => runAction("Could not export the project", () => shareProjectZip(projectId)),
    },
  ]);
}
