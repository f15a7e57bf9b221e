import { observable, ObservableHint, type OpaqueObject } from "@legendapp/state";

import type { IconName } from "../Icon";

type ConfirmOptions = {
  title: string;
  message: string;
  confirmLabel: string;
  /** Null hides the cancel button. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
};

type PromptOptions = {
  title: string;
  label: string;
  confirmLabel: string;
  initialValue?: string;
  placeholder?: string;
  hint?: string;
  isCode?: boolean;
  /** Returns the message to show under the field, or null when `value` is valid. */
  validate: (value: string) => string | null;
};

export type MenuAction = {
  label: string;
  icon: IconName;
  subtitle?: string;
  isDestructive?: boolean;
  onPress: () => void;
};

export type ConfirmRequest = ConfirmOptions & { resolve: (isConfirmed: boolean) => void };
export type PromptRequest = PromptOptions & { resolve: (value: string | null) => void };

type DialogRequest = { id: number } & (
  | ({ kind: "confirm" } & ConfirmRequest)
  | ({ kind: "prompt" } & PromptRequest)
);

type MenuRequest = { id: number; title: string; actions: MenuAction[] };

/** The first request is on screen; the others wait for it to close. */
export const dialogQueue$ = observable<OpaqueObject<DialogRequest>[]>([]);
export const menu$ = observable<OpaqueObject<MenuRequest> | null>(null);

let nextRequestId = 1;

function enqueueDialog(request: DialogRequest): void {
  dialogQueue$.set((queue) => [...queue, ObservableHint.opaque(request)]);
}

function removeDialog(id: number): void {
  dialogQueue$.set((queue) => queue.filter((request) => request.id !== id));
}

export function confirmAction(options: ConfirmOptions): Promise<boolean> {
  const id = nextRequestId++;
  return new Promise<boolean>((resolve) => {
    enqueueDialog({ ...options, id, kind: "confirm", resolve });
  }).finally(() => removeDialog(id));
}

export async function showAlert(title: string, message: string): Promise<void> {
  await confirmAction({ title, message, confirmLabel: "OK", cancelLabel: null });
}

/** Resolves with the trimmed, valid value, or with null when the user cancels. */
export function promptForText(options: PromptOptions): Promise<string | null> {
  const id = nextRequestId++;
  return new Promise<string | null>((resolve) => {
    enqueueDialog({ ...options, id, kind: "prompt", resolve });
  }).finally(() => removeDialog(id));
}

/** Shows `actions` in a sheet, which closes when one is chosen. */
export function showMenu(title: string, actions: MenuAction[]): void {
  menu$.set(ObservableHint.opaque({ id: nextRequestId++, title, actions }));
}
