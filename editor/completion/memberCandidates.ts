import type { Candidate } from "./candidate";
import type { BoundMember } from "./model/hierarchy";
import { SourceType } from "./model/SourceType";
import {
  formatRawType,
  formatType,
  type Member,
  substituteType,
  type TypeDeclaration,
} from "./model/types";
import type { TypeScope } from "./model/TypeScope";
import { getMemberPopularity } from "./popularity";

// Longer overloads, such as those of List.of, would only fill the list.
const MAX_EXTRA_OVERLOAD_ARITY = 3;

function getOutermostType(type: TypeDeclaration): TypeDeclaration {
  return type.enclosingType?.simpleName ? getOutermostType(type.enclosingType) : type;
}

/** `isInherited` tells whether the member is reached without a receiver, or by `this` or `super`. */
export function isAccessible(
  { member, owner }: BoundMember,
  scope: TypeScope,
  isInherited: boolean,
): boolean {
  if (member.access === "public" || !owner) return true;
  if (member.access === "protected") return isInherited && owner.simpleName !== "Object";
  const ownerRoot = getOutermostType(owner);
  return scope.enclosingTypes.some(
    (type) => type.simpleName === "" || getOutermostType(type) === ownerRoot,
  );
}

function formatParameters({ member, bindings }: BoundMember): string {
  const parameters = member.parameters.map(
    ({ name, type }) => `${formatRawType(substituteType(type, bindings))} ${name}`,
  );
  const text = `(${parameters.join(", ")})`;
  return member.isVariadic ? text.replace(/\[\]( \S+)$/, "...$1") : text;
}

function getRelevance({ member, owner }: BoundMember): number {
  if (member.isDeprecated) return 0;
  if (owner instanceof SourceType || !owner) return 70;
  return (owner.simpleName === "Object" ? 10 : 40) + getMemberPopularity(member.name);
}

/** Prefers few parameters, except that `println(String x)` is more useful than `println()`. */
function getOverloadCost({ parameters, type, isDeprecated }: Member): number {
  const arity = parameters.length === 0 && type.name === "void" ? 1.5 : parameters.length;
  return arity + (isDeprecated ? 100 : 0) - (parameters[0]?.type.name === "String" ? 0.25 : 0);
}

/**
 * Creates one candidate per field and per method name and arity. The further overloads of a name
 * rank below the first overloads of the others.
 */
export function createMemberCandidates(
  members: BoundMember[],
  areParenthesesInserted: boolean,
): Candidate[] {
  const candidates = new Map<string, Candidate>();
  const listedMethodNames = new Set<string>();
  const sortedMembers = [...members].sort(
    (left, right) => getOverloadCost(left.member) - getOverloadCost(right.member),
  );
  for (const boundMember of sortedMembers) {
    const { kind, name, parameters, type } = boundMember.member;
    const key = `${kind} ${name} ${parameters.length}`;
    const isExtraOverload = kind === "method" && listedMethodNames.has(name);
    if (candidates.has(key) || (isExtraOverload && parameters.length > MAX_EXTRA_OVERLOAD_ARITY))
      continue;

    const detail = formatType(substituteType(type, boundMember.bindings));
    const relevance = getRelevance(boundMember) - (isExtraOverload ? 16 : 0);
    if (kind === "field") {
      candidates.set(key, { kind, name, detail, relevance: relevance + 1 });
      continue;
    }
    listedMethodNames.add(name);
    const call = parameters.length > 0 ? `${name}(\${})` : `${name}()`;
    const template = areParenthesesInserted ? call : undefined;
    candidates.set(key, {
      kind: "method",
      name,
      suffix: formatParameters(boundMember),
      detail,
      template,
      relevance,
    });
  }
  return [...candidates.values()];
}
