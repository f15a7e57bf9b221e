import fc from "fast-check";

import { decodeSourceText, encodeSourceText } from "./sourceText";

it("stores text with LF and without a BOM", () => {
  expect(decodeSourceText(Buffer.from("\uFEFFa\r\nb\r\n"))).toEqual({
    content: "a\nb\n",
    lineEnding: "crlf",
    hasBom: true,
  });
});

it("restores any mix of line endings byte for byte", () => {
  const text = fc.string({ unit: fc.constantFrom("a", "é", "😀", "\n", "\r", "\r\n", "\uFEFF") });
  fc.assert(
    fc.property(text, (original) => {
      const bytes = Buffer.from(original);
      expect(Buffer.from(encodeSourceText(decodeSourceText(bytes)))).toEqual(bytes);
    }),
    { seed: 1, numRuns: 500 },
  );
});

it("gives lines added to a CRLF file the same ending", () => {
  const bytes = encodeSourceText({ content: "a\nb\nc\n", lineEnding: "crlf", hasBom: false });
  expect(Buffer.from(bytes).toString()).toBe("a\r\nb\r\nc\r\n");
});

it("keeps an empty line between a CR and an LF ending", () => {
  const bytes = encodeSourceText({ content: "a\n\n", lineEnding: "cr*1 lf", hasBom: false });
  expect(decodeSourceText(bytes).content).toBe("a\n\n");
});

it.each([
  ["Latin-1 text", Buffer.from("größe", "latin1"), /Not UTF-8/],
  ["UTF-16 text", Buffer.from("\uFEFFclass A {}", "utf16le"), /Not UTF-8/],
  ["a NUL character", Buffer.from("a\0b"), /Not a text file/],
  ["more than 512 KB", Buffer.alloc(512 * 1024 + 1, "a"), /Larger than 512 KB/],
])("refuses %s", (_description, bytes, expectedReason) => {
  expect(decodeSourceText(bytes).reason).toMatch(expectedReason);
});
