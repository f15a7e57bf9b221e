import {
  type Attachment,
  createFileAttachment,
  createSelectionAttachment,
} from "../../domain/assistant/attachment";
import type { Project } from "../../domain/project";
import { QUICK_RUN_PROJECT_ID } from "../../domain/projectId";
import { getActiveFile } from "../../state/activeEditor";
import { updateDraft } from "../../state/assistant/drafts";
import { findProject, listProjects, loadProjectFiles } from "../../state/projects/projectStore";
import { type MenuAction, showAlert, showMenu } from "../../ui/overlays/dialogs";
import { runAction } from "../../ui/overlays/toasts";

/** Offers the open selection and file, then the user's projects. */
export function showAttachmentMenu(threadId: string): void {
  const quickRunProject = findProject(QUICK_RUN_PROJECT_ID);
  const projects = quickRunProject ? [quickRunProject, ...listProjects()] : listProjects();
  const actions = [
    ...listActiveFileActions(threadId),
    ...projects.map((project): MenuAction => ({
      label: project.name,
      icon: project.kind === "quickRun" ? "flash-outline" : "folder-outline",
      onPress: () => runAction("Could not read the project", () => showFileMenu(threadId, project)),
    })),
  ];
  if (actions.length > 0) showMenu("Attach code", actions);
  else void showAlert("No code yet", "Create a project first, or paste code into your question.");
}

function listActiveFileActions(threadId: string): MenuAction[] {
  const activeFile = getActiveFile();
  if (!activeFile) return [];
  const { file, selection, javaVersion } = activeFile;
  const createAction = (label: string, attachment: Attachment): MenuAction => ({
    label,
    icon: "document-text-outline",
    subtitle: attachment.label,
    onPress: () => updateDraft(threadId, { attachment }),
  });

  const fileAction = createAction("Current file", createFileAttachment(file, javaVersion));
  if (!selection) return [fileAction];
  return [
    createAction("Selection", createSelectionAttachment(file, selection, javaVersion)),
    fileAction,
  ];
}

async function showFileMenu(threadId: string, project: Project): Promise<void> {
  const files = await loadProjectFiles(project.id);
  showMenu(
    project.name,
    files.map((file) => ({
      label: file.path,
      icon: "document-text-outline",
      onPress: () =>
        updateDraft(threadId, { attachment: createFileAttachment(file, project.javaVersion) }),
    })),
  );
}
