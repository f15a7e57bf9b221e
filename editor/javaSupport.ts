import { defineLanguageFacet, Language, languageDataProp, syntaxTree } from "@codemirror/language";
import { type Extension, RangeSetBuilder } from "@codemirror/state";
import {
  Decoration,
  type DecorationSet,
  type EditorView,
  ViewPlugin,
  type ViewUpdate,
} from "@codemirror/view";

import { forEachHighlight, SYNTAX_ROLES, type SyntaxRole } from "../src/domain/java/highlight";
import { javaParser } from "../src/domain/java/parser";
import { javaIndentation } from "./indentation";

const languageData = defineLanguageFacet({
  commentTokens: { line: "//", block: { open: "/*", close: "*/" } },
  closeBrackets: { brackets: ["(", "[", "{", "'", '"', '"""'], before: ")]}:;>," },
  indentOnInput: /^\s*(?:case |default[: ]|\{|\}|else |catch |finally )$/,
});

const javaLanguage = new Language(
  languageData,
  javaParser.configure({
    props: [languageDataProp.add({ Program: languageData }), javaIndentation],
  }),
  [],
  "java",
);

const ROLE_MARKS = Object.fromEntries(
  SYNTAX_ROLES.map((role) => [role, Decoration.mark({ class: `syntax-${role}` })]),
) as Record<SyntaxRole, Decoration>;

function buildHighlights(view: EditorView): DecorationSet {
  const builder = new RangeSetBuilder<Decoration>();
  for (const range of view.visibleRanges) {
    const text = view.state.sliceDoc(range.from, range.to);
    forEachHighlight(syntaxTree(view.state), text, range.from, (from, to, role) =>
      builder.add(from, to, ROLE_MARKS[role]),
    );
  }
  return builder.finish();
}

/** Replaces `syntaxHighlighting`, whose styles cannot depend on the text of a name. */
const highlighter = ViewPlugin.define(
  (view) => ({
    decorations: buildHighlights(view),
    update(update: ViewUpdate): void {
      const tree = syntaxTree(update.state);
      if (tree.length < update.view.viewport.to && update.docChanged) {
        // The parser has not reached the viewport yet; the old colours avoid a flash.
        this.decorations = this.decorations.map(update.changes);
      } else if (update.viewportChanged || tree !== syntaxTree(update.startState)) {
        this.decorations = buildHighlights(update.view);
      }
    },
  }),
  { decorations: (plugin) => plugin.decorations },
);

export const javaSupport: Extension = [javaLanguage, highlighter];
