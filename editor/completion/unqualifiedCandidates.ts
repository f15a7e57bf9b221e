import type { SyntaxNode } from "@lezer/common";

import type { CursorContext } from "./analysis/cursor";
import { getPosition } from "./analysis/position";
import type { TypeInferrer } from "./analysis/TypeInferrer";
import { findAncestorNode, iterateVariableDefinitions } from "./analysis/variables";
import type { Candidate } from "./candidate";
import { listKeywordsAndSnippets } from "./keywords";
import { createMemberCandidates, isAccessible } from "./memberCandidates";
import { listMembers } from "./model/hierarchy";
import { formatType, type NameFilter } from "./model/types";
import { createConstructorCandidate, listTypeCandidates } from "./typeCandidates";

export type WordRequest = CursorContext & {
  inferrer: TypeInferrer;
  filter: NameFilter;
  /** The repaired code from the start of the statement or member to the word. */
  precedingText: string;
  areParenthesesInserted: boolean;
};

function listVariableCandidates({ node, inferrer, filter }: WordRequest): Candidate[] {
  const candidates = new Map<string, Candidate>();
  for (const definition of iterateVariableDefinitions(node)) {
    const name = inferrer.getText(definition);
    if (candidates.has(name) || !filter(name)) continue;
    const type = inferrer.inferVariableType(definition);
    const relevance = 90 - Math.min(candidates.size, 10) / 2;
    candidates.set(name, {
      kind: "variable",
      name,
      detail: type ? formatType(type) : "",
      relevance,
    });
  }
  return [...candidates.values()];
}

function isInStaticMember(node: SyntaxNode): boolean {
  const member = findAncestorNode(node, [
    "MethodDeclaration",
    "FieldDeclaration",
    "StaticInitializer",
  ]);
  return (
    member?.name === "StaticInitializer" ||
    Boolean(member?.getChild("Modifiers")?.getChild("static"))
  );
}

function listValueCandidates(request: WordRequest): Candidate[] {
  const { node, scope, inferrer, filter } = request;
  const variables = listVariableCandidates(request);
  const isStatic = isInStaticMember(node);
  const members = inferrer.listUnqualifiedMembers(filter).filter((boundMember) => {
    const { kind, name } = boundMember.member;
    const isShadowed = kind === "field" && variables.some((variable) => variable.name === name);
    return (
      (boundMember.member.isStatic || !isStatic) &&
      !isShadowed &&
      isAccessible(boundMember, scope, true)
    );
  });
  return [...variables, ...createMemberCandidates(members, request.areParenthesesInserted)];
}

/** Lists the constants that a `case` label can name, if the switch is on an enum. */
function listEnumLabels({ node, scope, inferrer, filter }: WordRequest): Candidate[] {
  const selector = findAncestorNode(node, ["SwitchBlock"])?.prevSibling;
  const type = selector && inferrer.inferType(selector);
  if (type?.declaration?.kind !== "enum") return [];
  const constants = listMembers(type, filter, scope.project.library).filter(
    ({ member }) => member.kind === "field" && member.type.declaration === type.declaration,
  );
  return createMemberCandidates(constants, false);
}

function listConstructorCandidates(request: WordRequest): Candidate[] {
  const { node, scope, inferrer, filter, areParenthesesInserted } = request;
  const creation = findAncestorNode(node, ["ObjectCreationExpression", "ArrayCreationExpression"]);
  const expectedType = creation && inferrer.inferExpectedType(creation);
  const types = listTypeCandidates(scope, filter);
  if (!areParenthesesInserted || expectedType?.name === "[]") return types;
  return types.map((candidate) =>
    createConstructorCandidate(
      candidate,
      scope.findType(candidate.importName ?? candidate.name),
      expectedType,
    ),
  );
}

/** Lists what a word without a dot before it can be. */
export function listUnqualifiedCandidates(request: WordRequest): Candidate[] {
  const { scope, filter, precedingText } = request;
  const position = getPosition(request, precedingText);
  const keywords = listKeywordsAndSnippets(position, scope.project.library.javaVersion);
  switch (position) {
    case "newName":
    case "afterTypeName":
    case "afterParameters":
      return keywords;
    case "annotation":
    case "member":
      return [...keywords, ...listTypeCandidates(scope, filter)];
    case "constructorCall":
      return [...keywords, ...listConstructorCandidates(request)];
    default: {
      const enumLabels = /\bcase\s[\w\s,]*$/.test(precedingText) ? listEnumLabels(request) : [];
      if (enumLabels.length > 0) return enumLabels;
      return [...listValueCandidates(request), ...keywords, ...listTypeCandidates(scope, filter)];
    }
  }
}
