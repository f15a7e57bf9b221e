import type { SyntaxNode } from "@lezer/common";

import { getNodeText } from "../../../src/domain/java/parser";
import {
  type BoundMember,
  getElementType,
  listInheritedNestedTypes,
  listMembers,
} from "../model/hierarchy";
import type { Library } from "../model/Library";
import { readDeclaredType } from "../model/signatures";
import { parseTypeReference } from "../model/typeReference";
import {
  createArrayType,
  createClassType,
  createSelfType,
  type JavaType,
  type NameFilter,
  substituteType,
} from "../model/types";
import type { TypeScope } from "../model/TypeScope";
import { CallResolver, listLambdaParameters } from "./CallResolver";
import { inferLiteralType, inferOperatorType } from "./operators";
import { findAncestorNode, iterateVariableDefinitions } from "./variables";

/** What the text before a dot denotes. */
export type Qualifier =
  | { kind: "value" | "type"; type: JavaType }
  | { kind: "package"; name: string };

/** Infers the types of the expressions in `code`. Null stands for a type that is not known. */
export class TypeInferrer {
  private readonly library: Library;
  private readonly calls: CallResolver;
  private readonly cache = new Map<string, JavaType | null>();

  constructor(
    private readonly code: string,
    private readonly scope: TypeScope,
  ) {
    this.library = scope.project.library;
    this.calls = new CallResolver(this, this.library);
  }

  getText(node: SyntaxNode): string {
    return getNodeText(node, this.code);
  }

  resolveTypeNode(node: SyntaxNode): JavaType {
    return this.scope.resolveType(parseTypeReference(this.getText(node)));
  }

  inferType(node: SyntaxNode): JavaType | null {
    return this.memoizeType("type", node, () => this.computeType(node));
  }

  /** Returns the type that the context of `node` requires, such as that of the assigned variable. */
  inferExpectedType(node: SyntaxNode): JavaType | null {
    return this.memoizeType("expected", node, () => this.computeExpectedType(node));
  }

  inferVariableType(definition: SyntaxNode): JavaType | null {
    const declaredType = readDeclaredType(definition, this.code);
    if (declaredType && declaredType.name !== "var") return this.scope.resolveType(declaredType);
    const declarator = definition.parent;
    const value =
      declarator?.name === "LambdaExpression" ? null : declarator?.getChild("Expression");
    if (value) {
      const valueType = this.inferType(value);
      return valueType && declarator?.name === "ForSpec"
        ? getElementType(valueType, this.library)
        : valueType;
    }
    if (declarator?.name === "InferredPattern") return this.inferComponentType(declarator);
    const lambda = findAncestorNode(definition, ["LambdaExpression"]);
    if (!lambda) return null;
    const index = listLambdaParameters(lambda).findIndex((node) => node.from === definition.from);
    return this.calls.inferFunctionParameterTypes(lambda)[index] ?? null;
  }

  resolveQualifier(node: SyntaxNode): Qualifier | null {
    if (node.name === "Identifier" || node.name === "TypeName") return this.resolveName(node);
    if (node.name === "FieldAccess" || node.name === "ScopedTypeName")
      return this.resolveSelection(node);
    if (node.type.is("Type")) return { kind: "type", type: this.resolveTypeNode(node) };
    const type = this.inferType(node);
    return type && { kind: "value", type };
  }

  /** Lists the members of the enclosing types and those that are statically imported. */
  listUnqualifiedMembers(filter: NameFilter): BoundMember[] {
    const { enclosingTypes, file, project } = this.scope;
    const importedMembers = file.staticImports.flatMap((importedName) => {
      const separatorIndex = importedName.lastIndexOf(".");
      const owner = project.findQualifiedType(importedName.slice(0, separatorIndex));
      const memberName = importedName.slice(separatorIndex + 1);
      const isImported = (name: string): boolean =>
        filter(name) && (memberName === "*" || memberName === name);
      return owner ? listMembers(createClassType(owner), isImported, this.library) : [];
    });
    return [
      ...enclosingTypes.flatMap((type) => listMembers(createSelfType(type), filter, this.library)),
      ...importedMembers.filter(({ member }) => member.isStatic),
    ];
  }

  /** The null entry also ends a cycle, which incomplete code can contain. */
  private memoizeType(
    purpose: string,
    node: SyntaxNode,
    compute: () => JavaType | null,
  ): JavaType | null {
    const key = `${purpose} ${node.name} ${node.from} ${node.to}`;
    if (!this.cache.has(key)) {
      this.cache.set(key, null);
      this.cache.set(key, compute());
    }
    return this.cache.get(key) ?? null;
  }

  private inferOptionalType(node: SyntaxNode | null | undefined): JavaType | null {
    return node ? this.inferType(node) : null;
  }

