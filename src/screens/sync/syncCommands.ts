import { router } from "expo-router";

import { deleteSyncedCopy, disableSync, enableSync } from "../../state/sync/syncActions";
import { confirmAction } from "../../ui/overlays/dialogs";
import { runAction, showToast } from "../../ui/overlays/toasts";

export function openConflict(copyId: string): void {
  router.push({ pathname: "/sync/conflict/[copyId]", params: { copyId } });
}

export function turnOnAndShowCode(): void {
  runAction("Could not turn sync on. Try again.", async () => {
    await enableSync();
    router.push("/sync/pair");
  });
}

export function confirmTurnOff(): void {
  runAction("Could not turn sync off. Try again.", async () => {
    const isConfirmed = await confirmAction({
      title: "Turn off sync?",
      message:
        "Your projects stay here, and the synced copy stays on our server. This device forgets the sync code, which you need to join again or to delete that copy.",
      confirmLabel: "Turn off",
    });
    if (isConfirmed) await disableSync();
  });
}

export function confirmDeleteCopy(): void {
  runAction("The synced copy was not deleted. Check your connection.", async () => {
    const isConfirmed = await confirmAction({
      title: "Delete the synced copy?",
      message:
        "This erases your projects from our server and turns sync off here. Every device keeps its own projects. Turn sync off on your other devices first, or they will upload theirs again.",
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteSyncedCopy();
    showToast("Synced copy deleted");
  });
}
