import fc from "fast-check";

import { listCompletions, listCompletionNames, createProgram } from "./testing/listCompletions";

it.each([
  ["na‸", "names"],
  ["LI‸", "LIMIT"],
  ["fin‸d", "findBest"],
  ["Stu‸", "Student"],
  ["Sy‸", "System"],
  ["St‸", "Student"],
  ["Str‸", "String"],
  ["ret‸", "return"],
  ["boolean isDone = fa‸", "false"],
  ["sou‸", "sout"],
  ["fori‸", "fori"],
  ["if (names inst‸)", "instanceof"],
  ["if (true) {} el‸", "else"],
  ["List<Int‸> marks;", "Integer"],
  ["Map<String, Int‸", "Integer"],
  ["for (in‸", "int"],
  ["try {} catch (IOE‸", "IOException"],
  ["new Scanner(System.in).nL‸", "nextLine"],
  ["switch (Planet.EARTH) { case ME‸ }", "MERCURY"],
  ["List<String> copy = new Ar‸", "ArrayList"],
  ["Queue<String> queue = new Li‸", "LinkedList"],
  ["throw new Il‸", "IllegalArgumentException"],
])("ranks first for %s: %s", (statements, expectedName) => {
  expect(listCompletionNames(createProgram(statements))[0]).toBe(expectedName);
});

it.each([
  ["class A { ps‸ }", "psvm"],
  ["class A { pri‸\n void f() {} }", "private"],
  ["class A { public static vo‸ }", "void"],
  ["class A { private Str‸ }", "String"],
  ["class A { void f(int count, Str‸) {} }", "String"],
  ["class A { void f() th‸ {} }", "throws"],
  ["class A { @Ov‸ void f() {} }", "Override"],
  ["class A { @Override\n pu‸ }", "public"],
  ["class A { int count; int copy = cou‸ }", "count"],
  ["class A ex‸ {}", "extends"],
  ["class A ex‸", "extends"],
  ["class A implements Runn‸ {}", "Runnable"],
  ["public cl‸", "class"],
  ["im‸\nclass A {}", "import"],
  ["import ja‸", "java"],
  ["import java.ut‸\nclass A {}", "util"],
  ["import java.util.Sc‸", "Scanner"],
  ["import static java.lang.Math.sq‸", "sqrt"],
  ["sou‸", "sout"],
  ["final int limit = 1; final int copy = lim‸", "limit"],
  ["class A { static <T> Opti‸ }", "Optional"],
])("ranks first for %s: %s", (source, expectedName) => {
  expect(listCompletionNames(source)[0]).toBe(expectedName);
});

it.each([
  "// na‸",
  "/* names.‸ */",
  'String text = "names.‸";',
  'String text = "na‸',
  'String text = """\n  na‸\n  """;',
  "String na‸",
  "int co‸ = 0;",
  "List<String> na‸",
  "for (String na‸",
])("offers nothing in %s", (statements) => {
  expect(listCompletions(createProgram(statements))).toEqual([]);
});

it.each([
  "class A { void pr‸ }",
  "class A { private String na‸ }",
  "class A { void f(int co‸) {} }",
  "class St‸ {}",
])("offers nothing for the new name in %s", (source) => {
  expect(listCompletions(source)).toEqual([]);
});

it.each([
  ["a variable of a finished block", "{ int hidden = 0; } hi‸", "hidden"],
  ["a finished loop's variable", "for (int index = 0; ; ) {} ind‸", "index"],
  ["a variable declared later", "la‸; int later = 0;", "later"],
  ["an instance field in a static method", "cou‸", "counter"],
  ["a statement snippet in an expression", "int count = sou‸", "sout"],
])("does not offer %s", (_description, statements, name) => {
  expect(listCompletionNames(createProgram(statements))).not.toContain(name);
});

it("does not offer var under Java 8", () => {
  expect(listCompletionNames(createProgram("va‸"), { javaVersion: "8" })).not.toContain("var");
});

describe("imports", () => {
  it.each([
    ["class A { Scann‸ }", "java.util.Scanner"],
    ["import java.util.*; class A { Scann‸ }", undefined],
    ["import java.util.Scanner; class A { Scann‸ }", undefined],
    ["class A { StringBuil‸ }", undefined],
    ["class A { Scann‸ } class Scanner {}", undefined],
  ])("%s needs the import %s", (source, expectedName) => {
    expect(listCompletions(source)[0].importName).toBe(expectedName);
  });

  it("imports a project class of another package", () => {
    const otherSources = ["package shop; public class Cart {}"];
    expect(listCompletions("class A { Car‸ }", { otherSources })[0].importName).toBe("shop.Cart");
  });
});

it.each([
  ["List<String> copy = new ArrayLi‸", "ArrayList<>()"],
  ["var in = new Scann‸", "Scanner(${})"],
  ["Student[] group = new Stu‸", undefined],
])("%s inserts the template %s", (statements, expectedTemplate) => {
  expect(listCompletions(createProgram(statements))[0].template).toBe(expectedTemplate);
});

it("never throws, wherever the cursor is in a malformed program", () => {
  const program = createProgram(
    "for (var s : students) { var x = names.stream().map(n -> new Box<>(n)).toList(); }",
  );
  const offset = fc.nat(program.length);
  const insertion = fc.constantFrom("", ".", "::", "(", "{", "}", " new ", "<", "=");
  fc.assert(
    fc.property(offset, offset, fc.nat(20), insertion, (cursor, damageStart, length, inserted) => {
      const damaged = program.slice(0, damageStart) + program.slice(damageStart + length);
      const source = `${damaged.slice(0, cursor)}${inserted}‸${damaged.slice(cursor)}`;
      expect(listCompletions(source)).toBeInstanceOf(Array);
    }),
    { seed: 1, numRuns: 300 },
  );
});
