import { observable, ObservableHint, type OpaqueObject } from "@legendapp/state";
import { AccessibilityInfo } from "react-native";

type ToastOptions = {
  isError?: boolean;
  action?: { label: string; onPress: () => void };
  durationMs?: number;
};

export type Toast = ToastOptions & { message: string };

const UNDO_LABEL = "Undo";

export const toast$ = observable<OpaqueObject<Toast> | null>(null);

/** Shows a short message, replacing the one on screen. */
export function showToast(message: string, options: ToastOptions = {}): void {
  toast$.set(ObservableHint.opaque({ message, ...options }));
  AccessibilityInfo.announceForAccessibility(message);
}

export function showUndoToast(message: string, onUndo: () => void): void {
  showToast(message, { action: { label: UNDO_LABEL, onPress: onUndo } });
}

export function dismissUndoToast(): void {
  if (toast$.peek()?.action?.label === UNDO_LABEL) toast$.set(null);
}

/** Call when the target of the toast's action, such as an editor, leaves the screen. */
export function dismissActionToast(): void {
  if (toast$.peek()?.action) toast$.set(null);
}

/** Runs a user's action. If it rejects, shows `failureMessage` and logs the cause. */
export function runAction(failureMessage: string, action: () => Promise<unknown>): void {
  action().catch((error: unknown) => {
    console.warn(failureMessage, error);
    showToast(failureMessage, { isError: true });
  });
}
