import type { TypeKind } from "../../../src/domain/java/outline";

/** A type as written. An array is named "[]" and has its element as the only argument. */
export type TypeReference = { name: string; arguments: TypeReference[] };

/** A resolved type. Primitives, arrays and type variables have no `declaration`. */
export type JavaType = {
  name: string;
  arguments: JavaType[];
  declaration?: TypeDeclaration;
  /** The upper bound of a type variable. */
  bound?: JavaType;
};

export type Parameter = { name: string; type: JavaType };

export type Member = {
  kind: "field" | "method" | "constructor";
  /** "new" for a constructor. */
  name: string;
  /** The type of a field or the return type of a method. */
  type: JavaType;
  parameters: Parameter[];
  typeParameters: string[];
  /** Package-private members count as public. */
  access: "public" | "protected" | "private";
  isStatic: boolean;
  isAbstract: boolean;
  isVariadic: boolean;
  isDeprecated: boolean;
};

export type NameFilter = (name: string) => boolean;

/** A class of the project or of the standard library. Its parts are read on demand. */
export type TypeDeclaration = {
  simpleName: string;
  qualifiedName: string;
  kind: TypeKind;
  isAbstract: boolean;
  typeParameters: string[];
  enclosingType: TypeDeclaration | null;
  listSupertypes: () => JavaType[];
  listMembers: (filter: NameFilter) => Member[];
  listNestedTypes: () => TypeDeclaration[];
};

/** Maps the names of type variables to their values. */
export type Bindings = Map<string, JavaType>;

export const ARRAY_TYPE_NAME = "[]";

export const UNKNOWN_TYPE: JavaType = { name: "?", arguments: [] };

export const BOXED_NAMES = new Map([
  ["boolean", "Boolean"],
  ["byte", "Byte"],
  ["char", "Character"],
  ["short", "Short"],
  ["int", "Integer"],
  ["long", "Long"],
  ["float", "Float"],
  ["double", "Double"],
]);

export function createPrimitiveType(name: string): JavaType {
  return { name, arguments: [] };
}

export function createArrayType(elementType: JavaType): JavaType {
  return { name: ARRAY_TYPE_NAME, arguments: [elementType] };
}

export function createClassType(
  declaration: TypeDeclaration,
  typeArguments: JavaType[] = [],
): JavaType {
  return { name: declaration.simpleName, arguments: typeArguments, declaration };
}

/** Returns the type of `this` inside `declaration`. */
export function createSelfType(declaration: TypeDeclaration): JavaType {
  return createClassType(
    declaration,
    declaration.typeParameters.map((name) => ({ name, arguments: [] })),
  );
}

export function createMember(
  member: Pick<Member, "kind" | "name" | "type"> & Partial<Member>,
): Member {
  return {
    parameters: [],
    typeParameters: [],
    access: "public",
    isStatic: false,
    isAbstract: false,
    isVariadic: false,
    isDeprecated: false,
    ...member,
  };
}

export function substituteType(type: JavaType, bindings: Bindings): JavaType {
  const value = type.declaration ? undefined : bindings.get(type.name);
  // A variable that stands for itself, as inside its own class, keeps its bound.
  if (value) return value.name === type.name && !value.declaration ? type : value;
  if (type.arguments.length === 0) return type;
  return {
    ...type,
    arguments: type.arguments.map((argument) => substituteType(argument, bindings)),
  };
}

export function formatRawType(type: JavaType): string {
  const [elementType] = type.arguments;
  if (type.name === ARRAY_TYPE_NAME && elementType) return `${formatRawType(elementType)}[]`;
  return type === UNKNOWN_TYPE ? "Object" : type.name;
}

export function formatType(type: JavaType): string {
  const hasKnownArguments = type.arguments.some((argument) => argument !== UNKNOWN_TYPE);
  if (type.name === ARRAY_TYPE_NAME || !hasKnownArguments) return formatRawType(type);
  return `${type.name}<${type.arguments.map(formatType).join(", ")}>`;
}

export function qualifyName(qualifier: string, simpleName: string): string {
  return qualifier ? `${qualifier}.${simpleName}` : simpleName;
}
