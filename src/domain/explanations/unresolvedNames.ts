import { createImportEdit, findImportCandidates, listLibraryClasses } from "../java/imports";
import { listDeclaredNames, type SymbolKind } from "./declaredNames";
import type { DiagnosticContext, Explanation } from "./explanation";
import { explainLetterCase, findCaseVariant } from "./letterCase";
import { listLibraryMembers } from "./libraryMembers";
import { getSourceFromColumn } from "./sourcePosition";

interface UnresolvedSymbol {
  kind: SymbolKind;
  name: string;
}

const SYMBOL_PATTERN = /symbol: +(class|method|variable) (?:<[^>]*>)?([^\s(<]+)/;
const OWNER_PATTERN = /location: (?:variable \S+ of type|\S+) (.+)/;

const KEYWORDS_BY_KIND: Record<SymbolKind, string[]> = {
  class: ["int", "char", "return"],
  method: [],
  variable: ["true", "false", "null", "this"],
};

export function explainUnresolvedSymbol(context: DiagnosticContext): Explanation | null {
  const { message } = context.diagnostic;
  const [, kind, name] = SYMBOL_PATTERN.exec(message) ?? [];
  if (!kind || !name) return null;
  const symbol = { kind: kind as SymbolKind, name };
  const ownerType = OWNER_PATTERN.exec(message)?.[1];
  // javac points at the dot of a qualified name.
  if (ownerType !== undefined && getSourceFromColumn(context.diagnostic).startsWith(".")) {
    return explainUnresolvedMember(context, symbol, ownerType);
  }
  return (
    (kind === "method" ? null : explainMissingImport(context, name)) ??
    explainSimpleNameCase(context, symbol) ??
    explainUnknownName(context, symbol)
  );
}

export function explainMissingPackage(context: DiagnosticContext): Explanation | null {
  const { diagnostic, files } = context;
  const packageName = /^package (\S+)/.exec(diagnostic.message)?.[1];
  if (packageName === undefined) return null;
  const [rootName = ""] = packageName.split(".");

  if (!/^\s*import\b/.test(diagnostic.sourceLine)) {
    // javac reads an unknown name before two dots, as in "system.out.println", as a package.
    const columnIndex = diagnostic.sourceLine.lastIndexOf(
      packageName,
      diagnostic.column - packageName.length - 1,
    );
    const nameContext = { ...context, diagnostic: { ...diagnostic, column: columnIndex + 1 } };
    const explanation =
      explainMissingImport(context, rootName) ??
      explainSimpleNameCase(nameContext, { kind: "variable", name: rootName });
    if (explanation) return explanation;
    if (rootName === packageName)
      return explainUnknownName(context, { kind: "variable", name: rootName });
  }

  const isProjectRoot = files.some(({ content }) => content.includes(`package ${rootName}`));
  if (rootName.toLowerCase() === "java" || isProjectRoot) {
    return {
      title: `There is no package ${packageName}`,
      body: `Neither Java nor this project has \`${packageName}\`. Check its spelling and its capitals.`,
      lessonId: "packages-and-imports",
    };
  }
  return {
    title: `${packageName} is not available`,
    body: `\`${packageName}\` is not part of Java's standard library or of this project. Programs here cannot use third-party libraries.`,
    lessonId: "packages-and-imports",
  };
}

function explainUnresolvedMember(
  context: DiagnosticContext,
  { kind, name }: UnresolvedSymbol,
  ownerType: string,
): Explanation {
  const correctName = findCaseVariant(name, listMemberNames(context, kind, ownerType));
  if (correctName !== undefined) {
    return explainLetterCase(context, {
      name,
      correctName,
      columnIndex: context.diagnostic.column,
    });
  }
  const isLengthName = name === "length" || name === "size";
  return {
    title: `${ownerType} has no ${kind === "variable" ? "field" : kind} ${name}`,
    body: isLengthName
      ? "An array has `length`, a string has `length()`, and a list, set or map has `size()`."
      : `Java found no matching \`${name}\` in \`${ownerType}\`. Check the spelling. A method call needs \`()\`, and a field takes none.`,
    lessonId: kind === "class" ? "packages-and-imports" : "classes-and-objects",
  };
}

function listMemberNames(
  context: DiagnosticContext,
  kind: SymbolKind,
  ownerType: string,
): string[] {
  if (ownerType.endsWith("[]")) return kind === "variable" ? ["length"] : [];
  if (kind === "class") {
    return listLibraryClasses(context.javaVersion)
      .filter(({ packageName }) => packageName === ownerType)
      .map(({ simpleName }) => simpleName);
  }
  const ownerName = ownerType.split("<")[0]?.split(".").at(-1) ?? "";
  const ownerFile = context.files.find(({ content }) =>
    listDeclaredNames(content, "class").includes(ownerName),
  );
  if (ownerFile) return listDeclaredNames(ownerFile.content, kind);
  return listLibraryClasses(context.javaVersion)
    .filter(({ simpleName }) => simpleName === ownerName)
    .flatMap(({ packageName }) => listLibraryMembers(`${packageName}.${ownerName}`))
    .filter((member) => member.kind === kind)
    .map((member) => member.name);
}

function explainMissingImport(context: DiagnosticContext, name: string): Explanation | null {
  const [qualifiedName, ...otherNames] = findImportCandidates(name, context.javaVersion);
  if (qualifiedName === undefined) return null;
  const explanation = {
    title: `${name} needs an import`,
    body: `\`${name}\` is in Java's library. Each file that uses it must import \`${qualifiedName}\`.`,
    lessonId: "packages-and-imports",
  };
  const file = context.files.find(({ path }) => path === context.diagnostic.file);
  const edit = file && otherNames.length === 0 && createImportEdit(file.content, qualifiedName);
  if (!edit) return explanation;
  const label = "Add import";
  return { ...explanation, fix: { kind: "editText", label, path: file.path, edits: [edit] } };
}

function explainSimpleNameCase(
  context: DiagnosticContext,
  { kind, name }: UnresolvedSymbol,
): Explanation | null {
  const { diagnostic, files } = context;
  const visibleFiles =
    kind === "class" ? files : files.filter(({ path }) => path === diagnostic.file);
  const correctName = findCaseVariant(name, [
    ...visibleFiles.flatMap(({ content }) => listDeclaredNames(content, kind)),
    ...KEYWORDS_BY_KIND[kind],
    ...listLibraryClassVariants(context, { kind, name }),
  ]);
  if (correctName === undefined) return null;
  return explainLetterCase(context, { name, correctName, columnIndex: diagnostic.column - 1 });
}

/** "math.abs" means the class Math, but "scanner.nextInt" means a variable that does not exist. */
function listLibraryClassVariants(
  context: DiagnosticContext,
  { kind, name }: UnresolvedSymbol,
): string[] {
  const memberName = /^[\w$]+\.(\w+)/.exec(getSourceFromColumn(context.diagnostic))?.[1];
  return listLibraryClasses(context.javaVersion)
    .filter(({ simpleName }) => simpleName.toLowerCase() === name.toLowerCase())
    .filter(
      ({ packageName, simpleName }) =>
        kind === "class" ||
        listLibraryMembers(`${packageName}.${simpleName}`).some(
          (member) => member.isStatic && member.name === memberName,
        ),
    )
    .map(({ simpleName }) => simpleName);
}

function explainUnknownName(
  { diagnostic, files }: DiagnosticContext,
  { kind, name }: UnresolvedSymbol,
): Explanation {
  const title = `Java does not know the ${kind} ${name}`;
  if (kind === "class") {
    const body = `No class called \`${name}\` is declared or imported here. Check the spelling, import it, or add it to the project.`;
    return { title, body, lessonId: "packages-and-imports" };
  }
  if (kind === "method") {
    const body = `This class has no method \`${name}\`. Check the spelling. A method of another class needs its object or class name in front.`;
    return { title, body, lessonId: "methods" };
  }
  const content = files.find(({ path }) => path === diagnostic.file)?.content ?? "";
  const body = listDeclaredNames(content, "variable").includes(name)
    ? `\`${name}\` exists only from its declaration to the end of that block. Declare it earlier, outside the braces or the loop.`
    : `\`${name}\` is not declared. Check the spelling, or declare it with a type first. If it is text, put it in quotes.`;
  return { title, body, lessonId: "variables" };
}
