import type { SyntaxNode } from "@lezer/common";

import { type BoundMember, findFunctionalMethod, listMembers } from "../model/hierarchy";
import type { Library } from "../model/Library";
import { listParameterDefinitions } from "../model/signatures";
import {
  type Bindings,
  createSelfType,
  type JavaType,
  substituteType,
  UNKNOWN_TYPE,
} from "../model/types";
import { getParameterType, scoreArgument, unifyTypes } from "./generics";
import type { TypeInferrer } from "./TypeInferrer";

export function listLambdaParameters(lambda: SyntaxNode): SyntaxNode[] {
  const formalParameters = lambda.getChild("FormalParameters");
  if (formalParameters) return listParameterDefinitions(formalParameters);
  return (lambda.getChild("InferredParameters") ?? lambda).getChildren("Definition");
}

function isFunction(node: SyntaxNode): boolean {
  return node.name === "LambdaExpression" || node.name === "MethodReference";
}

function listArguments(call: SyntaxNode): SyntaxNode[] {
  return call.getChild("ArgumentList")?.getChildren("Expression") ?? [];
}

/** Chooses the overload of a method or constructor call and infers its type arguments. */
export class CallResolver {
  constructor(
    private readonly inferrer: TypeInferrer,
    private readonly library: Library,
  ) {}

  inferResultType(call: SyntaxNode): JavaType | null {
    const target = this.resolveCall(call, listArguments(call).length);
    return target && substituteType(target.member.type, target.bindings);
  }

  /** Only the arguments before `argument` are examined, since its own type may depend on this. */
  inferParameterType(call: SyntaxNode, argument: SyntaxNode): JavaType | null {
    const index = listArguments(call).findIndex((node) => node.from === argument.from);
    const target = index < 0 ? null : this.resolveCall(call, index);
    const parameterType = target && getParameterType(target.member, index);
    return parameterType ? substituteType(parameterType, target.bindings) : null;
  }

  /** Returns the parameter types of a lambda or method reference from the type expected of it. */
  inferFunctionParameterTypes(node: SyntaxNode): JavaType[] {
    const expectedType = this.inferrer.inferExpectedType(node);
    const method = expectedType && findFunctionalMethod(expectedType, this.library);
    return method?.member.parameters.map(({ type }) => substituteType(type, method.bindings)) ?? [];
  }

  private resolveCall(call: SyntaxNode, examinedCount: number): BoundMember | null {
    const argumentNodes = listArguments(call);
    const overloads = this.listOverloads(call);
    const overload = overloads
      .map((candidate) => ({
        candidate,
        score: this.scoreOverload(candidate, argumentNodes, examinedCount),
      }))
      .sort((left, right) => right.score - left.score)[0]?.candidate;
    if (!overload) return null;

    const { member } = overload;
    const inferredBindings: Bindings = new Map(
      member.typeParameters.map((name) => [name, UNKNOWN_TYPE]),
    );
    if (inferredBindings.size > 0) {
      const explicitTypes = call.getChild("TypeArguments")?.getChildren("Type") ?? [];
      explicitTypes.forEach((node, index) =>
        inferredBindings.set(
          member.typeParameters[index] ?? "",
          this.inferrer.resolveTypeNode(node),
        ),
      );
      argumentNodes
        .slice(0, examinedCount)
        .forEach((node, index) => this.bindArgument(overload, node, index, inferredBindings));
      unifyTypes(
        member.type,
        this.inferrer.inferExpectedType(call),
        inferredBindings,
        this.library,
      );
    }
    return { ...overload, bindings: new Map([...overload.bindings, ...inferredBindings]) };
  }

  private bindArgument(
    { member }: BoundMember,
    node: SyntaxNode,
    index: number,
    inferredBindings: Bindings,
  ): void {
    const argumentType = isFunction(node) ? null : this.inferrer.inferType(node);
    const parameterType = getParameterType(member, index, argumentType);
    if (!parameterType) return;
    if (!isFunction(node))
      return unifyTypes(parameterType, argumentType, inferredBindings, this.library);

    const method = findFunctionalMethod(parameterType, this.library);
    if (!method) return;
    const returnType = substituteType(method.member.type, method.bindings);
    unifyTypes(returnType, this.inferFunctionResultType(node), inferredBindings, this.library);
    // `Person::name` also states the type of the first parameter.
    const firstType = method.member.parameters[0]?.type;
    const receiverType = node.name === "MethodReference" ? this.inferReferenceReceiver(node) : null;
    if (firstType)
      unifyTypes(
        substituteType(firstType, method.bindings),
        receiverType,
        inferredBindings,
        this.library,
      );
  }

