import {
  getDeclaredType,
  listOutlineEntries,
  type OutlineEntry,
} from "../../../src/domain/java/outline";
import { IDENTIFIER_PATTERN } from "../../../src/domain/java/parser";
import { getSignatures, type Signature } from "./signatures";
import { removeAnnotations } from "./typeReference";
import {
  createArrayType,
  createMember,
  createSelfType,
  type JavaType,
  type Member,
  type NameFilter,
  qualifyName,
  type TypeDeclaration,
} from "./types";
import type { TypeScope } from "./TypeScope";

const CALLABLE_NAME = new RegExp(String.raw`^[^=(]*?(${IDENTIFIER_PATTERN})\s*\(`);
const LEADING_IDENTIFIER = new RegExp(String.raw`^\s*(${IDENTIFIER_PATTERN})`);

function removeArguments(text: string): string {
  const reducedText = text.replace(/\([^()]*\)/g, "");
  return reducedText === text ? text : removeArguments(reducedText);
}

function getAccess(modifiers: string[]): Member["access"] {
  return modifiers.includes("private") ? "private" : "public";
}

/** A type declared in the project, or the implicit class of a compact source file. */
export class SourceType implements TypeDeclaration {
  readonly simpleName: string;
  readonly qualifiedName: string;
  readonly kind: TypeDeclaration["kind"];
  readonly enclosingType: TypeDeclaration | null;
  private cachedEntries: OutlineEntry[] | undefined;
  private cachedNestedTypes: SourceType[] | undefined;
  private cachedSupertypes: JavaType[] | undefined;

  /** `entry` refers to offsets of `masked`. `outerScope` is the scope around the declaration. */
  constructor(
    readonly entry: OutlineEntry,
    private readonly masked: string,
    private readonly outerScope: TypeScope,
  ) {
    const type = getDeclaredType(entry);
    this.simpleName = type?.name ?? "";
    this.kind = type?.kind ?? "class";
    this.enclosingType = outerScope.enclosingTypes[0] ?? null;
    const qualifier = this.enclosingType?.qualifiedName ?? outerScope.file.packageName;
    this.qualifiedName = qualifyName(qualifier, this.simpleName);
  }

  get isAbstract(): boolean {
    return this.kind === "interface" || /\babstract\b/.test(this.entry.header);
  }

  get typeParameters(): string[] {
    return this.signature?.typeParameters.map((parameter) => parameter.name) ?? [];
  }

  get entries(): OutlineEntry[] {
    this.cachedEntries ??= this.entry.body ? listOutlineEntries(this.masked, this.entry.body) : [];
    return this.cachedEntries;
  }

  /** The scope inside the type's body. */
  get scope(): TypeScope {
    return this.outerScope.enterType(this).addTypeParameters(this.signature?.typeParameters ?? []);
  }

  private get signature(): Signature | undefined {
    return getSignatures(this.entry.header, true).find((signature) => signature.kind === "type");
  }

  listSupertypes(): JavaType[] {
    if (this.cachedSupertypes) return this.cachedSupertypes;
    // Resolving a supertype's name searches inherited nested types, which comes back here.
    this.cachedSupertypes = [];
    const { library } = this.outerScope.project;
    const supertypes = (this.signature?.supertypes ?? []).map((type) =>
      this.scope.resolveType(type),
    );
    if (this.kind === "enum") supertypes.push(library.getLangType("Enum", [createSelfType(this)]));
    this.cachedSupertypes = supertypes;
    return supertypes;
  }

  listNestedTypes(): SourceType[] {
    this.cachedNestedTypes ??= this.entries
      .filter(getDeclaredType)
      .map((entry) => new SourceType(entry, this.masked, this.scope));
    return this.cachedNestedTypes;
  }

  listMembers(filter: NameFilter): Member[] {
    const constantEntries = this.listEnumConstantEntries();
    return [
      ...this.entries
        .slice(constantEntries.length)
        .flatMap((entry) => this.readMembers(entry, filter)),
      ...this.createEnumMembers(constantEntries),
      ...this.createRecordMembers(),
    ].filter((member) => filter(member.name));
  }

  private readMembers(entry: OutlineEntry, filter: NameFilter): Member[] {
    // Checking the name first avoids parsing the header of every method in a large class.
    const name = CALLABLE_NAME.exec(removeAnnotations(entry.header))?.[1];
    if (name && !filter(name === this.simpleName ? "new" : name)) return [];
    return getSignatures(entry.header, entry.body !== null).flatMap(({ kind, ...signature }) => {
      if (kind === "type" || (kind === "constructor" && signature.name !== this.simpleName))
        return [];
      const scope = this.scope.addTypeParameters(signature.typeParameters);
      return createMember({
        kind,
        name: kind === "constructor" ? "new" : signature.name,
        type: scope.resolveType(signature.type),
        parameters: signature.parameters.map(({ name: parameterName, type }) => ({
          name: parameterName,
          type: scope.resolveType(type),
        })),
        typeParameters: signature.typeParameters.map((parameter) => parameter.name),
        access: getAccess(signature.modifiers),
        isStatic:
          signature.modifiers.includes("static") || (kind === "field" && this.kind === "interface"),
        isAbstract: kind === "method" && entry.body === null,
        isVariadic: signature.isVariadic,
      });
    });
  }

  /** The constants end at the first semicolon; each constant with a body is its own entry. */
  private listEnumConstantEntries(): OutlineEntry[] {
    if (this.kind !== "enum") return [];
    const { entries, masked } = this;
    const lastIndex = entries.findIndex(
      (entry) => !entry.body || /^\s*;/.test(masked.slice(entry.to, this.entry.to)),
    );
    return lastIndex < 0 ? entries : entries.slice(0, lastIndex + 1);
  }

  private createEnumMembers(constantEntries: OutlineEntry[]): Member[] {
    if (this.kind !== "enum") return [];
    const type = createSelfType(this);
    const stringType = this.outerScope.project.library.getLangType("String");
    const constants = constantEntries
      .flatMap((entry) => removeArguments(removeAnnotations(entry.header)).split(","))
      .flatMap((text) => LEADING_IDENTIFIER.exec(text)?.[1] ?? [])
      .map((name) => createMember({ kind: "field", name, type, isStatic: true }));
    const parameters = [{ name: "name", type: stringType }];
    return [
      ...constants,
      createMember({ kind: "method", name: "values", type: createArrayType(type), isStatic: true }),
      createMember({ kind: "method", name: "valueOf", type, parameters, isStatic: true }),
    ];
  }

  private createRecordMembers(): Member[] {
    if (this.kind !== "record") return [];
    const components = (this.signature?.parameters ?? []).map(({ name, type }) => ({
      name,
      type: this.scope.resolveType(type),
    }));
    return [
      ...components.map((component) => createMember({ kind: "method", ...component })),
      ...components.map((component) =>
        createMember({ kind: "field", access: "private", ...component }),
      ),
      createMember({
        kind: "constructor",
        name: "new",
        type: createSelfType(this),
        parameters: components,
      }),
    ];
  }
}
