import type { Library } from "./Library";
import type { SourceFile } from "./SourceFile";
import { SourceType } from "./SourceType";
import { qualifyName, type TypeDeclaration } from "./types";
import { TypeScope } from "./TypeScope";

/** A top-level type of the project or the library, known by name before it is loaded. */
export type TopLevelName = { packageName: string; simpleName: string; isInProject: boolean };

/** The project's files and the standard library, for the duration of one completion. */
export class Project {
  private readonly sourceTypes = new Map<string, SourceType>();

  constructor(
    readonly library: Library,
    private readonly files: SourceFile[],
  ) {}

  /** Lists the top-level types whose simple name passes `filter`, the project's first. */
  listTopLevelNames(filter: (simpleName: string) => boolean): TopLevelName[] {
    const projectNames = this.files.flatMap(({ packageName, typeEntries }) =>
      [...typeEntries.keys()]
        .filter(filter)
        .map((simpleName) => ({ packageName, simpleName, isInProject: true })),
    );
    const libraryNames = this.library.classNames
      .filter((name) => filter(name.simpleName))
      .map((name) => ({ ...name, isInProject: false }));
    return [...projectNames, ...libraryNames];
  }

  findTopLevelType(packageName: string, simpleName: string): TypeDeclaration | null {
    const qualifiedName = qualifyName(packageName, simpleName);
    const cachedType = this.sourceTypes.get(qualifiedName);
    if (cachedType) return cachedType;
    for (const file of this.files) {
      const entry = file.packageName === packageName ? file.typeEntries.get(simpleName) : undefined;
      if (!entry) continue;
      const type = new SourceType(entry, file.masked, new TypeScope(this, file));
      this.sourceTypes.set(qualifiedName, type);
      return type;
    }
    return this.library.findType(qualifiedName);
  }

  /** Finds a type by a name such as "java.util.Map.Entry". */
  findQualifiedType(qualifiedName: string): TypeDeclaration | null {
    const separatorIndex = qualifiedName.lastIndexOf(".");
    if (separatorIndex < 0) return this.findTopLevelType("", qualifiedName);
    const qualifier = qualifiedName.slice(0, separatorIndex);
    const simpleName = qualifiedName.slice(separatorIndex + 1);
    return (
      this.findTopLevelType(qualifier, simpleName) ??
      this.findQualifiedType(qualifier)
        ?.listNestedTypes()
        .find((type) => type.simpleName === simpleName) ??
      null
    );
  }
}
