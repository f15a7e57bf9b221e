import { validateArgsSyntax, validateInputSize } from "./runInput";

it.each(["", '"a b" c', `"it's"`, "it\\'s", `'a\\' b`, '"say \\"hi\\""'])(
  "accepts the arguments %s",
  (args) => {
    expect(validateArgsSyntax(args)).toBeNull();
  },
);

it.each(['"a b', "it's", '"a\\"'])("reports the open quote in %s", (args) => {
  expect(validateArgsSyntax(args)).toMatch(/not closed/);
});

it("reports a trailing backslash", () => {
  expect(validateArgsSyntax("a\\")).toMatch(/cannot end/);
});

it("measures standard input in UTF-8 bytes", () => {
  expect(validateInputSize("stdin", "é".repeat(32 * 1024))).toBeNull();
  expect(validateInputSize("stdin", `${"é".repeat(32 * 1024)}a`)).toMatch(/64 KB/);
});
