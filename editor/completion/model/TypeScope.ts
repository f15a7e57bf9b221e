import { listInheritedNestedTypes } from "./hierarchy";
import type { Project } from "./Project";
import type { TypeParameterSignature } from "./signatures";
import { findSingleImport, type SourceFile } from "./SourceFile";
import {
  ARRAY_TYPE_NAME,
  BOXED_NAMES,
  createClassType,
  type JavaType,
  type TypeDeclaration,
  type TypeReference,
  UNKNOWN_TYPE,
} from "./types";

/** Resolves type names at one position of a file. Each list has the innermost element first. */
export class TypeScope {
  constructor(
    readonly project: Project,
    readonly file: SourceFile,
    readonly enclosingTypes: TypeDeclaration[] = [],
    readonly localTypes: TypeDeclaration[] = [],
    private readonly typeParameters: TypeParameterSignature[] = [],
  ) {}

  enterType(type: TypeDeclaration): TypeScope {
    const { project, file, enclosingTypes, localTypes, typeParameters } = this;
    return new TypeScope(project, file, [type, ...enclosingTypes], localTypes, typeParameters);
  }

  addLocalType(type: TypeDeclaration): TypeScope {
    const { project, file, enclosingTypes, localTypes, typeParameters } = this;
    return new TypeScope(project, file, enclosingTypes, [type, ...localTypes], typeParameters);
  }

  addTypeParameters(added: TypeParameterSignature[]): TypeScope {
    const { project, file, enclosingTypes, localTypes, typeParameters } = this;
    return new TypeScope(project, file, enclosingTypes, localTypes, [...added, ...typeParameters]);
  }

  /** Lists the local, enclosing and nested types that are visible by their simple name. */
  listInnerTypes(): TypeDeclaration[] {
    return [
      ...this.localTypes,
      ...this.enclosingTypes.flatMap((type) => [type, ...listInheritedNestedTypes(type)]),
    ];
  }

  /** Finds the type that `simpleName` denotes by Java's rules. */
  findVisibleType(simpleName: string): TypeDeclaration | null {
    const innerType = this.listInnerTypes().find((type) => type.simpleName === simpleName);
    if (innerType) return innerType;

    const { project, file } = this;
    const singleImport = findSingleImport(file, simpleName);
    if (singleImport) return project.findQualifiedType(singleImport);
    let type = project.findTopLevelType(file.packageName, simpleName);
    for (const name of ["java.lang.*", ...file.imports]) {
      if (name.endsWith("*")) type ??= project.findQualifiedType(name.slice(0, -1) + simpleName);
    }
    return type;
  }

  /** Also finds a type whose import is still missing. */
  findType(name: string): TypeDeclaration | null {
    const [firstName = "", ...nestedNames] = name.split(".");
    let type = this.findVisibleType(firstName) ?? this.findUnimportedType(firstName);
    if (!type) return this.project.findQualifiedType(name);
    for (const nestedName of nestedNames) {
      const nestedTypes: TypeDeclaration[] = type ? listInheritedNestedTypes(type) : [];
      type = nestedTypes.find((nestedType) => nestedType.simpleName === nestedName) ?? null;
    }
    return type;
  }

  resolveType(reference: TypeReference, areBoundsResolved = true): JavaType {
    const { name } = reference;
    if (name === "?") return UNKNOWN_TYPE;
    const typeArguments = reference.arguments.map((argument) =>
      this.resolveType(argument, areBoundsResolved),
    );
    if (name === ARRAY_TYPE_NAME || name === "void" || BOXED_NAMES.has(name)) {
      return { name, arguments: typeArguments };
    }
    const typeParameter = this.typeParameters.find((parameter) => parameter.name === name);
    if (typeParameter) {
      // A bound may mention its own variable, as in `T extends Comparable<T>`.
      const bound = areBoundsResolved && typeParameter.bound;
      return { name, arguments: [], bound: bound ? this.resolveType(bound, false) : undefined };
    }
    const declaration = this.findType(name);
    return declaration
      ? createClassType(declaration, typeArguments)
      : { name, arguments: typeArguments };
  }

  private findUnimportedType(simpleName: string): TypeDeclaration | null {
    if (findSingleImport(this.file, simpleName)) return null;
    const [name] = this.project.listTopLevelNames((candidate) => candidate === simpleName);
    return name ? this.project.findTopLevelType(name.packageName, simpleName) : null;
  }
}
