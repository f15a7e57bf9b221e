import fc from "fast-check";

import { locateStackFrame, parseStackFrame, parseUncaughtException } from "./stackTrace";

function locateLine(line, paths) {
  return locateStackFrame(parseStackFrame(line), paths);
}

it.each([
  ["\tat Main.main(Main.java:5)", "Main", "main"],
  ["\tat shop.Cart$Line.<init>(Main.java:5)", "shop.Cart$Line", "<init>"],
  ["\tat Main.lambda$main$0(Main.java:5)", "Main", "lambda$main$0"],
  ["\tat java.base/java.util.Scanner.next(Main.java:5)", "java.util.Scanner", "next"],
  ["\tat app//Größe.miss(Main.java:5)", "Größe", "miss"],
])("parses %j", (line, className, methodName) => {
  expect(parseStackFrame(line)).toEqual({ className, methodName, fileName: "Main.java", line: 5 });
});

it.each(["\tat Main.read(Native Method)", "\t... 3 more", "meet at noon (Main.java:5)"])(
  "finds no frame in %j",
  (line) => {
    expect(parseStackFrame(line)).toBeNull();
  },
);

it("parses any frame that Java can print", () => {
  const identifier = fc.stringMatching(/^[A-Za-z_$][\w$]{0,8}$/);
  const property = fc.property(
    fc.array(identifier, { minLength: 1 }),
    identifier,
    fc.nat(),
    (names, methodName, line) => {
      const frame = { className: names.join("."), methodName, fileName: "A.java", line };
      expect(parseStackFrame(`\tat ${frame.className}.${methodName}(A.java:${line})`)).toEqual(
        frame,
      );
    },
  );
  fc.assert(property, { seed: 1 });
});

it("distinguishes files of the same name by package", () => {
  const location = locateLine("\tat shop.Item.get(Item.java:7)", [
    "bank/Item.java",
    "shop/Item.java",
  ]);

  expect(location).toEqual({ path: "shop/Item.java", line: 7, column: 1 });
});

it("locates a file whose directory differs from its package", () => {
  expect(locateLine("\tat shop.Item.get(Item.java:7)", ["Item.java"]).path).toBe("Item.java");
});

it("does not treat a JDK frame as a project file of the same name", () => {
  expect(locateLine("\tat java.util.Stack.pop(Stack.java:84)", ["Stack.java"])).toBeNull();
});

it("parses an uncaught exception with its cause", () => {
  const stderr = [
    'log without a line breakException in thread "main" java.lang.RuntimeException: outer: detail',
    "\tat Main.main(Main.java:9)",
    "Caused by: java.util.EmptyStackException",
    "\tat Main.pop(Main.java:3)",
    "\t... 1 more",
  ].join("\n");

  expect(parseUncaughtException(stderr)).toMatchObject([
    { className: "java.lang.RuntimeException", message: "outer: detail", frames: [{ line: 9 }] },
    { className: "java.util.EmptyStackException", message: "", frames: [{ line: 3 }] },
  ]);
});

it("ignores the stack trace of a caught exception", () => {
  expect(parseUncaughtException("java.lang.Exception\n\tat Main.main(Main.java:9)\n")).toEqual([]);
});
