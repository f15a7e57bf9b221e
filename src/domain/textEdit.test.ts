import fc from "fast-check";

import { applyTextEdits, diffText } from "./textEdit";

it("applies edits by their offsets in the original text, in any order", () => {
  const edits = [
    { from: 4, to: 5, insert: "count" },
    { from: 0, to: 3, insert: "long" },
  ];
  expect(applyTextEdits("int n;", edits)).toBe("long count;");
});

it("computes a diff that turns the old text into the new text", () => {
  const text = fc.string({ unit: fc.constantFrom("a", "b", "\n", "😀", "😁") });
  fc.assert(
    fc.property(text, text, (oldText, newText) => {
      expect(applyTextEdits(oldText, [diffText(oldText, newText)])).toBe(newText);
    }),
    { seed: 1 },
  );
});

it("does not split a surrogate pair in a diff", () => {
  expect(diffText("a😀", "a😁")).toEqual({ from: 1, to: 3, insert: "😁" });
});
