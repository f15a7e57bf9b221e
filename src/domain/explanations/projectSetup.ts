import { validateEntryPath } from "../entryPath";
import { getFileStem, getParentPath, joinPaths, listTreeEntries } from "../fileTree";
import { isJavaVersionAtLeast } from "../javaVersion";
import { listDeclaredNames } from "./declaredNames";
import type { DiagnosticContext, Explanation } from "./explanation";

export function explainVersionMismatch(context: DiagnosticContext): Explanation | null {
  const { suggestedJavaVersion } = context.diagnostic;
  if (suggestedJavaVersion === null) return null;
  const explanation = {
    title: `This needs Java ${suggestedJavaVersion}`,
    body: `This line uses something that the selected Java version does not have yet. It works in Java ${suggestedJavaVersion} and later.`,
    lessonId: "compiler-errors",
  };
  if (isJavaVersionAtLeast(context.javaVersion, suggestedJavaVersion)) return explanation;
  const label = `Switch to Java ${suggestedJavaVersion}`;
  return {
    ...explanation,
    fix: { kind: "switchVersion", label, javaVersion: suggestedJavaVersion },
  };
}

/** For a development server whose newest JDK is older than the selected version. */
export function explainUnavailableVersion({
  diagnostic,
  javaVersion,
}: DiagnosticContext): Explanation | null {
  const newestVersion = diagnostic.suggestedJavaVersion;
  if (diagnostic.diagnosticCode !== "demitasse.err.version.unavailable" || !newestVersion)
    return null;
  const explanation = {
    title: "This server cannot run that Java version",
    body: `The code was not compiled. Choose Java ${newestVersion} or earlier.`,
    lessonId: "hello-world",
  };
  if (isJavaVersionAtLeast(newestVersion, javaVersion)) return explanation;
  const label = `Switch to Java ${newestVersion}`;
  return { ...explanation, fix: { kind: "switchVersion", label, javaVersion: newestVersion } };
}

export function explainFileNameMismatch({
  diagnostic,
  files,
}: DiagnosticContext): Explanation | null {
  const typeName = /named (.+)\.java$/.exec(diagnostic.message)?.[1];
  if (typeName === undefined) return null;
  const explanation = {
    title: `${typeName} belongs in ${typeName}.java`,
    body: `A public class and its file must have exactly the same name. Rename one of them, or remove \`public\` from \`${typeName}\`.`,
    lessonId: "packages-and-imports",
  };

  const path = diagnostic.file;
  const newPath = joinPaths(getParentPath(path), `${typeName}.java`);
  const content = files.find((file) => file.path === path)?.content ?? "";
  const declaredNames = listDeclaredNames(content, "class");
  const canRename =
    declaredNames.includes(typeName) &&
    !declaredNames.includes(getFileStem(path)) &&
    validateEntryPath(newPath, "file", listTreeEntries(files, []), path) === null;
  if (!canRename) return explanation;
  const label = `Rename file to ${typeName}.java`;
  return { ...explanation, fix: { kind: "renameFile", label, path, newPath } };
}
