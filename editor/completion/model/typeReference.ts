import { ARRAY_TYPE_NAME, type TypeReference } from "./types";

const ANNOTATION = /@[\w$.]+\s*(?:\([^()]*\))?/g;

export function removeAnnotations(text: string): string {
  return text.replace(ANNOTATION, "");
}

/**
 * Parses type text such as `Map<String, int[]>`, from a source or from the library index. A
 * bounded wildcard becomes its bound, and `...` becomes an array.
 */
export function parseTypeReference(text: string): TypeReference {
  const tokens =
    removeAnnotations(text)
      .replace(/\?\s*(?:extends|super)\b/g, "")
      .replaceAll("...", "[]")
      .replace(/\s/g, "")
      .match(/[<>,]|\[\]|[^<>,[\]]+/g) ?? [];
  let index = 0;

  function parseType(): TypeReference {
    let type: TypeReference = { name: tokens[index++] ?? "?", arguments: [] };
    if (tokens[index] === "<") {
      index += 1;
      while (index < tokens.length && tokens[index] !== ">") {
        if (tokens[index] === ",") index += 1;
        else type.arguments.push(parseType());
      }
      index += 1;
    }
    for (; tokens[index] === ARRAY_TYPE_NAME; index += 1)
      type = { name: ARRAY_TYPE_NAME, arguments: [type] };
    return type;
  }

  return parseType();
}
