import type { Ref } from "react";

export type EditorHostHandle = {
  postMessage: (message: string) => void;
  /** Gives the native view input focus, without which Android opens no keyboard. */
  requestFocus: () => void;
};

/** Props of the view that displays the editor page. */
export type EditorHostProps = {
  ref: Ref<EditorHostHandle>;
  html: string;
  /** Called each time a new, empty page has loaded. */
  onLoad: () => void;
  onMessage: (message: string) => void;
};
