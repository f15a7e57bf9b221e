import type { Candidate } from "./candidate";
import { findAncestor } from "./model/hierarchy";
import type { Project } from "./model/Project";
import { findSingleImport } from "./model/SourceFile";
import {
  createClassType,
  type JavaType,
  type NameFilter,
  qualifyName,
  type TypeDeclaration,
} from "./model/types";
import type { TypeScope } from "./model/TypeScope";
import { getClassPopularity } from "./popularity";

export function createNestedTypeCandidate(type: TypeDeclaration): Candidate {
  return { kind: "class", name: type.simpleName, detail: type.kind, relevance: 30 };
}

/** Lists the types whose simple name can be written in `scope`, with the import each one needs. */
export function listTypeCandidates(scope: TypeScope, filter: NameFilter): Candidate[] {
  const { project, file } = scope;
  const innerTypes = scope.listInnerTypes().filter(({ simpleName }) => filter(simpleName));
  const candidates = new Map<string, Candidate>(
    innerTypes.map((type) => [
      type.simpleName,
      { ...createNestedTypeCandidate(type), relevance: 57 },
    ]),
  );
  for (const { packageName, simpleName, isInProject } of project.listTopLevelNames(filter)) {
    // A second type of the same name cannot be imported, nor can one of the unnamed package.
    const qualifiedName = qualifyName(packageName, simpleName);
    const singleImport = findSingleImport(file, simpleName);
    const isShadowed =
      candidates.has(simpleName) || (singleImport ?? qualifiedName) !== qualifiedName;
    if (isShadowed || (packageName === "" && file.packageName !== "")) continue;

    const isImplicit = packageName === "java.lang" || packageName === file.packageName;
    const isImported = singleImport !== undefined || file.imports.includes(`${packageName}.*`);
    const libraryRelevance =
      20 +
      getClassPopularity(simpleName) +
      (singleImport ? 12 : 0) +
      (isImplicit || isImported ? 2 : 0);
    candidates.set(simpleName, {
      kind: "class",
      name: simpleName,
      detail: packageName || "class",
      importName: isImplicit || isImported ? undefined : qualifiedName,
      relevance: isInProject ? 57 : libraryRelevance,
    });
  }
  return [...candidates.values()].filter(({ name }) => name !== "" && !name.startsWith("$"));
}

/** Turns a class after `new` into a constructor call, and prefers subtypes of `expectedType`. */
export function createConstructorCandidate(
  candidate: Candidate,
  type: TypeDeclaration | null,
  expectedType: JavaType | null,
): Candidate {
  if (!type || type.isAbstract || type.kind === "enum")
    return { ...candidate, relevance: candidate.relevance - 20 };
  const constructors = type.listMembers((name) => name === "new");
  const isGeneric = type.typeParameters.length > 0;
  // A collection is usually created empty, although it has constructors with parameters.
  const isUsuallyEmpty =
    isGeneric && constructors.some(({ parameters }) => parameters.length === 0);
  const takesArguments =
    !isUsuallyEmpty && constructors.some(({ parameters }) => parameters.length > 0);
  const isExpected =
    expectedType !== null && findAncestor(createClassType(type), expectedType.declaration);
  return {
    ...candidate,
    template: `${candidate.name}${isGeneric ? "<>" : ""}(${takesArguments ? "${}" : ""})`,
    relevance: candidate.relevance + (isExpected ? 40 : 0),
  };
}

/** Lists the subpackages and types of `packageName`, which is empty for the root. */
export function listPackageCandidates(project: Project, packageName: string): Candidate[] {
  const prefix = packageName ? `${packageName}.` : "";
  const candidates = new Map<string, Candidate>();
  for (const name of project.listTopLevelNames(() => true)) {
    if (packageName && name.packageName === packageName) {
      const relevance = getClassPopularity(name.simpleName);
      candidates.set(name.simpleName, { kind: "class", name: name.simpleName, relevance });
    } else if (name.packageName && name.packageName.startsWith(prefix)) {
      const [segment = ""] = name.packageName.slice(prefix.length).split(".");
      const relevance = packageName === "java" ? 20 - candidates.size / 10 : 5;
      if (!candidates.has(segment))
        candidates.set(segment, { kind: "package", name: segment, relevance });
    }
  }
  return [...candidates.values()];
}
