import { validateThreadTitle } from "../../domain/assistant/thread";
import { deleteThread, type HistoryEntry } from "../../state/assistant/history";
import { renameThread } from "../../state/assistant/threads";
import { confirmAction, type MenuAction, promptForText, showMenu } from "../../ui/overlays/dialogs";
import { runAction } from "../../ui/overlays/toasts";

export function showThreadMenu(entry: HistoryEntry): void {
  const renameAction: MenuAction = {
    label: "Rename",
    icon: "pencil-outline",
    onPress: () => runAction("Could not rename the conversation", () => promptForTitle(entry)),
  };
  const deleteAction: MenuAction = {
    label: "Delete",
    icon: "trash-outline",
    isDestructive: true,
    onPress: () => runAction("Could not delete the conversation", () => confirmDeletion(entry)),
  };
  showMenu(entry.title, entry.preview === null ? [deleteAction] : [renameAction, deleteAction]);
}

async function promptForTitle({ id, title }: HistoryEntry): Promise<void> {
  const newTitle = await promptForText({
    title: "Rename conversation",
    label: "Name",
    confirmLabel: "Rename",
    initialValue: title,
    validate: validateThreadTitle,
  });
  if (newTitle !== null) await renameThread(id, newTitle);
}

async function confirmDeletion({ id, title }: HistoryEntry): Promise<void> {
  const isConfirmed = await confirmAction({
    title: "Delete this conversation?",
    message: `“${title}” and all its messages will be removed from this device.`,
    confirmLabel: "Delete",
    isDestructive: true,
  });
  if (isConfirmed) await deleteThread(id);
}
