import type { StorageProblem } from "../../services/storage/storageProblems";
import { showAlert } from "../../ui/overlays/dialogs";
import { showToast } from "../../ui/overlays/toasts";

const DAMAGE_MESSAGES = {
  restored: "The latest copy was damaged, so the one before it is in use. Check your last change.",
  unreadable:
    "It could not be read and has been set aside on this device. Your other data is intact.",
};

// Several damaged records of one kind share one alert.
const openAlertKeys = new Set<string>();

export async function showStorageProblem({ kind, label }: StorageProblem): Promise<void> {
  if (kind === "writeFailed") {
    showToast(`Could not save your ${label}. Free up some storage, then try again.`, {
      isError: true,
    });
    return;
  }
  const alertKey = `${kind}/${label}`;
  if (openAlertKeys.has(alertKey)) return;
  openAlertKeys.add(alertKey);
  await showAlert(`A saved ${label} was damaged`, DAMAGE_MESSAGES[kind]);
  openAlertKeys.delete(alertKey);
}
