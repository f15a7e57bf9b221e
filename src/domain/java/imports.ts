import type { JavaVersion } from "../javaVersion";
import type { TextEdit } from "../textEdit";
import classNames from "./generated/classNames.json";
import { maskCommentsAndLiterals } from "./mask";
import { isPackageOrImport, outlineSource, findEndWithComment, type OutlineEntry } from "./outline";

export type LibraryClassName = { packageName: string; simpleName: string };

/** Lists the top-level classes of the standard library, the most used packages first. */
export function listLibraryClasses(javaVersion: JavaVersion): LibraryClassName[] {
  return classNames
    .filter((group) => group.versions.includes(javaVersion))
    .flatMap(({ packageName, names }) =>
      names.split(" ").map((simpleName) => ({ packageName, simpleName })),
    );
}

/** Returns the qualified names that `simpleName` can be imported as, the most likely first. */
export function findImportCandidates(simpleName: string, javaVersion: JavaVersion): string[] {
  return listLibraryClasses(javaVersion)
    .filter((name) => name.simpleName === simpleName && name.packageName !== "java.lang")
    .map((name) => `${name.packageName}.${simpleName}`);
}

/** Returns the name in a non-static import, such as "java.util.List" or "java.util.*". */
export function getImportedName(entry: OutlineEntry): string | undefined {
  return /^import\s+(?!static\s|module\s)([^]*)/.exec(entry.header)?.[1]?.replace(/\s/g, "");
}

function isUnindexedWildcard(importedName: string): boolean {
  return (
    importedName.endsWith("*") &&
    !classNames.some(({ packageName }) => importedName === `${packageName}.*`)
  );
}

/** Lists the library classes that `source` names but neither imports nor declares. */
export function listMissingImports(source: string, javaVersion: JavaVersion): string[] {
  const masked = maskCommentsAndLiterals(source);
  const importedNames = outlineSource(source).flatMap((entry) => getImportedName(entry) ?? []);
  // Such a wildcard can provide any name, which a single import would shadow.
  if (importedNames.some(isUnindexedWildcard)) return [];
  const simpleNames = new Set(masked.match(/(?<![\w$.])[A-Z]\w*/g));
  return [...simpleNames].flatMap((simpleName) => {
    const candidates = findImportCandidates(simpleName, javaVersion);
    if (candidates.length === 0) return [];
    const isImported =
      importedNames.some((name) => name.endsWith(`.${simpleName}`)) ||
      candidates.some((name) => importedNames.includes(getWildcard(name)));
    const isDeclared = new RegExp(
      String.raw`\b(?:class|interface|enum|record)\s+${simpleName}\b`,
    ).test(masked);
    return isImported || isDeclared ? [] : candidates.slice(0, 1);
  });
}

function getWildcard(qualifiedName: string): string {
  return qualifiedName.replace(/[^.]+$/, "*");
}

/** Returns the edit that imports `qualifiedName` in sorted order, or null if it is imported. */
export function createImportEdit(source: string, qualifiedName: string): TextEdit | null {
  const preamble = outlineSource(source).filter(isPackageOrImport);
  const importedNames = preamble.map(getImportedName);
  const wildcard = getWildcard(qualifiedName);
  if (importedNames.includes(qualifiedName) || importedNames.includes(wildcard)) return null;

  const statement = `import ${qualifiedName};`;
  const successor = preamble.find((entry) => (getImportedName(entry) ?? "") > qualifiedName);
  if (successor) return { from: successor.from, to: successor.from, insert: `${statement}\n` };

  const lastEntry = preamble.at(-1);
  if (!lastEntry) return { from: 0, to: 0, insert: `${statement}\n\n` };
  const offset = findEndWithComment(lastEntry, source);
  const separator = lastEntry.header.startsWith("package") ? "\n\n" : "\n";
  return { from: offset, to: offset, insert: separator + statement };
}
