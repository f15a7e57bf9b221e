/**
 * The output of scripts/generate/standardLibrary.ts. `types` maps a qualified name to rows:
 *
 *     <versions>T|kind|flags|type parameters|supertypes
 *     <versions>M|name|flags|type                                (a field)
 *     <versions>M|name|flags|type|parameters|type parameters     (a method)
 *
 * `<versions>` is one base-32 digit whose bit N stands for `versions[N]`. Lists are separated by
 * semicolons. Flags are s(tatic), a(bstract), p(rotected), h(idden) and d(eprecated).
 */
export type LibraryIndex = { versions: string[]; types: Record<string, string> };

export type LibraryTypeRow = {
  tag: "type";
  versionBits: number;
  kind: string;
  flags: string;
  typeParameters: string[];
  supertypes: string[];
};

export type LibraryMemberRow = {
  tag: "member";
  versionBits: number;
  name: string;
  flags: string;
  type: string;
  /** Null for a field. */
  parameters: string[] | null;
  typeParameters: string[];
};

function splitList(list: string | undefined): string[] {
  return list ? list.split(";") : [];
}

function parseRow(row: string): LibraryTypeRow | LibraryMemberRow {
  const [header = "", ...fields] = row.split("|");
  const versionBits = Number.parseInt(header.charAt(0), 32);
  if (header.endsWith("T")) {
    const [kind = "", flags = "", typeParameters, supertypes] = fields;
    return {
      tag: "type",
      versionBits,
      kind,
      flags,
      typeParameters: splitList(typeParameters),
      supertypes: splitList(supertypes),
    };
  }
  const [name = "", flags = "", type = "", parameters, typeParameters] = fields;
  return {
    tag: "member",
    versionBits,
    name,
    flags,
    type,
    parameters: parameters === undefined ? null : splitList(parameters),
    typeParameters: splitList(typeParameters),
  };
}

/** Lists the rows of a type in every Java version; none if the index lacks `qualifiedName`. */
export function listLibraryRows(
  { types }: LibraryIndex,
  qualifiedName: string,
): (LibraryTypeRow | LibraryMemberRow)[] {
  const rows = Object.hasOwn(types, qualifiedName) ? types[qualifiedName] : undefined;
  return rows?.split("\n").map(parseRow) ?? [];
}
