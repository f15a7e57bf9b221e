import type { TextEdit } from "../textEdit";
import type { DiagnosticContext, Explanation } from "./explanation";
import { findCurrentPosition, getSourceFromColumn } from "./sourcePosition";

const STATEMENT_END_PATTERN = /^\s*(?:$|\/[/*]|\})/;
const CURLY_QUOTE_PATTERN = /[“”‘’]/;
const NO_BREAK_SPACE = "\u00a0";

// Valid comments and literals come first, so that the characters inside them stay as they are.
const TYPOGRAPHIC_TOKEN_PATTERN = new RegExp(
  [
    /\/\/.*|\/\*[^]*?\*\/|"""[^]*?"""/,
    /"(?:\\.|[^"\\\n])*"|'(?:\\.|[^'\\\n])'/,
    /[“”"](?:\\.|[^“”"\\\n])*[“”"]|[‘’'](?:\\.|[^\\\n])[‘’']/,
    /\u00a0/,
  ]
    .map((pattern) => pattern.source)
    .join("|"),
  "g",
);

/** javac reports "';' expected" for many mistakes. It is certain only at the end of a statement. */
export function explainMissingSemicolon(context: DiagnosticContext): Explanation | null {
  const { diagnostic, diagnostics, files } = context;
  const isAtStatementEnd = STATEMENT_END_PATTERN.test(getSourceFromColumn(diagnostic));
  const isOnlyErrorOnLine =
    diagnostics.filter(({ file, line }) => file === diagnostic.file && line === diagnostic.line)
      .length === 1;
  if (diagnostic.message !== "';' expected" || !isAtStatementEnd || !isOnlyErrorOnLine) return null;

  const explanation = {
    title: "A semicolon is missing",
    body: "Java needs a `;` to know where this statement ends.",
    lessonId: "compiler-errors",
  };
  const position = findCurrentPosition(diagnostic, files);
  if (!position) return explanation;
  const { file, offset } = position;
  const isBeforeBlock = file.content.slice(offset).trimStart().startsWith("{");
  if (isBeforeBlock) return null;
  const edits = [{ from: offset, to: offset, insert: ";" }];
  return {
    ...explanation,
    fix: { kind: "editText", label: "Add semicolon", path: file.path, edits },
  };
}

/** Explains curly quotes and no-break spaces, which occur in code pasted from documents. */
export function explainTypographicCharacter({
  diagnostic,
  files,
}: DiagnosticContext): Explanation | null {
  const source = getSourceFromColumn(diagnostic);
  const isIllegalCharacter = diagnostic.diagnosticCode === "compiler.err.illegal.char";
  const isSpace = isIllegalCharacter && source.startsWith(NO_BREAK_SPACE);
  const isQuote = CURLY_QUOTE_PATTERN.test(isIllegalCharacter ? source.charAt(0) : source);
  if (!isSpace && !isQuote) return null;

  const explanation = isSpace
    ? {
        title: "This is not a normal space",
        body: "Pasted code can bring no-break spaces. They look like spaces, but Java cannot read them.",
        lessonId: "compiler-errors",
      }
    : {
        title: "These quotes are curly",
        body: 'Documents and slides turn `"` into `“` and `”`. Java reads only straight quotes.',
        lessonId: "strings",
      };
  const position = findCurrentPosition(diagnostic, files);
  if (!position) return explanation;
  const { path, content } = position.file;
  const edits = createTypographicCharacterEdits(content);
  const fixesDiagnostic = edits.some(
    ({ from, to }) => from <= position.offset && position.offset < to,
  );
  if (!fixesDiagnostic) return explanation;
  const label = isSpace ? "Use normal spaces" : "Straighten quotes";
  return { ...explanation, fix: { kind: "editText", label, path, edits } };
}

function createTypographicCharacterEdits(content: string): TextEdit[] {
  return [...content.matchAll(TYPOGRAPHIC_TOKEN_PATTERN)].flatMap(({ 0: token, index }) => {
    const insert = normalizeToken(token);
    return insert === token ? [] : [{ from: index, to: index + token.length, insert }];
  });
}

function normalizeToken(token: string): string {
  if (token === NO_BREAK_SPACE) return " ";
  if (token.startsWith("/")) return token;
  return token.replace(/^[“”]|[“”]$/g, '"').replace(/^[‘’]|[‘’]$/g, "'");
}
