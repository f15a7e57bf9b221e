const TYPE_DECLARATION =
  /^((abstract|final|sealed|non-sealed|strictfp) )*(class|interface|enum|record|@interface) \w/;
const MEMBER_DECLARATION = /^((public|protected|private|final|synchronized) )*static\b/;
/** Lines that belong to the declaration or statement after them. */
const LEADING_LINE = /^(\/\/|\/\*| \*|@(?!interface)|$)/;
const CONTINUATION_LINE = /^[\s{})]/;

type Section = "imports" | "types" | "members" | "statements";

export function hasMainMethod(code: string): boolean {
  return /\bvoid main\s*\(/.test(code);
}

export function removeImports(code: string): string {
  return code.replace(/^import .*\n/gm, "").trim();
}

/**
 * Wraps `snippet` in a program. It uses indentation rather than a syntax tree, because the
 * snippet of a "does this compile" question may not parse.
 */
export function wrapSnippet(snippet: string, declaresException: boolean): string {
  const { imports, types, members, statements } = splitSections(snippet);
  const throwsClause = declaresException ? "\n      throws Exception" : "";
  const mainMethod = [
    `public static void main(String[] args)${throwsClause} {`,
    indentLines(statements),
    "}",
  ].join("\n");
  const mainClass = `public class Main {\n${indentLines(joinParagraphs([members, mainMethod]))}\n}`;
  return `${joinParagraphs([imports, mainClass, types])}\n`;
}

function splitSections(snippet: string): Record<Section, string> {
  const sections = { imports: "", types: "", members: "", statements: "" };
  let section: Section = "statements";
  let leadingText = "";
  let isInTextBlock = false;
  for (const line of snippet.split("\n")) {
    if (!isInTextBlock && LEADING_LINE.test(line)) {
      leadingText += `${line}\n`;
      continue;
    }
    if (!isInTextBlock && !CONTINUATION_LINE.test(line)) section = classifyLine(line);
    if (line.split('"""').length === 2) isInTextBlock = !isInTextBlock;
    sections[section] += `${leadingText}${line}\n`;
    leadingText = "";
  }
  sections[section] += leadingText;
  return sections;
}

function classifyLine(line: string): Section {
  if (line.startsWith("import ")) return "imports";
  if (TYPE_DECLARATION.test(line)) return "types";
  return MEMBER_DECLARATION.test(line) ? "members" : "statements";
}

function joinParagraphs(paragraphs: string[]): string {
  return paragraphs
    .map((paragraph) => paragraph.trim())
    .filter((paragraph) => paragraph !== "")
    .join("\n\n");
}

function indentLines(text: string): string {
  return text.trim().replace(/^(?=.)/gm, "  ");
}
