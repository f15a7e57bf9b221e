import { type LibraryClassName, listLibraryClasses } from "../../../src/domain/java/imports";
import {
  type LibraryIndex,
  type LibraryMemberRow,
  listLibraryRows,
} from "../../../src/domain/java/libraryIndex";
import type { JavaVersion } from "../../../src/domain/javaVersion";
import { parseTypeReference } from "./typeReference";
import {
  createClassType,
  createMember,
  type JavaType,
  type Member,
  type TypeDeclaration,
  type TypeReference,
  UNKNOWN_TYPE,
} from "./types";

/** The standard library of one Java version. A type is decoded at its first use. */
export class Library {
  readonly classNames: LibraryClassName[];
  private readonly versionBit: number;
  private readonly declarations = new Map<string, TypeDeclaration | null>();

  constructor(
    private readonly index: LibraryIndex,
    readonly javaVersion: JavaVersion,
  ) {
    this.versionBit = 1 << index.versions.indexOf(javaVersion);
    this.classNames = listLibraryClasses(javaVersion);
  }

  findType(qualifiedName: string): TypeDeclaration | null {
    if (!Object.hasOwn(this.index.types, qualifiedName)) return null;
    if (!this.declarations.has(qualifiedName)) {
      this.declarations.set(qualifiedName, this.decodeType(qualifiedName));
    }
    return this.declarations.get(qualifiedName) ?? null;
  }

  /** Returns the type `java.lang.<simpleName>`. */
  getLangType(simpleName: string, typeArguments: JavaType[] = []): JavaType {
    const declaration = this.findType(`java.lang.${simpleName}`);
    return declaration ? createClassType(declaration, typeArguments) : UNKNOWN_TYPE;
  }

  private decodeType(qualifiedName: string): TypeDeclaration | null {
    const rows = listLibraryRows(this.index, qualifiedName).filter(
      (row) => row.versionBits & this.versionBit,
    );
    const typeRow = rows.find((row) => row.tag === "type");
    if (!typeRow) return null;

    const { kind, flags, typeParameters, supertypes } = typeRow;
    const memberRows = rows.filter((row) => row.tag === "member");

    const nameStart = qualifiedName.lastIndexOf(".") + 1;
    const members = new Map<LibraryMemberRow, Member>();
    let resolvedSupertypes: JavaType[] | undefined;
    let nestedTypes: TypeDeclaration[] | undefined;
    return {
      simpleName: qualifiedName.slice(nameStart),
      qualifiedName,
      kind: kind as TypeDeclaration["kind"],
      isAbstract: flags.includes("a"),
      typeParameters,
      enclosingType: this.findType(qualifiedName.slice(0, nameStart - 1)),
      listSupertypes: () =>
        (resolvedSupertypes ??= supertypes.map((text) => this.decodeTypeText(text))),
      listMembers: (filter) =>
        memberRows
          .filter((row) => filter(row.name))
          .map((row) => {
            const member = members.get(row) ?? this.decodeMember(row);
            members.set(row, member);
            return member;
          }),
      listNestedTypes: () => (nestedTypes ??= this.findNestedTypes(qualifiedName)),
    };
  }

  private findNestedTypes(qualifiedName: string): TypeDeclaration[] {
    const prefix = `${qualifiedName}.`;
    return Object.keys(this.index.types)
      .filter((name) => name.startsWith(prefix) && !name.includes(".", prefix.length))
      .flatMap((name) => this.findType(name) ?? []);
  }

  private decodeMember({
    name,
    flags,
    type,
    parameters,
    typeParameters,
  }: LibraryMemberRow): Member {
    const callableKind = name === "new" ? "constructor" : "method";
    return createMember({
      kind: parameters ? callableKind : "field",
      name,
      type: this.decodeTypeText(type),
      parameters: (parameters ?? []).map((parameter) => {
        const nameStart = parameter.lastIndexOf(" ") + 1;
        return {
          name: parameter.slice(nameStart),
          type: this.decodeTypeText(parameter.slice(0, nameStart)),
        };
      }),
      typeParameters,
      access: flags.includes("p") ? "protected" : "public",
      isStatic: flags.includes("s"),
      isAbstract: flags.includes("a"),
      isVariadic: parameters?.at(-1)?.includes("...") ?? false,
      isDeprecated: flags.includes("d"),
    });
  }

  private decodeTypeText(text: string): JavaType {
    return this.resolveReference(parseTypeReference(text));
  }

  private resolveReference({ name, arguments: references }: TypeReference): JavaType {
    if (name === "?") return UNKNOWN_TYPE;
    const typeArguments = references.map((reference) => this.resolveReference(reference));
    const declaration = this.findType(name) ?? this.findType(`java.lang.${name}`);
    if (declaration) return createClassType(declaration, typeArguments);
    return { name: name.slice(name.lastIndexOf(".") + 1), arguments: typeArguments };
  }
}
