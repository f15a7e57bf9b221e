import { needsMainWrapper, wrapInMain } from "./wrapInMain";

it.each([
  ["System.out.println(1);", true],
  ["for (int i = 0; i < 3; i++) { sum += i; }", true],
  ["void main() { IO.println(1); }", false],
  ["import java.util.*;\nclass A {}", false],
  ["// nothing yet", false],
])("needsMainWrapper(%j) is %s", (source, isExpected) => {
  expect(needsMainWrapper(source)).toBe(isExpected);
});

it("keeps imports above the class", () => {
  expect(wrapInMain("import java.util.*;\n\nint n = 1;\nn++;\n", "21")).toBe(
    `import java.util.*;

public class Main {
  public static void main(String[] args) throws Exception {
    int n = 1;
    n++;
  }
}
`,
  );
});

it.each(["import java.util.*; // lists", "int n = 1; // one"])(
  "keeps the trailing comment of %s",
  (line) => {
    expect(wrapInMain(`${line}\nrun();\n`, "21")).toContain(`${line}\n`);
  },
);

it("turns methods and classes into static members", () => {
  const wrapped = wrapInMain("int twice(int n) { return 2 * n; }\nclass Box {}\ntwice(2);", "21");
  expect(wrapped).toContain(
    "  }\n\n  static int twice(int n) { return 2 * n; }\n  static class Box",
  );
});

it("keeps compound statements intact", () => {
  const source = "for (int i = 0; i < 3; i++) { if (i > 1) {} }\nif (a) {} else if (b) {} else {}";
  expect(wrapInMain(source, "21").replace(/^ +/gm, "")).toContain(source);
});

it("imports the library classes that the snippet names", () => {
  expect(wrapInMain("List<String> names = new ArrayList<>();", "21")).toMatch(
    /^import java.util.ArrayList;\nimport java.util.List;\n\npublic class Main/,
  );
});

it.each([
  ["a class of the snippet", "class Stack {}\nnew Stack();"],
  ["a class imported by a wildcard", "import java.util.*;\nList.of();"],
  ["a name imported from another package", "import java.awt.List;\nnew List();"],
  ["a name that a wildcard of another package can provide", "import java.sql.*;\nDate day;"],
  ["a qualified name", "java.util.List.of();"],
  ["a name in a string", 'System.out.println("List");'],
])("adds no import for %s", (_description, source) => {
  expect(wrapInMain(source, "21")).not.toMatch(/import java\.util\.\w/);
});
