import type { JavaVersion } from "../javaVersion";
import { listMissingImports } from "./imports";
import { hasMainMethod } from "./mainMethod";
import {
  getDeclaredType,
  isPackageOrImport,
  outlineSource,
  findEndWithComment,
  type OutlineEntry,
} from "./outline";
import { getNodeText, hasSyntaxError, parseMembers } from "./parser";

const INDENT = "  ";

type Section = "preamble" | "members" | "statements";

/** Returns the offset after the modifiers of the method that `entry` declares, if any. */
function findMethodStart(entry: OutlineEntry): { offset: number; isStatic: boolean } | null {
  if (!entry.body || /^(?:else|do)\b/.test(entry.header)) return null;
  const header = `${entry.header}{}`;
  const method = parseMembers(header).getChild("MethodDeclaration");
  if (!method || hasSyntaxError(method)) return null;
  const modifiers = method.getChild("Modifiers");
  return {
    offset: entry.from + (modifiers?.nextSibling?.from ?? 0),
    isStatic: modifiers !== null && /\bstatic\b/.test(getNodeText(modifiers, header)),
  };
}

function getSection(entry: OutlineEntry): Section {
  if (isPackageOrImport(entry)) return "preamble";
  const isMember =
    /^(?:public|protected|private|static)\b/.test(entry.header) ||
    getDeclaredType(entry) !== null ||
    findMethodStart(entry) !== null;
  return isMember ? "members" : "statements";
}

/** Returns the offset at which a member needs `static` so that `main` can use it, if it does. */
function findStaticOffset(entry: OutlineEntry): number | null {
  const method = findMethodStart(entry);
  if (method) return method.isStatic ? null : method.offset;
  if (/\bstatic\b/.test(entry.header)) return null;
  const type = getDeclaredType(entry);
  if (type && type.kind !== "class") return null;
  return entry.from + (/^(?:public|protected|private)\s+/.exec(entry.header)?.[0].length ?? 0);
}

function indentBlock(text: string, depth: number): string {
  return text
    .replace(/^\s*\n/, "")
    .trimEnd()
    .replace(/^(?=.)/gm, INDENT.repeat(depth));
}

/** Reports whether `source` is a snippet of bare statements without a main method. */
export function needsMainWrapper(source: string): boolean {
  return (
    !hasMainMethod(source) &&
    outlineSource(source).some((entry) => getSection(entry) === "statements")
  );
}

/**
 * Moves bare statements into `Main.main`. Imports stay above the class, with the missing ones added;
 * methods and types become its static members.
 */
export function wrapInMain(source: string, javaVersion: JavaVersion): string {
  const sections: Record<Section, string> = { preamble: "", members: "", statements: "" };
  const entries = outlineSource(source);
  let offset = 0;
  for (const entry of entries) {
    const section = getSection(entry);
    const end = findEndWithComment(entry, source);
    const staticOffset = section === "members" ? findStaticOffset(entry) : null;
    sections[section] +=
      staticOffset === null
        ? source.slice(offset, end)
        : `${source.slice(offset, staticOffset)}static ${source.slice(staticOffset, end)}`;
    offset = end;
  }
  sections.statements += source.slice(offset);

  const addedImports = listMissingImports(source, javaVersion)
    .sort()
    .map((name) => `import ${name};`);
  const preamble = [sections.preamble.trim(), ...addedImports].join("\n").trim();
  const members = indentBlock(sections.members, 1);
  return [
    ...(preamble ? [preamble, ""] : []),
    "public class Main {",
    `${INDENT}public static void main(String[] args) throws Exception {`,
    indentBlock(sections.statements, 2),
    `${INDENT}}`,
    ...(members ? ["", members] : []),
    "}\n",
  ].join("\n");
}
