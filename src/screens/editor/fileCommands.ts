import { validateEntryPath } from "../../domain/entryPath";
import { isPathWithin, type TreeEntry } from "../../domain/fileTree";
import { formatCount } from "../../domain/formatCount";
import { validateNewFileName } from "../../domain/newFileContent";
import { MAX_PROJECT_FILE_COUNT } from "../../domain/project";
import {
  addDirectory,
  addFile,
  deleteEntry,
  getTreeEntries,
  moveEntry,
} from "../../state/projects/fileActions";
import { getLoadedFiles, getProject } from "../../state/projects/projectStore";
import {
  confirmAction,
  type MenuAction,
  promptForText,
  showAlert,
  showMenu,
} from "../../ui/overlays/dialogs";
import { runAction } from "../../ui/overlays/toasts";
import { setMainFile } from "./mainClassCommands";

export type FileCommandContext = { projectId: string; onOpenFile: (fileId: string) => void };

function joinPath(directory: string, name: string): string {
  return directory === "" ? name : `${directory}/${name}`;
}

/** Appends ".java" to a `name` without an extension. */
function appendDefaultExtension(name: string): string {
  return /(^|\/)[^./]+$/.test(name) ? `${name}.java` : name;
}

export function promptToAddFile(
  { projectId, onOpenFile }: FileCommandContext,
  directory = "",
): void {
  runAction("Could not add the file", async () => {
    if (getLoadedFiles(projectId).length >= MAX_PROJECT_FILE_COUNT) {
      return showAlert(
        "This project is full",
        `A project holds up to ${MAX_PROJECT_FILE_COUNT} files.`,
      );
    }
    const getPath = (name: string): string => joinPath(directory, appendDefaultExtension(name));
    const name = await promptForText({
      title: directory === "" ? "Add file" : `Add file to ${directory}`,
      label: "File name",
      placeholder: "Student",
      hint: "A class name, or a name that ends in .txt for a text file.",
      confirmLabel: "Add",
      isCode: true,
      validate: (value) =>
        validateEntryPath(getPath(value), "file", getTreeEntries(projectId)) ??
        validateNewFileName(getPath(value)),
    });
    if (name !== null) onOpenFile(addFile(projectId, getPath(name)).id);
  });
}

export function promptToAddDirectory({ projectId }: FileCommandContext, directory = ""): void {
  runAction("Could not add the folder", async () => {
    const name = await promptForText({
      title: directory === "" ? "Add folder" : `Add folder to ${directory}`,
      label: "Folder name",
      placeholder: "model",
      hint: "Java files in a folder belong to the package of that name.",
      confirmLabel: "Add",
      isCode: true,
      validate: (value) =>
        validateEntryPath(joinPath(directory, value), "directory", getTreeEntries(projectId)),
    });
    if (name !== null) addDirectory(projectId, joinPath(directory, name));
  });
}

async function promptToRenameEntry(projectId: string, entry: TreeEntry): Promise<void> {
  const newPath = await promptForText({
    title: entry.kind === "file" ? "Rename file" : "Rename folder",
    label: "New name",
    hint: "To move it, put a folder and a slash before the name.",
    confirmLabel: "Rename",
    initialValue: entry.path,
    isCode: true,
    validate: (value) =>
      validateEntryPath(value, entry.kind, getTreeEntries(projectId), entry.path),
  });
  if (newPath !== null) moveEntry(projectId, entry.path, newPath);
}

async function confirmAndDeleteEntry(projectId: string, entry: TreeEntry): Promise<void> {
  const fileCount = getLoadedFiles(projectId).filter(({ path }) =>
    isPathWithin(path, entry.path),
  ).length;
  const lostContent =
    entry.kind === "file"
      ? "the file and everything in it"
      : `the folder and its ${formatCount(fileCount, "file")}`;
  const isConfirmed = await confirmAction({
    title: `Delete ${entry.name}?`,
    message:
      fileCount === 0
        ? "This folder is empty."
        : `This deletes ${lostContent}, and cannot be undone.`,
    confirmLabel: "Delete",
    isDestructive: true,
  });
  if (isConfirmed) await deleteEntry(projectId, entry.path);
}

function listKindActions(context: FileCommandContext, { kind, path }: TreeEntry): MenuAction[] {
  if (kind === "directory") {
    return [
      {
        label: "Add file here",
        icon: "document-outline",
        onPress: () => promptToAddFile(context, path),
      },
      {
        label: "Add folder here",
        icon: "folder-outline",
        onPress: () => promptToAddDirectory(context, path),
      },
    ];
  }
  if (!path.endsWith(".java") || path === getProject(context.projectId).mainFile) return [];
  return [
    {
      label: "Set as main class",
      icon: "play-circle-outline",
      onPress: () => setMainFile(context.projectId, path),
    },
  ];
}

export function showEntryMenu(context: FileCommandContext, entry: TreeEntry): void {
  const { projectId } = context;
  showMenu(entry.name, [
    ...listKindActions(context, entry),
    {
      label: "Rename or move",
      icon: "pencil-outline",
      onPress: () =>
        runAction(`Could not rename ${entry.name}`, () => promptToRenameEntry(projectId, entry)),
    },
    {
      label: "Delete",
      icon: "trash-outline",
      isDestructive: true,
      onPress: () =>
        runAction(`Could not delete ${entry.name}`, () => confirmAndDeleteEntry(projectId, entry)),
    },
  ]);
}
