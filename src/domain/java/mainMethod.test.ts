import { findMainFile, hasMainMethod, isLaunchable } from "./mainMethod";

describe("hasMainMethod", () => {
  it.each([
    "public static void main(String[] args)",
    "static public void main(String args[])",
    "public static void main(String... args)",
    "public static final synchronized void main(final java.lang.String [] a) throws Exception",
    '@SuppressWarnings({"a", "b"}) public static void main(@Deprecated String[] args)',
    "public static <T extends String> void main(T[] args)",
    "public static void /* entry */ main\n(String[] args)",
    "public static void \\u006dain(String[] args)",
    "static void main()",
    "protected void main(String[] args)",
    "void main()",
  ])("accepts %s", (header) => {
    expect(hasMainMethod(`class Main { private int count; ${header} {} }`)).toBe(true);
  });

  it.each([
    "private static void main(String[] args)",
    "public static int main(String[] args)",
    "public static void main(String args)",
    "public static void main(String[][] args)",
    "public static void main(int[] args)",
    "public static void main(String[] args, int count)",
    "public static void Main(String[] args)",
  ])("rejects %s", (header) => {
    expect(hasMainMethod(`class Main { ${header} {} }`)).toBe(false);
  });

  it("accepts a compact source file", () => {
    expect(hasMainMethod('import module java.base;\nvoid main() { IO.println("a"); }')).toBe(true);
  });

  it("ignores comments and strings", () => {
    expect(hasMainMethod('class A { /* void main() {} */ String s = "void main() {}"; }')).toBe(
      false,
    );
  });

  it("leaves a syntax error in the header to the compiler", () => {
    expect(hasMainMethod("class A { public static void main(String[] args { } }")).toBe(true);
  });

  it("finds main after unbalanced braces", () => {
    expect(hasMainMethod("class A { void f() { public static void main(String[] a) {")).toBe(true);
  });
});

describe("isLaunchable", () => {
  const base = { path: "Base.java", content: "class Base { static void main(String[] a) {} }" };

  it("accepts a class that inherits main from another file", () => {
    const app = { path: "App.java", content: "class App extends Base {}" };
    expect(isLaunchable([base, app], "App.java")).toBe(true);
  });

  it("rejects a class that only uses a class with main", () => {
    const app = { path: "App.java", content: "class App { Base base; }" };
    expect(isLaunchable([base, app], "App.java")).toBe(false);
  });

  it("terminates on cyclic inheritance", () => {
    const files = [
      { path: "A.java", content: "class A extends B {}" },
      { path: "B.java", content: "class B extends A {}" },
    ];
    expect(isLaunchable(files, "A.java")).toBe(false);
  });
});

it("prefers Main.java among the files with a main method", () => {
  const files = ["notes.txt", "Demo.java", "app/Main.java"].map((path) => ({
    path,
    content: "void main() {}",
  }));
  expect(findMainFile(files)?.path).toBe("app/Main.java");
});
