import { router } from "expo-router";

import { formatCount } from "../../domain/formatCount";
import type { Project } from "../../domain/project";
import { validateProjectName } from "../../domain/projectName";
import { ensureProjectAllowed } from "../../state/limits";
import { shareProjectZip } from "../../state/projects/exports";
import {
  deleteProject,
  duplicateProject,
  updateProject,
} from "../../state/projects/projectActions";
import { listProjects } from "../../state/projects/projectStore";
import { openQuickRun } from "../../state/projects/scratchProjects";
import { confirmAction, promptForText, showMenu } from "../../ui/overlays/dialogs";
import { runAction, showToast } from "../../ui/overlays/toasts";

export function openEditor(projectId: string): void {
  router.navigate({ pathname: "/editor/[projectId]", params: { projectId } });
}

export function openNewProject(): void {
  if (ensureProjectAllowed(listProjects().length)) router.navigate("/new-project");
}

export function openQuickRunEditor(): void {
  runAction("Could not open Quick run", async () => openEditor((await openQuickRun()).id));
}

export async function promptToRenameProject(project: Project): Promise<void> {
  const otherNames = listProjects()
    .filter(({ id }) => id !== project.id)
    .map(({ name }) => name);
  const name = await promptForText({
    title: "Rename project",
    label: "Name",
    confirmLabel: "Rename",
    initialValue: project.name,
    validate: (value) => validateProjectName(value, otherNames),
  });
  if (name !== null && name !== project.name) updateProject(project.id, { name });
}

async function duplicateProjectIfAllowed(project: Project): Promise<void> {
  if (!ensureProjectAllowed(listProjects().length)) return;
  const copy = await duplicateProject(project.id);
  showToast(`Created “${copy.name}”`);
}

async function confirmAndDeleteProject(project: Project): Promise<void> {
  const isConfirmed = await confirmAction({
    title: `Delete “${project.name}”?`,
    message: `This deletes its ${formatCount(project.fileCount, "file")}, last run and code bookmarks, and cannot be undone. Your notes stay.`,
    confirmLabel: "Delete",
    isDestructive: true,
  });
  if (isConfirmed) await deleteProject(project.id);
}

export function showProjectMenu(project: Project): void {
  showMenu(project.name, [
    {
      label: "Rename",
      icon: "pencil-outline",
      onPress: () =>
        runAction("Could not rename the project", () => promptToRenameProject(project)),
    },
    {
      label: "Duplicate",
      icon: "copy-outline",
      onPress: () =>
        runAction("Could not duplicate the project", () => duplicateProjectIfAllowed(project)),
    },
    {
      label: "Export as zip",
      icon: "share-outline",
      onPress: () => runAction("Could not export the project", () => shareProjectZip(project.id)),
    },
    {
      label: "Delete",
      icon: "trash-outline",
      isDestructive: true,
      onPress: () =>
        runAction("Could not delete the project", () => confirmAndDeleteProject(project)),
    },
  ]);
}
