import { getRequiredPath } from "./sourceFile";

it.each([
  ["the public type", "class A {} public final class Solver {}", "Solver.java"],
  ["a public record", "public record Point(int x) {}", "Point.java"],
  ["the type with main", "class A {} class B { static void main(String[] a) {} }", "B.java"],
  ["the package", "// public class X {}\npackage a.b;\npublic enum E {}", "a/b/E.java"],
  ["a compact source file", "public record Point(int x) {} void main() {}", "Main.java"],
  ["bare statements", "int count = 1;", "Main.java"],
])("derives the path from %s", (_description, source, expectedPath) => {
  expect(getRequiredPath(source)).toBe(expectedPath);
});
