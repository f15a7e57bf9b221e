import fc from "fast-check";

import { parseMembers } from "../../../src/domain/java/parser";
import { parseIncrementally } from "./incrementalParse";

const statement = fc.constantFrom(
  "int total = 0;",
  'var names = List.of("");',
  "if (shape instanceof Circle circle) {}",
  "else {}",
  "class Local { int size; }",
  "Runnable task = () -> {};",
);
const cursorStatement = fc.constantFrom(
  "names.$cursor;",
  "$cursor;",
  "new $cursor;",
  "int $cursor;",
);

it("gives the tree of a fresh parse, whatever was parsed before", () => {
  const statements = fc.array(statement, { minLength: 100, maxLength: 200 });
  const property = fc.property(
    statements,
    fc.nat(200),
    cursorStatement,
    cursorStatement,
    (lines, lineCount, previousSuffix, suffix) => {
      const code = `void run() {${lines.slice(0, lineCount).join(" ")}${suffix}}`;
      parseIncrementally(`void run() {${lines.join(" ")}${previousSuffix}}`);
      expect(String(parseIncrementally(code))).toBe(String(parseMembers(code)));
    },
  );
  fc.assert(property, { seed: 1, numRuns: 40 });
});