  private computeType(node: SyntaxNode): JavaType | null {
    const typeNode = node.getChild("Type");
    const [thisType] = this.scope.enclosingTypes;
    switch (node.name) {
      case "Identifier":
      case "FieldAccess": {
        const qualifier = this.resolveQualifier(node);
        return qualifier?.kind === "value" ? qualifier.type : null;
      }
      case "MethodInvocation":
        return this.calls.inferResultType(node);
      case "ObjectCreationExpression":
        return this.calls.inferResultType(node) ?? (typeNode && this.resolveTypeNode(typeNode));
      case "CastExpression":
        return typeNode && this.resolveTypeNode(typeNode);
      case "ArrayCreationExpression":
        return (
          typeNode &&
          node.getChildren("Dimension").reduce(createArrayType, this.resolveTypeNode(typeNode))
        );
      case "ArrayAccess":
        return this.inferOptionalType(node.firstChild)?.arguments[0] ?? null;
      case "ClassLiteral":
        return this.library.getLangType("Class", typeNode ? [this.resolveTypeNode(typeNode)] : []);
      case "this":
        return thisType ? createSelfType(thisType) : null;
      case "super":
        return (
          thisType?.listSupertypes().find((type) => type.declaration?.kind === "class") ??
          this.library.getLangType("Object")
        );
      case "SwitchExpression": {
        const rule = node.getChild("SwitchBlock")?.getChild("SwitchRule");
        return this.inferOptionalType(rule?.getChild("ExpressionStatement")?.firstChild);
      }
      default:
        return (
          inferLiteralType(node.name, this.getText(node), this.library) ??
          inferOperatorType(node, this, this.library)
        );
    }
  }

  private computeExpectedType(node: SyntaxNode): JavaType | null {
    const { parent } = node;
    switch (parent?.name) {
      case "ArgumentList":
        return parent.parent && this.calls.inferParameterType(parent.parent, node);
      case "VariableDeclarator":
      case "Resource":
        return this.resolveDeclaredType(parent);
      case "AssignmentExpression":
        return node.prevSibling && this.inferOptionalType(parent.firstChild);
      case "ReturnStatement":
        return this.resolveDeclaredType(
          findAncestorNode(parent, ["MethodDeclaration", "LambdaExpression"]),
        );
      case "ThrowStatement":
        return this.library.getLangType("Throwable");
      case "ParenthesizedExpression":
      case "TernaryExpression":
        return this.inferExpectedType(parent);
      default:
        return null;
    }
  }

  private resolveDeclaredType(declarator: SyntaxNode | null): JavaType | null {
    const definition = declarator?.getChild("Definition");
    const declaredType = definition && readDeclaredType(definition, this.code);
    return declaredType && declaredType.name !== "var"
      ? this.scope.resolveType(declaredType)
      : null;
  }

  /** Returns the type of `var x` in the record pattern `Point(var x, var y)`. */
  private inferComponentType(pattern: SyntaxNode): JavaType | null {
    const typeNode = pattern.parent?.getChild("Type");
    const record = typeNode && this.resolveTypeNode(typeNode).declaration;
    const index = pattern.parent
      ?.getChildren(",")
      .filter((comma) => comma.to <= pattern.from).length;
    // The canonical constructor follows those that the record declares.
    return (
      record?.listMembers((name) => name === "new").at(-1)?.parameters[index ?? 0]?.type ?? null
    );
  }

  private resolveName(node: SyntaxNode): Qualifier | null {
    const name = this.getText(node);
    for (const definition of iterateVariableDefinitions(node)) {
      if (this.getText(definition) !== name) continue;
      const type = this.inferVariableType(definition);
      return type && { kind: "value", type };
    }
    const field = selectField(this.listUnqualifiedMembers((candidate) => candidate === name));
    if (field) return field;
    const declaration = this.scope.findType(name);
    return declaration
      ? { kind: "type", type: createClassType(declaration) }
      : { kind: "package", name };
  }

  private resolveSelection(node: SyntaxNode): Qualifier | null {
    const qualifier = node.firstChild && this.resolveQualifier(node.firstChild);
    if (!qualifier || !node.lastChild) return null;
    const name = this.getText(node.lastChild);
    if (qualifier.kind === "package") {
      const declaration = this.scope.project.findTopLevelType(qualifier.name, name);
      if (declaration) return { kind: "type", type: createClassType(declaration) };
      return { kind: "package", name: `${qualifier.name}.${name}` };
    }
    if (name === "this") return { kind: "value", type: qualifier.type };
    const field = selectField(
      listMembers(qualifier.type, (candidate) => candidate === name, this.library),
    );
    if (field || !qualifier.type.declaration) return field;
    const nestedType = listInheritedNestedTypes(qualifier.type.declaration).find(
      (type) => type.simpleName === name,
    );
    return nestedType ? { kind: "type", type: createClassType(nestedType) } : null;
  }
}

function selectField(members: BoundMember[]): Qualifier | null {
  const field = members.find(({ member }) => member.kind === "field");
  return field ? { kind: "value", type: substituteType(field.member.type, field.bindings) } : null;
}
