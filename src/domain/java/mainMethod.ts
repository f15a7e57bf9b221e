import type { SyntaxNode } from "@lezer/common";

import type { FileContent } from "../project";
import { maskCommentsAndLiterals } from "./mask";
import { getDeclaredType, outlineSource } from "./outline";
import { getNodeText, hasSyntaxError, IDENTIFIER_PATTERN, parseMembers } from "./parser";

// Past either limit the runner decides, so that the check stays quick.
const MAX_HEADER_LENGTH = 1000;
const MAX_PARSED_HEADER_COUNT = 20;

function decodeUnicodeLetters(source: string): string {
  return source.replace(/\\u+(00(?:[46][1-9a-f]|[57][0-9a]))/gi, (_escape, digits: string) =>
    String.fromCharCode(Number.parseInt(digits, 16)),
  );
}

function isStringArrayParameter(parameter: SyntaxNode, header: string): boolean {
  const text = getNodeText(parameter, header);
  const dimensionCount = text.match(/\[|\.\.\./g)?.length ?? 0;
  // A type variable can erase to String. A lower-case "string" gets a better message from javac.
  return dimensionCount === 1 && (/\bstring\b/i.test(text) || /\bextends\b/.test(header));
}

/** `modifiers` is the text before `void`; `signature` runs from `void` to the end of the header. */
function isMainHeader(modifiers: string, signature: string): boolean {
  if (/\b(?:private|abstract)\b/.test(modifiers)) return false;
  const header = `${/<[^]*>/.exec(modifiers)?.[0] ?? ""} ${signature} {}`;
  const members = parseMembers(header);
  const parameterList = members.getChild("MethodDeclaration")?.getChild("FormalParameters");
  // javac decides on a header that the grammar rejects, whether it is mistyped or newer syntax.
  if (!parameterList || hasSyntaxError(members)) return true;
  const parameters = [
    ...parameterList.getChildren("FormalParameter"),
    ...parameterList.getChildren("SpreadParameter"),
  ];
  return parameters.length <= 1 && parameters.every((node) => isStringArrayParameter(node, header));
}

/**
 * Reports whether `source` declares a main method of any supported Java version: static or
 * instance, with or without `String[]`, in a class or in a compact source file. Only the headers
 * of methods named `main` are parsed, so a syntax error elsewhere does not hide one.
 */
export function hasMainMethod(source: string): boolean {
  const masked = maskCommentsAndLiterals(decodeUnicodeLetters(source));
  let headerCount = 0;
  for (const match of masked.matchAll(/\bvoid\s+main\s*\([^{;]*/g)) {
    headerCount += 1;
    if (headerCount > MAX_PARSED_HEADER_COUNT || match[0].length > MAX_HEADER_LENGTH) return true;
    const precedingText = masked.slice(Math.max(0, match.index - MAX_HEADER_LENGTH), match.index);
    if (isMainHeader(precedingText.split(/[;{}]/).pop() ?? "", match[0])) return true;
  }
  return false;
}

function listTypeHeaders(source: string): { name: string; supertypeNames: string[] }[] {
  return outlineSource(source).flatMap((entry) => {
    const type = getDeclaredType(entry);
    const clause = /\b(?:extends|implements)\b([^]*)/.exec(entry.header)?.[1] ?? "";
    const supertypeNames = clause.match(new RegExp(IDENTIFIER_PATTERN, "g")) ?? [];
    return type ? [{ name: type.name, supertypeNames }] : [];
  });
}

function listJavaFiles<File extends FileContent>(files: readonly File[]): File[] {
  return files.filter((file) => file.path.endsWith(".java"));
}

/** Reports whether the file at `path` declares a main method or inherits one from `files`. */
export function isLaunchable(files: readonly FileContent[], path: string): boolean {
  const javaFiles = listJavaFiles(files);
  // A Set iterates over the entries that are added during the iteration.
  const hierarchy = new Set(javaFiles.filter((file) => file.path === path));
  for (const file of hierarchy) {
    if (hasMainMethod(file.content)) return true;
    const supertypeNames = listTypeHeaders(file.content).flatMap((type) => type.supertypeNames);
    for (const candidate of javaFiles) {
      const declaresSupertype =
        supertypeNames.some((name) => candidate.content.includes(name)) &&
        listTypeHeaders(candidate.content).some((type) => supertypeNames.includes(type.name));
      if (declaresSupertype) hierarchy.add(candidate);
    }
  }
  return false;
}

/** Returns the file that declares a main method, preferring one named Main.java. */
export function findMainFile<File extends FileContent>(files: readonly File[]): File | undefined {
  const candidates = listJavaFiles(files).filter((file) => hasMainMethod(file.content));
  return candidates.find((file) => /(?:^|\/)Main\.java$/.test(file.path)) ?? candidates[0];
}
