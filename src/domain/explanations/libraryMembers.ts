import standardLibrary from "../java/generated/standardLibrary.json";
import type { LibraryIndex } from "../java/libraryIndex";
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
  const { types }: LibraryIndex = standardLibrary;
  const [rawName = ""] = typeName.split("<");
  const rows = types[rawName.includes(".") ? rawName : `java.lang.${rawName}`]?.split("\n") ?? [];
  return rows.flatMap((row): LibraryMember[] => {
    const [tag = "", name = "", flags = "", , supertypesOrParameters] = row.split("|");
    if (tag.endsWith("T"))
      return (supertypesOrParameters ?? "").split(";").flatMap(listLibraryMembers);
    const kind = supertypesOrParameters === undefined ? "variable" : "method";
    return [{ name, kind, isStatic: flags.includes("s") }];
  });
}