  private inferFunctionResultType(node: SyntaxNode): JavaType | null {
    if (node.name === "LambdaExpression") {
      const body = node.getChild("Block")?.getChild("ReturnStatement") ?? node;
      const result = body.getChild("Expression");
      return result && this.inferrer.inferType(result);
    }
    if (node.getChild("new"))
      return node.firstChild && this.inferrer.resolveTypeNode(node.firstChild);
    const method = this.findReferencedMethod(node)?.method;
    return method ? substituteType(method.member.type, method.bindings) : null;
  }

  private inferReferenceReceiver(reference: SyntaxNode): JavaType | null {
    return this.findReferencedMethod(reference)?.receiverType ?? null;
  }

  /** `receiverType` is set when the function's first argument is the receiver of the method. */
  private findReferencedMethod(
    reference: SyntaxNode,
  ): { method: BoundMember; receiverType: JavaType | null } | null {
    const qualifier = reference.firstChild && this.inferrer.resolveQualifier(reference.firstChild);
    if (!qualifier || qualifier.kind === "package" || !reference.lastChild) return null;
    const name = this.inferrer.getText(reference.lastChild);
    // In `Map.Entry::getKey` the type arguments come from the function's first parameter.
    const [firstType] = this.inferFunctionParameterTypes(reference);
    const isRefined =
      qualifier.kind === "type" && firstType?.declaration === qualifier.type.declaration;
    const type = isRefined && firstType ? firstType : qualifier.type;
    const [method] = listMembers(type, (candidate) => candidate === name, this.library).filter(
      ({ member }) => member.kind === "method",
    );
    if (!method) return null;
    return {
      method,
      receiverType: qualifier.kind === "type" && !method.member.isStatic ? type : null,
    };
  }

  private listOverloads(call: SyntaxNode): BoundMember[] {
    if (call.name === "ObjectCreationExpression") return this.listConstructors(call);
    const nameNode = call.getChild("MethodName");
    if (!nameNode || !call.firstChild) return [];
    const name = this.inferrer.getText(nameNode);
    const filter = (candidate: string): boolean => candidate === name;
    const qualifier =
      nameNode.from > call.from ? this.inferrer.resolveQualifier(call.firstChild) : undefined;
    if (qualifier === null || qualifier?.kind === "package") return [];
    const members = qualifier
      ? listMembers(qualifier.type, filter, this.library)
      : this.inferrer.listUnqualifiedMembers(filter);
    return members.filter(({ member }) => member.kind === "method");
  }

  /** Treats a constructor as a method that returns its class, generic in the diamond's arguments. */
  private listConstructors(creation: SyntaxNode): BoundMember[] {
    const typeNode = creation.getChild("Type");
    const type = typeNode && this.inferrer.resolveTypeNode(typeNode);
    const owner = type?.declaration;
    if (!owner) return [];
    const typeParameters = type.arguments.length === 0 ? owner.typeParameters : [];
    const bindings = new Map(
      type.arguments.map((argument, index) => [owner.typeParameters[index] ?? "", argument]),
    );
    return owner
      .listMembers((name) => name === "new")
      .map((member) => ({
        member: { ...member, type: createSelfType(owner), typeParameters },
        owner,
        bindings,
      }));
  }

  private scoreOverload(
    { member, bindings }: BoundMember,
    argumentNodes: SyntaxNode[],
    examinedCount: number,
  ): number {
    const missingCount = member.parameters.length - argumentNodes.length;
    if (missingCount < 0 && !member.isVariadic) return -100;
    // A call at the cursor may still lack its later arguments.
    let score = member.isVariadic ? -1 : -3 * missingCount;
    argumentNodes.forEach((node, index) => {
      const argumentType =
        index < examinedCount && !isFunction(node) ? this.inferrer.inferType(node) : null;
      const declaredType = getParameterType(member, index, argumentType) ?? UNKNOWN_TYPE;
      if (isFunction(node)) {
        const method = findFunctionalMethod(declaredType, this.library)?.member;
        const hasSameArity =
          node.name === "MethodReference" ||
          method?.parameters.length === listLambdaParameters(node).length;
        score += method && hasSameArity ? 2 : -8;
      } else if (argumentType) {
        score += scoreArgument(substituteType(declaredType, bindings), argumentType, this.library);
      }
    });
    return score;
  }
}
