import { EditorView } from "@codemirror/view";

import type { EditorSettings } from "../src/components/CodeEditor/protocol";
import { SYNTAX_ROLES } from "../src/domain/java/highlight";

/** Publishes the app's tokens as CSS variables: `--accent`, `--syntax-keyword`, `--fontSize`. */
export function applyAppearance({ theme, fontSize }: EditorSettings): void {
  const { style } = document.documentElement;
  for (const [role, color] of Object.entries(theme.colors)) style.setProperty(`--${role}`, color);
  for (const role of SYNTAX_ROLES) style.setProperty(`--syntax-${role}`, theme.syntax[role]);
  style.setProperty("--fontSize", `${fontSize}px`);
  style.background = theme.colors.background;
  // Selects the colours of the scroll bars and, on iOS, of the keyboard.
  style.colorScheme = theme.isDark ? "dark" : "light";
}

const syntaxStyles = Object.fromEntries(
  SYNTAX_ROLES.map((role) => [`.syntax-${role}`, { color: `var(--syntax-${role})` }]),
);

const codeStyles = {
  "&": { height: "100%", color: "var(--textPrimary)", fontSize: "var(--fontSize)" },
  "&.cm-focused": { outline: "none" },
  ".cm-scroller": {
    fontFamily: "inherit",
    lineHeight: "1.6",
    overscrollBehavior: "contain",
    scrollbarWidth: "thin",
  },
  ".cm-content": { padding: "10px 0 96px", caretColor: "var(--accent)" },
  ".cm-line": { padding: "0 12px 0 2px" },
  "::selection": { background: "var(--selection)" },
  ".cm-activeLine, .cm-activeLineGutter": { background: "none" },
  "&.cm-focused .cm-activeLine, &.cm-focused .cm-activeLineGutter": {
    background: "var(--surfaceRaised)",
  },
  "&.cm-focused .cm-matchingBracket": { background: "var(--selection)", borderRadius: "2px" },
  "&.cm-focused .cm-nonmatchingBracket": { background: "none", color: "var(--danger)" },
  ".cm-specialChar": { color: "var(--danger)" },
  ".cm-searchMatch": {
    background: "var(--accentSoft)",
    outline: "1px solid var(--accentBorder)",
    borderRadius: "2px",
  },
  ".cm-searchMatch-selected": { background: "var(--accent)" },
  ".cm-searchMatch-selected, .cm-searchMatch-selected *": {
    color: "var(--textOnAccent)",
  },
  ".cm-panels": { display: "none" },
  ".cm-snippetField": { background: "var(--selection)" },
  ".cm-snippetFieldPosition": { borderColor: "var(--accent)" },
};

const gutterStyles = {
  ".cm-gutters": { background: "var(--background)", color: "var(--textTertiary)", border: "none" },
  ".cm-lineNumbers .cm-gutterElement": {
    position: "relative",
    minWidth: "calc(2ch + 26px)",
    padding: "0 8px 0 18px",
  },
  ".line-error": { background: "var(--dangerSoft) !important" },
  ".line-warning": { background: "var(--warningSoft) !important" },
  ".cm-gutterElement.line-error::before, .cm-gutterElement.line-warning::before": {
    content: '""',
    position: "absolute",
    left: "7px",
    top: "calc(0.8em - 4px)",
    width: "8px",
    height: "8px",
  },
  ".cm-gutterElement.line-error::before": { background: "var(--danger)", borderRadius: "50%" },
  ".cm-gutterElement.line-warning::before": {
    background: "var(--warning)",
    clipPath: "polygon(50% 0, 100% 100%, 0 100%)",
  },
};

export const editorTheme = EditorView.theme({ ...syntaxStyles, ...codeStyles, ...gutterStyles });
