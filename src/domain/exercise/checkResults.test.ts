import fc from "fast-check";

import { describeActual, evaluateChecks } from "./checkResults";

function formatResultLine({ outcome = "returned", value = "", names = "", line = 0, stdout = "" }) {
  // URLEncoder also escapes the five characters that encodeURIComponent leaves.
  const encodeField = (field) =>
    encodeURIComponent(field).replace(/[!'()~]/g, (text) => `%${text.charCodeAt(0).toString(16)}`);
  const fields = [outcome, value, names, line, stdout, ""].map(encodeField);
  return `check-result\t${fields.join("\t")}\n`;
}

function evaluateCheck(expectedKind, expected, fields) {
  return evaluateChecks([{ expectedKind, expected }], formatResultLine(fields))[0];
}

it("passes a check whose call returns the expected text, whatever that text is", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme" }), (value) => {
      expect(evaluateCheck("returns", value, { value }).isPassed).toBe(true);
    }),
    { seed: 1 },
  );
});

it("ignores what a call prints when the check expects a return value", () => {
  expect(evaluateCheck("returns", "7", { value: "7", stdout: "debug" }).isPassed).toBe(true);
});

it("ignores trailing whitespace in output", () => {
  expect(evaluateCheck("output", "1\n2", { stdout: "1 \n2\n\n" }).isPassed).toBe(true);
});

it("fails correct output that is followed by an exception", () => {
  const fields = { outcome: "threw", names: "Exception", stdout: "7" };
  expect(evaluateCheck("output", "7", fields).isPassed).toBe(false);
});

it("accepts a subclass of the expected exception", () => {
  const fields = { outcome: "threw", names: "NumberFormatException,IllegalArgumentException" };
  expect(evaluateCheck("throws", "IllegalArgumentException", fields).isPassed).toBe(true);
});

it("describes an exception with its line and message", () => {
  const fields = { outcome: "threw", names: "ArithmeticException", value: "/ by zero", line: 4 };
  expect(describeActual(evaluateCheck("returns", "1", fields))).toBe(
    "Throws ArithmeticException on line 4: / by zero",
  );
});

it("reports a check whose result line was truncated as not run", () => {
  const stdout = formatResultLine({ value: "é" }).slice(0, -8);
  const [result] = evaluateChecks([{ expectedKind: "returns", expected: "é" }], stdout);
  expect(describeActual(result)).toBe("Did not run");
});
