import { getImportedName } from "../../../src/domain/java/imports";
import { maskCommentsAndLiterals } from "../../../src/domain/java/mask";
import {
  getDeclaredType,
  isPackageOrImport,
  listOutlineEntries,
  type OutlineEntry,
} from "../../../src/domain/java/outline";
import { findPackageName } from "../../../src/domain/java/sourceFile";

/** The outline of one file. It depends on the text only, so it is kept until the file changes. */
export type SourceFile = {
  masked: string;
  packageName: string;
  /** Such as "java.util.List" and "java.io.*". */
  imports: string[];
  staticImports: string[];
  preamble: OutlineEntry[];
  /** Everything but the package and the imports. */
  entries: OutlineEntry[];
  typeEntries: Map<string, OutlineEntry>;
};

export function outlineSourceFile(source: string): SourceFile {
  const masked = maskCommentsAndLiterals(source);
  const allEntries = listOutlineEntries(masked);
  const preamble = allEntries.filter(isPackageOrImport);
  const typeEntries = new Map<string, OutlineEntry>();
  for (const entry of allEntries) {
    const type = getDeclaredType(entry);
    if (type) typeEntries.set(type.name, entry);
  }
  return {
    masked,
    packageName: findPackageName(allEntries),
    imports: preamble.flatMap((entry) => getImportedName(entry) ?? []),
    staticImports: preamble.flatMap(
      (entry) => /^import\s+static\s+(\S+)/.exec(entry.header)?.[1] ?? [],
    ),
    preamble,
    entries: allEntries.filter((entry) => !isPackageOrImport(entry)),
    typeEntries,
  };
}

/** Returns the qualified name under which `file` imports `simpleName` without a wildcard. */
export function findSingleImport(file: SourceFile, simpleName: string): string | undefined {
  return file.imports.find((name) => name.endsWith(`.${simpleName}`));
}
