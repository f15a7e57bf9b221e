import type { Library } from "./Library";
import {
  ARRAY_TYPE_NAME,
  type Bindings,
  BOXED_NAMES,
  createMember,
  createPrimitiveType,
  createSelfType,
  formatRawType,
  type JavaType,
  type Member,
  type NameFilter,
  substituteType,
  type TypeDeclaration,
  UNKNOWN_TYPE,
} from "./types";

/** A member together with the type arguments of its owner, as seen from one receiver type. */
export type BoundMember = { member: Member; owner: TypeDeclaration | null; bindings: Bindings };

const OBJECT_METHOD_NAMES = new Set(["equals", "hashCode", "toString"]);

function getBindings({ declaration, arguments: typeArguments }: JavaType): Bindings {
  const names = declaration?.typeParameters ?? [];
  return new Map(names.map((name, index) => [name, typeArguments[index] ?? UNKNOWN_TYPE]));
}

/** Lists `type` and its supertypes with their type arguments, nearest first and each once. */
function listAncestors(type: JavaType): JavaType[] {
  const start = type.bound ?? type;
  const ancestors = new Map(start.declaration ? [[start.declaration, start]] : []);
  // A Map iterates over the entries that are added during the iteration.
  for (const [declaration, ancestor] of ancestors) {
    for (const supertype of declaration.listSupertypes()) {
      if (!supertype.declaration || ancestors.has(supertype.declaration)) continue;
      ancestors.set(supertype.declaration, substituteType(supertype, getBindings(ancestor)));
    }
  }
  return [...ancestors.values()];
}

/** Returns `type` as an instance of `declaration`: `ArrayList<String>` as `Iterable<String>`. */
export function findAncestor(
  type: JavaType,
  declaration: TypeDeclaration | null | undefined,
): JavaType | undefined {
  return listAncestors(type).find((ancestor) => ancestor.declaration === declaration);
}

export function listInheritedNestedTypes(declaration: TypeDeclaration): TypeDeclaration[] {
  return listAncestors(createSelfType(declaration)).flatMap(
    (ancestor) => ancestor.declaration?.listNestedTypes() ?? [],
  );
}

function listArrayMembers(type: JavaType): Member[] {
  return [
    createMember({ kind: "field", name: "length", type: createPrimitiveType("int") }),
    createMember({ kind: "method", name: "clone", type }),
  ];
}

function getOverrideKey({ member, bindings }: BoundMember): string {
  const types = member.parameters.map(({ type }) => formatRawType(substituteType(type, bindings)));
  return `${member.kind} ${member.name} ${types.join()}`;
}

/** Lists the declared and inherited fields and methods of `type`, without overridden ones. */
export function listMembers(type: JavaType, filter: NameFilter, library: Library): BoundMember[] {
  if (BOXED_NAMES.has(type.name) || type.name === "void") return [];
  const members = new Map<string, BoundMember>();

  function addMember(boundMember: BoundMember): void {
    const key = getOverrideKey(boundMember);
    if (!members.has(key)) members.set(key, boundMember);
  }

  for (const member of type.name === ARRAY_TYPE_NAME ? listArrayMembers(type) : []) {
    if (filter(member.name)) addMember({ member, owner: null, bindings: new Map() });
  }
  const objectType = library.getLangType("Object");
  const ancestors = listAncestors(type).filter(
    ({ declaration }) => declaration !== objectType.declaration,
  );
  for (const ancestor of [...ancestors, objectType]) {
    const owner = ancestor.declaration ?? null;
    const bindings = getBindings(ancestor);
    for (const member of owner?.listMembers(filter) ?? []) {
      const isStaticInterfaceMethod =
        member.isStatic && member.kind === "method" && owner?.kind === "interface";
      const isInherited = owner === type.declaration || !isStaticInterfaceMethod;
      if (member.kind !== "constructor" && isInherited) addMember({ member, owner, bindings });
    }
  }
  return [...members.values()];
}

/** Returns the method that a lambda of the functional interface `type` implements. */
export function findFunctionalMethod(type: JavaType, library: Library): BoundMember | undefined {
  if (type.declaration?.kind !== "interface") return undefined;
  return listMembers(type, (name) => !OBJECT_METHOD_NAMES.has(name), library).find(
    ({ member }) => member.isAbstract,
  );
}

/** Returns the type of the elements that an enhanced `for` takes from `type`. */
export function getElementType(type: JavaType, library: Library): JavaType | null {
  const iterable =
    type.name === ARRAY_TYPE_NAME
      ? type
      : findAncestor(type, library.findType("java.lang.Iterable"));
  return iterable?.arguments[0] ?? null;
}

export function boxType(type: JavaType, library: Library): JavaType {
  const boxedName = BOXED_NAMES.get(type.name);
  return boxedName ? library.getLangType(boxedName) : type;
}
