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
