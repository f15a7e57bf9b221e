import type { JavaVersion } from "../javaVersion";
import type { TextEdit } from "../textEdit";
import classNames from "./generated/classNames.json";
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

/** Returns the edit that imports `qualifiedName` in sorted order, or null if it is imported. */
export function createImportEdit(source: string, qualifiedName: string): TextEdit | null {
  const preamble = outlineSource(source).filter(isPackageOrImport);
  const importedNames = preamble.map(getImportedName);
  const wildcard = qualifiedName.replace(/[^.]+$/, "*");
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
