import fc from "fast-check";

import { highlightJava } from "./highlight";

it.each([
  ["sealed interface Shape permits Circle {}", "permits", "keyword"],
  ["record Point(int x) {}", "record", "keyword"],
  ["record Point(int x) {}", "Point", "type"],
  ['System.out.println("a");', "System", "type"],
  ['System.out.println("a");', "println", "method"],
  ["double root = Math.sqrt(2);", "Math", "type"],
  ["int count = 42; // answer", "// answer", "comment"],
  ["void main() { int count = 42; }", "42", "number"],
  ["void main() { int count = 42; }", "main", "method"],
  ["static int twice(int n) { return 2 * n; }", "twice", "method"],
])("highlights %s: %s as %s", (source, text, role) => {
  expect(highlightJava(source)).toContainEqual({ text, role });
});

it("reads a word of module declarations as an ordinary name", () => {
  expect(highlightJava("int to = uses;")).toEqual([
    { text: "int", role: "keyword" },
    { text: " to = uses;", role: null },
  ]);
});

it("preserves the text of any source", () => {
  const source = fc.string({ unit: fc.constantFrom("int ", "a", "{", '"', "\n", "/*", "(", ";") });
  fc.assert(
    fc.property(source, (text) => {
      expect(highlightJava(text).reduce((result, token) => result + token.text, "")).toBe(text);
    }),
    { seed: 1 },
  );
});
