import type { SyntaxNode } from "@lezer/common";

import { getDeclaredType, type OutlineEntry } from "../../../src/domain/java/outline";
import { getNodeText } from "../../../src/domain/java/parser";
import type { Project } from "../model/Project";
import { getSignatures, readTypeParameters } from "../model/signatures";
import type { SourceFile } from "../model/SourceFile";
import { SourceType } from "../model/SourceType";
import { TypeScope } from "../model/TypeScope";
import { parseIncrementally } from "./incrementalParse";
import { repairCode } from "./repair";

/** Stands for the word at the cursor, so that `names.` parses as a complete field access. */
export const PLACEHOLDER = "$cursor";

/** The member around the cursor, repaired and parsed. `node` is the placeholder in `code`. */
export type CursorContext = { code: string; node: SyntaxNode; scope: TypeScope };

function isInsideBody({ body }: OutlineEntry, offset: number): boolean {
  return body !== null && body.from <= offset && offset <= body.to;
}

function isMethod({ header, body }: OutlineEntry): boolean {
  return (
    body !== null &&
    getSignatures(header, true)[0]?.kind === "method" &&
    !/^(?:else|do)\b/.test(header)
  );
}

/** Returns the innermost named type around `offset`. */
function findEnclosingType(project: Project, file: SourceFile, offset: number): SourceType | null {
  const [name] = [...file.typeEntries].find(([, entry]) => isInsideBody(entry, offset)) ?? [];
  const topLevelType = name ? project.findTopLevelType(file.packageName, name) : null;
  let type: SourceType | null = null;
  let innerType = topLevelType instanceof SourceType ? topLevelType : undefined;
  while (innerType) {
    type = innerType;
    innerType = type.listNestedTypes().find(({ entry }) => isInsideBody(entry, offset));
  }
  return type;
}

/** Returns the scope of the class that the top-level methods and fields of a file belong to. */
function createImplicitClassScope(project: Project, file: SourceFile): TypeScope {
  const body = { from: file.preamble.at(-1)?.to ?? 0, to: file.masked.length };
  const fileScope = new TypeScope(project, file);
  const implicitClass = new SourceType({ ...body, header: "", body }, file.masked, fileScope);
  return fileScope.enterType(implicitClass);
}

function createLocalType(
  header: string,
  body: SyntaxNode,
  code: string,
  scope: TypeScope,
): SourceType {
  const entry = {
    header,
    from: body.from,
    to: body.to,
    body: { from: body.from + 1, to: body.to - 1 },
  };
  return new SourceType(entry, code, scope);
}

/** Returns the header of a local or anonymous class, or null if `node` declares none. */
function getClassHeader(node: SyntaxNode, code: string): string | null {
  const body = node.lastChild;
  if (!body || !/^(?:Class|Record|Enum|Interface)Body$/.test(body.name)) return null;
  if (node.name !== "ObjectCreationExpression") return code.slice(node.from, body.from);
  return `class $Anonymous extends ${getNodeText(node.getChild("Type") ?? node, code)} `;
}

/** Adds the type parameters, local types and anonymous classes on the path to `node`. */
function addLocalDeclarations(outerScope: TypeScope, node: SyntaxNode, code: string): TypeScope {
  if (!node.parent) return outerScope;
  let scope = addLocalDeclarations(outerScope, node.parent, code);
  for (
    let sibling = node.parent.firstChild;
    sibling && sibling.to <= node.from;
    sibling = sibling.nextSibling
  ) {
    const header = sibling.name.endsWith("Declaration") ? getClassHeader(sibling, code) : null;
    if (header && sibling.lastChild)
      scope = scope.addLocalType(createLocalType(header, sibling.lastChild, code, scope));
  }
  const header = node.nextSibling ? null : getClassHeader(node.parent, code);
  if (header) return createLocalType(header, node, code, scope).scope;
  return scope.addTypeParameters(readTypeParameters(node, code));
}

/** Analyses the code around the placeholder, which `file` has at `offset`. */
export function analyzeCursor(project: Project, file: SourceFile, offset: number): CursorContext {
  const type = findEnclosingType(project, file, offset);
  const entry = (type ?? file).entries.find(({ from, to }) => from <= offset && offset < to);
  const end = offset + PLACEHOLDER.length;
  // Outside types and methods the cursor is among the bare statements of a snippet.
  const isStatement =
    !type && !(entry && (isMethod(entry) || getDeclaredType(entry)) && entry.from < offset);
  const code = repairCode(
    isStatement
      ? `{${file.masked.slice(file.entries[0]?.from ?? offset, end)}`
      : file.masked.slice(entry?.from ?? offset, end),
  );
  const node = parseIncrementally(code).resolveInner(code.lastIndexOf(PLACEHOLDER), 1);
  const scope = type?.scope ?? createImplicitClassScope(project, file);
  return { code, node, scope: addLocalDeclarations(scope, node, code) };
}
