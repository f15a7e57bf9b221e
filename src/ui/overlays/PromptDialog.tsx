import { type ReactElement, useState } from "react";

import { TextField } from "../TextField";
import { DialogFrame } from "./DialogFrame";
import type { PromptRequest } from "./dialogs";

export function PromptDialog({ request }: { request: PromptRequest }): ReactElement {
  const [value, setValue] = useState(request.initialValue ?? "");
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const error = request.validate(value.trim());

  function submitValue(): void {
    setHasSubmitted(true);
    if (error === null) request.resolve(value.trim());
  }

  return (
    <DialogFrame
      title={request.title}
      confirmLabel={request.confirmLabel}
      onConfirm={submitValue}
      onCancel={() => request.resolve(null)}
    >
      <TextField
        label={request.label}
        placeholder={request.placeholder}
        hint={request.hint}
        isCode={request.isCode}
        value={value}
        error={hasSubmitted ? error : null}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={setValue}
        onSubmitEditing={submitValue}
      />
    </DialogFrame>
  );
}
