import type { IconName } from "../../ui/Icon";
import type { EditorCommand } from "./protocol";

/** `label` is read by screen readers. A key without a command types its `symbol`. */
export type SymbolKey = {
  label: string;
  symbol?: string;
  icon?: IconName;
  command?: EditorCommand;
  /** Whether holding the key repeats it. */
  isRepeatable?: boolean;
};

/** The most used keys come first, since the rest is reached by scrolling. */
export const SCROLLING_KEYS: SymbolKey[] = [
  { label: "Undo", icon: "arrow-undo-outline", command: "undo" },
  { label: "Indent", symbol: "⇥", command: "indent" },
  { label: "Semicolon", symbol: ";" },
  { label: "Opening brace", symbol: "{" },
  { label: "Opening parenthesis", symbol: "(" },
  { label: "Double quote", symbol: '"' },
  { label: "Equals sign", symbol: "=" },
  { label: "Dot", symbol: "." },
  { label: "Closing parenthesis", symbol: ")" },
  { label: "Closing brace", symbol: "}" },
  { label: "Opening bracket", symbol: "[" },
  { label: "Closing bracket", symbol: "]" },
  { label: "Less than", symbol: "<" },
  { label: "Greater than", symbol: ">" },
  { label: "Comma", symbol: "," },
  { label: "Plus", symbol: "+" },
  { label: "Minus", symbol: "-" },
  { label: "Asterisk", symbol: "*" },
  { label: "Slash", symbol: "/" },
  { label: "Percent", symbol: "%" },
  { label: "Exclamation mark", symbol: "!" },
  { label: "Ampersand", symbol: "&" },
  { label: "Vertical bar", symbol: "|" },
  { label: "Single quote", symbol: "'" },
  { label: "Colon", symbol: ":" },
  { label: "Question mark", symbol: "?" },
  { label: "Underscore", symbol: "_" },
  { label: "Backslash", symbol: "\\" },
  { label: "At sign", symbol: "@" },
  { label: "Toggle comment", symbol: "//", command: "toggleComment" },
  { label: "Outdent", symbol: "⇤", command: "outdent" },
  { label: "Redo", icon: "arrow-redo-outline", command: "redo" },
  { label: "Cursor up", icon: "chevron-up", command: "cursorUp", isRepeatable: true },
  { label: "Cursor down", icon: "chevron-down", command: "cursorDown", isRepeatable: true },
];

export const PINNED_KEYS: SymbolKey[] = [
  { label: "Cursor left", icon: "chevron-back", command: "cursorLeft", isRepeatable: true },
  { label: "Cursor right", icon: "chevron-forward", command: "cursorRight", isRepeatable: true },
];
