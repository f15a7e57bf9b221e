import { ensureSyntaxTree, getIndentation, indentUnit } from "@codemirror/language";
import { EditorState } from "@codemirror/state";

import { computeReindentation } from "./indentation";
import { javaSupport } from "./javaSupport";

function createState(doc) {
  const state = EditorState.create({ doc, extensions: [javaSupport, indentUnit.of("  ")] });
  ensureSyntaxTree(state, doc.length, Infinity);
  return state.update({}).state;
}

function reindentSource(source) {
  const state = createState(source);
  return computeReindentation(state).apply(state.doc).toString();
}

it.each([
  [
    "branches and loops",
    `class A {
  A() {
    if (a) {
      b();
    } else if (c)
      d();
    else {
      for (int i = 0; i < 2; i++)
        e();
    }
    do {
      f();
    } while (g);
    try (var in = open()) {
      h();
    }
    catch (Exception e) {
      // ignored
    }
  }
}`,
  ],
  [
    "both kinds of switch",
    `class A {
  int f() {
    switch (a) {
      case 1:
        b();
        break;
      default:
        c();
    }
    return switch (a) {
      case 1 -> {
        yield 2;
      }
      default -> 3;
    };
  }
}`,
  ],
  [
    "continuation lines",
    `class A {
  int[][] grid = {
    {1, 2},
  };

  void f(int first,
      int second) {
    var result = names.stream()
        .map(name -> {
          return name;
        })
        .toList();
    names.forEach(name -> {
      print(name);
    });
    print(
        first,
        second);
  }
}`,
  ],
  [
    "comments and annotations",
    `/**
 * A shape.
 */
enum Shape {
  CIRCLE,
  SQUARE;

  /**
   * The name.
   */
  @Override
  public String toString() {
    return "";
  }
}`,
  ],
  [
    "a compact source file",
    `int twice(int n) {
  if (n < 0) {
    n = 0;
  }
  return 2 * n;
}

void main() {
  if (true) {
    IO.println(twice(2));
  }
}`,
  ],
])("re-indents %s", (_description, expectedSource) => {
  expect(reindentSource(expectedSource.replace(/^ +/gm, ""))).toBe(expectedSource);
});

it("leaves the lines of a text block as they are", () => {
  const source = 'class A {\n  String text = """\n a\n      \n       b\n """;\n}';
  expect(reindentSource(source)).toBe(source);
});

it("indents the line after an unclosed brace", () => {
  const source = "class A {\n  void f() {\n";
  expect(getIndentation(createState(source), source.length)).toBe(4);
});
