import { hasMainMethod } from "./mainMethod";
import { getDeclaredType, outlineSource, type OutlineEntry } from "./outline";

/** Returns the declared package, or an empty string for the unnamed package. */
export function findPackageName(entries: readonly OutlineEntry[]): string {
  return /^package\s([^]*)/.exec(entries[0]?.header ?? "")?.[1]?.replace(/\s/g, "") ?? "";
}

export function getPackageName(source: string): string {
  return findPackageName(outlineSource(source));
}

/**
 * Returns the file name under which `source` compiles and launches: that of its public type, else
 * of its type with a main method, else Main.java.
 */
export function getRequiredFileName(source: string): string {
  const entries = outlineSource(source);
  const types = entries.filter(getDeclaredType);
  // In a compact source file, every type is a member of the implicit class.
  const isCompact = hasMainMethod(entries.map((entry) => entry.header).join(";"));
  const primaryType =
    types.find((entry) => /\bpublic\b/.test(entry.header)) ??
    types.find((entry) => hasMainMethod(source.slice(entry.from, entry.to)));
  const type = primaryType && !isCompact ? getDeclaredType(primaryType) : null;
  return `${type?.name ?? "Main"}.java`;
}

/** Returns `getRequiredFileName(source)` inside the directory of the declared package. */
export function getRequiredPath(source: string): string {
  const directories = getPackageName(source).split(".").filter(Boolean);
  return [...directories, getRequiredFileName(source)].join("/");
}
