const encoder = new TextEncoder();

export function countUtf8Bytes(text: string): number {
  return encoder.encode(text).length;
}

/** Returns the longest prefix of `text` that has at most `maxBytes` of UTF-8 and splits no character. */
export function truncateUtf8(text: string, maxBytes: number): string {
  return text.slice(0, encoder.encodeInto(text, new Uint8Array(maxBytes)).read);
}
