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
  expect(wrapInMain("import java.util.*;\n\nint n = 1;\nn++;\n")).toBe(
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
    expect(wrapInMain(`${line}\nrun();\n`)).toContain(`${line}\n`);
  },
);

it("turns methods and classes into static members", () => {
  const wrapped = wrapInMain("int twice(int n) { return 2 * n; }\nclass Box {}\ntwice(2);");
  expect(wrapped).toContain(
    "  }\n\n  static int twice(int n) { return 2 * n; }\n  static class Box",
  );
});

it("keeps compound statements intact", () => {
  const source = "for (int i = 0; i < 3; i++) { if (i > 1) {} }\nif (a) {} else if (b) {} else {}";
  expect(wrapInMain(source).replace(/^ +/gm, "")).toContain(source);
});
