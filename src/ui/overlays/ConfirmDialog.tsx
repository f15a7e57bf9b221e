import { type ReactElement, useEffect } from "react";
import { Keyboard } from "react-native";

import { Text } from "../Text";
import { DialogFrame } from "./DialogFrame";
import type { ConfirmRequest } from "./dialogs";

export function ConfirmDialog({ request }: { request: ConfirmRequest }): ReactElement {
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <DialogFrame
      title={request.title}
      confirmLabel={request.confirmLabel}
      cancelLabel={request.cancelLabel}
      isDestructive={request.isDestructive}
      onConfirm={() => request.resolve(true)}
      onCancel={() => request.resolve(false)}
    >
      <Text color="textSecondary">{request.message}</Text>
    </DialogFrame>
  );
}
