import fc from "fast-check";

import { wrapSnippet } from "./snippet";

it("moves imports, types and static members out of main", () => {
  const snippet = [
    "import java.util.*;",
    "@FunctionalInterface",
    "interface Task {",
    "  void run();",
    "}",
    "static int one() { return 1; }",
    "one();",
  ].join("\n");

  expect(wrapSnippet(snippet, false)).toBe(`import java.util.*;

public class Main {
  static int one() { return 1; }

  public static void main(String[] args) {
    one();
  }
}

@FunctionalInterface
interface Task {
  void run();
}
`);
});

it("leaves a text block that looks like a declaration inside main", () => {
  const source = wrapSnippet('String text = """\nclass A {}\n""";', false);
  expect(source).toContain('    String text = """\n    class A {}\n    """;');
});

it("keeps every line of a snippet", () => {
  const lineArbitrary = fc.constantFrom(
    "class A {",
    "}",
    "  int a;",
    "static int b;",
    "// c",
    "d();",
  );
  fc.assert(
    fc.property(fc.array(lineArbitrary, { minLength: 1 }), (lines) => {
      const wrapperLines = [
        "public class Main {",
        "public static void main(String[] args) {",
        "}",
        "}",
      ];
      const sortLines = (items) =>
        items
          .map((line) => line.trim())
          .filter(Boolean)
          .sort();
      const actualLines = wrapSnippet(lines.join("\n"), false).split("\n");
      expect(sortLines(actualLines)).toEqual(sortLines([...lines, ...wrapperLines]));
    }),
    { seed: 1 },
  );
});
