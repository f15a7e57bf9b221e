import { completionStatus } from "@codemirror/autocomplete";
import { EditorView, tooltips } from "@codemirror/view";

import type { CandidateKind } from "./candidate";

const SCREEN_MARGIN = 12;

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
    `.cm-completionIcon-${kind}:after`,
    { content: `"${letter}"`, color: `var(${color})` },
  ]),
);

// `overflow: hidden` would make each element a scroll container, which is slower to lay out and paint.
const truncatedText = { overflow: "clip", textOverflow: "ellipsis" };

const styles = EditorView.theme({
  ...iconStyles,
  ".cm-tooltip.cm-tooltip-autocomplete": {
    boxSizing: "border-box",
    padding: "4px",
    border: "1px solid var(--border)",
    borderRadius: "14px",
    background: "var(--surface)",
    boxShadow: "0 8px 24px var(--shadow)",
    "&.cm-tooltip-below": { transform: "translateY(4px)" },
    "&.cm-tooltip-above": { transform: "translateY(-4px)" },
    "& > ul": {
      width: `min(24em, 100vw - ${2 * SCREEN_MARGIN + 10}px)`,
      minWidth: "0",
      // Half a row shows that the list scrolls.
      maxHeight: `${4.5 * 44}px`,
      fontFamily: "inherit",
      overscrollBehavior: "contain",
      scrollbarWidth: "none",
      contain: "content",
    },
    "& > ul > li": {
      display: "flex",
      alignItems: "center",
      gap: "10px",
      height: "44px",
      padding: "0 12px",
      borderRadius: "10px",
      overflow: "visible",
    },
    "& > ul > li[aria-selected]": { background: "var(--accentSoft)", color: "inherit" },
  },
  ".cm-completionListIncompleteTop:before, .cm-completionListIncompleteBottom:after": {
    content: '"More…"',
    lineHeight: "44px",
    opacity: "1",
    color: "var(--accent)",
  },
  ".cm-completionIcon": {
    flex: "none",
    width: "1ch",
    padding: "0",
    fontSize: "100%",
    opacity: "1",
  },
  ".cm-completionLabel": { ...truncatedText, flex: "1 1 auto", minWidth: "0" },
  ".cm-completionMatchedText": { color: "var(--accent)", textDecoration: "none" },
  ".cm-completionDetail": {
    ...truncatedText,
    flex: "0 3 auto",
    minWidth: "min(4em, 25%)",
    margin: "0",
    textAlign: "right",
    color: "var(--textTertiary)",
    fontSize: "0.9em",
    fontStyle: "normal",
  },
});

/** A region that scrolls must be focusable (WCAG 2.1.1). A tap still leaves focus in the code. */
const focusableList = EditorView.updateListener.of(({ state, view }) => {
  if (completionStatus(state) !== "active") return;
  view.dom.querySelector("[role=listbox]:not([tabindex])")?.setAttribute("tabindex", "0");
});

export const popupTheme = [
  styles,
  focusableList,
  tooltips({
    tooltipSpace: () => ({
      top: 8,
      left: SCREEN_MARGIN,
      right: window.innerWidth - SCREEN_MARGIN,
      bottom: window.innerHeight - 8,
    }),
  }),
];
