import type { SyntaxNode } from "@lezer/common";

import { type CursorContext, PLACEHOLDER } from "./analysis/cursor";
import type { TypeInferrer } from "./analysis/TypeInferrer";
import { findAncestorNode, iterateVariableDefinitions } from "./analysis/variables";
import type { Candidate } from "./candidate";
import { createKeywordCandidates, listKeywordsAndSnippets } from "./keywords";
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
  const primitives = createKeywordCandidates(
    "int double boolean char long float byte short",
    scope.project.library.javaVersion,
  );
  const types = listTypeCandidates(scope, filter);
  if (!areParenthesesInserted || expectedType?.name === "[]") return [...primitives, ...types];
  return [
    ...primitives,
    ...types.map((candidate) =>
      createConstructorCandidate(
        candidate,
        scope.findType(candidate.importName ?? candidate.name),
        expectedType,
      ),
    ),
  ];
}

function isInMemberHeader({ node, code }: WordRequest): boolean {
  const container = findAncestorNode(node, [
    "Block",
    "ConstructorBody",
    "ClassBody",
    "VariableDeclarator",
  ]);
  if (container?.name === "VariableDeclarator")
    return container.from === node.from && container.parent?.name === "FieldDeclaration";
  return container ? container.name === "ClassBody" : !code.slice(0, node.from).includes("=");
}

function listHeaderCandidates({ precedingText, scope, filter }: WordRequest): Candidate[] {
  const { javaVersion } = scope.project.library;
  const modifiers =
    /(?:^|[(,<@]|@\w+|\b(?:public|private|protected|static|final|abstract|synchronized|default|sealed|volatile|transient|native|extends|implements|permits|throws|super)|^[^(]*\s<.*>)\s*$/;
  if (modifiers.test(precedingText)) {
    return [
      ...listKeywordsAndSnippets("member", javaVersion),
      ...listTypeCandidates(scope, filter),
    ];
  }
  if (/\b(?:class|interface|enum|record)\s+\S/.test(precedingText)) {
    return createKeywordCandidates("extends implements permits", javaVersion);
  }
  // After a parameter list only `throws` can follow; after a type, a new name.
  return /\)\s*$/.test(precedingText) ? createKeywordCandidates("throws", javaVersion) : [];
}

/** Lists what a word without a dot before it can be. */
export function listUnqualifiedCandidates(request: WordRequest): Candidate[] {
  const { node, scope, filter, precedingText } = request;
  const { javaVersion } = scope.project.library;
  if (/@$/.test(precedingText)) return listTypeCandidates(scope, filter);
  if (/\bnew\s+$/.test(precedingText)) return listConstructorCandidates(request);

  const isTopLevel =
    scope.enclosingTypes[0]?.simpleName === "" &&
    node.parent?.parent?.parent?.name === "ClassContent";
  const isTopLevelHeader =
    isTopLevel &&
    /^(?:public|private|static|final|abstract|sealed|class|interface|enum|record)\b/.test(
      precedingText,
    );
  if (isTopLevelHeader || isInMemberHeader(request)) return listHeaderCandidates(request);
  if (node.name === "Definition" && request.inferrer.getText(node) === PLACEHOLDER) return [];

  const enumLabels = /\bcase\s[\w\s,]*$/.test(precedingText) ? listEnumLabels(request) : [];
  if (enumLabels.length > 0) return enumLabels;

  const isStatementStart =
    /(?:^|\belse|\bdo|->|:|\))\s*$/.test(precedingText) &&
    node.parent?.name !== "TernaryExpression" &&
    node.parent?.name !== "ForSpec";
  const keywords = [
    ...listKeywordsAndSnippets(isStatementStart ? "statement" : "expression", javaVersion),
    // A lambda body, a switch rule and a cast also accept a value.
    ...(isStatementStart && precedingText !== ""
      ? createKeywordCandidates("true false null", javaVersion)
      : []),
    ...(isTopLevel && precedingText === ""
      ? [
          ...listKeywordsAndSnippets("member", javaVersion),
          ...createKeywordCandidates("import package", javaVersion),
        ]
      : []),
  ];
  const uniqueKeywords = new Map(keywords.map((keyword) => [keyword.name, keyword]));
  return [
    ...listValueCandidates(request),
    ...uniqueKeywords.values(),
    ...listTypeCandidates(scope, filter),
  ];
}
