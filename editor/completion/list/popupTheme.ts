import { EditorView } from "@codemirror/view";

import type { CandidateKind } from "../candidate";
import { POPUP_INSET, ROW_HEIGHT, SCREEN_MARGIN } from "./placement";

const ICONS: Record<CandidateKind, { letter: string; color: string }> = {
  method: { letter: "m", color: "--syntax-method" },
  field: { letter: "f", color: "--syntax-number" },
  variable: { letter: "v", color: "--syntax-number" },
  class: { letter: "C", color: "--syntax-type" },
  package: { letter: "p", color: "--textSecondary" },
  keyword: { letter: "k", color: "--syntax-keyword" },
  snippet: { letter: "s", color: "--syntax-string" },
};

const iconStyles = Object.fromEntries(
  Object.entries(ICONS).map(([kind, { letter, color }]) => [
    `.completion-option[data-kind=${kind}]::before`,
    { content: `"${letter}"`, color: `var(${color})` },
  ]),
);

// `overflow: hidden` would make each element a scroll container, which is slower to lay out and paint.
const truncatedText = { overflow: "clip", textOverflow: "ellipsis", whiteSpace: "nowrap" };

export const popupTheme = EditorView.theme({
  ...iconStyles,
  ".completion-popup": {
    // iOS misplaces a fixed element while the keyboard is open.
    position: "absolute",
    top: "0",
    left: "0",
    zIndex: "500",
    visibility: "hidden",
    boxSizing: "border-box",
    width: `min(25em, 100vw - ${2 * SCREEN_MARGIN}px)`,
    padding: `${POPUP_INSET - 1}px`,
    border: "1px solid var(--border)",
    borderRadius: "14px",
    background: "var(--surface)",
    boxShadow: "0 8px 24px var(--shadow)",
    contain: "size layout",
    userSelect: "none",
    WebkitUserSelect: "none",
  },
  ".completion-listbox": {
    height: "100%",
    overflowY: "auto",
    overscrollBehavior: "contain",
    scrollbarWidth: "none",
  },
  ".completion-option": {
    display: "flex",
    alignItems: "center",
    gap: "10px",
    height: `${ROW_HEIGHT}px`,
    padding: "0 12px",
    borderRadius: "10px",
    cursor: "pointer",
    "&[aria-selected=true], &:active": { background: "var(--accentSoft)" },
  },
  ".completion-label": { ...truncatedText, flex: "1 1 auto", minWidth: "0" },
  ".completion-match": { color: "var(--accent)" },
  ".completion-detail": {
    ...truncatedText,
    flex: "0 3 auto",
    minWidth: "min(4em, 25%)",
    textAlign: "right",
    color: "var(--textTertiary)",
    fontSize: "0.9em",
  },
});
