import type { Qualifier } from "./analysis/TypeInferrer";
import type { Candidate } from "./candidate";
import { createMemberCandidates, isAccessible } from "./memberCandidates";
import { listInheritedNestedTypes, listMembers } from "./model/hierarchy";
import { createClassType, type NameFilter } from "./model/types";
import type { TypeScope } from "./model/TypeScope";
import { createNestedTypeCandidate, listPackageCandidates } from "./typeCandidates";

export type MemberAccess = {
  qualifier: Qualifier;
  /** "call" follows a dot in an expression, "reference" follows `::`. */
  usage: "call" | "reference" | "import";
  isThisOrSuper: boolean;
  areParenthesesInserted: boolean;
};

/** Lists what can follow a dot or `::`. */
export function listQualifiedCandidates(
  memberAccess: MemberAccess,
  scope: TypeScope,
  filter: NameFilter,
): Candidate[] {
  const { qualifier, usage, isThisOrSuper } = memberAccess;
  if (qualifier.kind === "package") return listPackageCandidates(scope.project, qualifier.name);

  const isType = qualifier.kind === "type";
  const members = listMembers(qualifier.type, filter, scope.project.library).filter(
    (boundMember) =>
      isAccessible(boundMember, scope, isThisOrSuper) &&
      (usage === "reference"
        ? boundMember.member.kind === "method" && (isType || !boundMember.member.isStatic)
        : boundMember.member.isStatic === isType),
  );
  const candidates = createMemberCandidates(
    members,
    usage === "call" && memberAccess.areParenthesesInserted,
  );
  if (!isType) return candidates;
  if (usage === "reference")
    return [...candidates, { kind: "keyword", name: "new", relevance: 30 }];

  const { declaration } = qualifier.type;
  const nestedTypes = declaration ? listInheritedNestedTypes(declaration) : [];
  const keywords: Candidate[] =
    usage === "call" ? [{ kind: "keyword", name: "class", relevance: 0 }] : [];
  return [...candidates, ...nestedTypes.map(createNestedTypeCandidate), ...keywords];
}

/** `statement` is the text of an import declaration up to the word at the cursor. */
export function listImportCandidates(
  statement: string,
  scope: TypeScope,
  filter: NameFilter,
): Candidate[] {
  const name = /(\S*)\.$/.exec(statement)?.[1] ?? "";
  const declaration = scope.project.findQualifiedType(name);
  const qualifier: Qualifier = declaration
    ? { kind: "type", type: createClassType(declaration) }
    : { kind: "package", name };
  const memberAccess: MemberAccess = {
    qualifier,
    usage: "import",
    isThisOrSuper: false,
    areParenthesesInserted: false,
  };
  const candidates = listQualifiedCandidates(memberAccess, scope, filter);
  if (/^import\s+$/.test(statement))
    return [...candidates, { kind: "keyword", name: "static", relevance: 0 }];
  if (/^import\s+static\b/.test(statement)) return candidates;
  return candidates.filter(({ kind }) => kind === "class" || kind === "package");
}
