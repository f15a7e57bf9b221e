import standardLibrary from "../java/generated/standardLibrary.json";
import { listLibraryRows } from "../java/libraryIndex";
import type { SymbolKind } from "./declaredNames";

export interface LibraryMember {
  name: string;
  kind: SymbolKind;
  isStatic: boolean;
}

/**
 * Lists the declared and inherited members of a standard-library type, in any Java version.
 * `typeName` is qualified unless it is in java.lang; its type arguments are ignored.
 */
export function listLibraryMembers(typeName: string): LibraryMember[] {
  const [rawName = ""] = typeName.split("<");
  const qualifiedName = rawName.includes(".") ? rawName : `java.lang.${rawName}`;
  return listLibraryRows(standardLibrary, qualifiedName).flatMap((row): LibraryMember[] => {
    if (row.tag === "type") return row.supertypes.flatMap(listLibraryMembers);
    const kind = row.parameters ? "method" : "variable";
    return [{ name: row.name, kind, isStatic: row.flags.includes("s") }];
  });
}
