import fc from "fast-check";

import { maskCommentsAndLiterals } from "./mask";

it.each([
  ["a // b\nc", "a     \nc"],
  ["a /* } */ c", "a         c"],
  ['f("{\\"}")', 'f("____")'],
  ["c == '\"' ? x", "c == '_' ? x"],
  ['"""\n"a"\n""";', '"_________";'],
  ['"open\nnext', '"___"\nnext'],
])("masks %j", (source, expectedText) => {
  expect(maskCommentsAndLiterals(source)).toBe(expectedText);
});

it("preserves the length of any source", () => {
  const source = fc.string({ unit: fc.constantFrom('"', "'", "\\", "/", "*", "\n", "a") });
  fc.assert(
    fc.property(source, (text) => maskCommentsAndLiterals(text).length === text.length),
    { seed: 1, numRuns: 1000 },
  );
});
