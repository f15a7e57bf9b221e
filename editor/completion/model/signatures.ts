import type { SyntaxNode } from "@lezer/common";

import { getNodeText, parseMembers } from "../../../src/domain/java/parser";
import { parseTypeReference } from "./typeReference";
import type { Member, TypeReference } from "./types";

const MAX_CACHED_HEADER_COUNT = 20_000;

export type TypeParameterSignature = { name: string; bound: TypeReference | null };

export type ParameterSignature = { name: string; type: TypeReference };

/** A declaration as written, before its type names are resolved. */
export type Signature = {
  kind: Member["kind"] | "type";
  name: string;
  modifiers: string[];
  type: TypeReference;
  /** For a record, its components. */
  parameters: ParameterSignature[];
  isVariadic: boolean;
  typeParameters: TypeParameterSignature[];
  supertypes: TypeReference[];
};

const signatureCache = new Map<string, Signature[]>();

/** Returns the type that is written for the variable or method named by `definition`. */
export function readDeclaredType(definition: SyntaxNode, source: string): TypeReference | null {
  const declarator = definition.parent;
  const declaration = declarator?.name === "VariableDeclarator" ? declarator.parent : declarator;
  const typeNode = (declaration?.getChild("CatchType") ?? declaration)?.getChild("Type");
  if (!declarator || !declaration || !typeNode) return null;
  // Dimensions may follow the name, as in `int marks[]`.
  const isVariadic = source.slice(typeNode.to, definition.from).includes("...");
  const dimensionCount = declarator.getChildren("Dimension").length + (isVariadic ? 1 : 0);
  return parseTypeReference(getNodeText(typeNode, source) + "[]".repeat(dimensionCount));
}

export function listParameterDefinitions(parameterList: SyntaxNode | null): SyntaxNode[] {
  const definitions: SyntaxNode[] = [];
  for (let node = parameterList?.firstChild; node; node = node.nextSibling) {
    const definition = (node.getChild("VariableDeclarator") ?? node).getChild("Definition");
    if (definition) definitions.push(definition);
  }
  return definitions;
}

export function readTypeParameters(
  declaration: SyntaxNode,
  source: string,
): TypeParameterSignature[] {
  const nodes = declaration.getChild("TypeParameters")?.getChildren("TypeParameter") ?? [];
  return nodes.map((node) => {
    const bound = node.getChild("TypeBound")?.getChild("Type");
    return {
      name: getNodeText(node.getChild("Definition") ?? node, source),
      bound: bound ? parseTypeReference(getNodeText(bound, source)) : null,
    };
  });
}

function readSupertypes(declaration: SyntaxNode, source: string): TypeReference[] {
  const interfaces =
    declaration.getChild("SuperInterfaces") ?? declaration.getChild("ExtendsInterfaces");
  return [declaration.getChild("Superclass"), interfaces?.getChild("InterfaceTypeList")]
    .flatMap((clause) => clause?.getChildren("Type") ?? [])
    .map((node) => parseTypeReference(getNodeText(node, source)));
}

function getKind(declaration: SyntaxNode): Signature["kind"] {
  if (declaration.name === "FieldDeclaration") return "field";
  if (declaration.name === "MethodDeclaration") return "method";
  return declaration.name === "ConstructorDeclaration" ? "constructor" : "type";
}

function readSignature(declaration: SyntaxNode, definition: SyntaxNode, source: string): Signature {
  const modifiers = declaration.getChild("Modifiers");
  const parameterList =
    declaration.getChild("FormalParameters") ?? declaration.getChild("RecordHeader");
  const unknownType = parseTypeReference("?");
  return {
    kind: getKind(declaration),
    name: getNodeText(definition, source),
    modifiers: modifiers ? getNodeText(modifiers, source).split(/\s+/) : [],
    type: readDeclaredType(definition, source) ?? unknownType,
    parameters: listParameterDefinitions(parameterList).map((parameter) => ({
      name: getNodeText(parameter, source),
      type: readDeclaredType(parameter, source) ?? unknownType,
    })),
    isVariadic: parameterList !== null && getNodeText(parameterList, source).includes("..."),
    typeParameters: readTypeParameters(declaration, source),
    supertypes: readSupertypes(declaration, source),
  };
}

function parseHeader(source: string): Signature[] {
  const signatures: Signature[] = [];
  for (let node = parseMembers(source).firstChild; node; node = node.nextSibling) {
    for (const declarator of [node, ...node.getChildren("VariableDeclarator")]) {
      const definition = declarator.getChild("Definition");
      if (definition) signatures.push(readSignature(node, definition, source));
    }
  }
  return signatures;
}

/** Returns what one outline entry declares. Only a header that was edited is parsed again. */
export function getSignatures(header: string, hasBody: boolean): Signature[] {
  const source = header + (hasBody ? "{}" : ";");
  if (signatureCache.size >= MAX_CACHED_HEADER_COUNT) signatureCache.clear();
  const signatures = signatureCache.get(source) ?? parseHeader(source);
  signatureCache.set(source, signatures);
  return signatures;
}
