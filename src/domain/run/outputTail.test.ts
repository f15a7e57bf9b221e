import fc from "fast-check";

import { appendOutput, MAX_BLOCK_LINE_COUNT } from "./output";
import { getOutputTail, MAX_LIVE_BLOCK_COUNT } from "./outputTail";

const LISTED_BLOCKS = appendOutput(
  [],
  "stdout",
  "listed\n".repeat(MAX_LIVE_BLOCK_COUNT * MAX_BLOCK_LINE_COUNT),
);

function getTailText(text) {
  const tail = getOutputTail(appendOutput(LISTED_BLOCKS, "stdout", text));
  return tail.map((segment) => segment.text).join("");
}

it("keeps the last six lines", () => {
  expect(getTailText("1\n2\n3\n4\n5\n6\n7\n8\n")).toBe("3\n4\n5\n6\n7\n8");
});

it("repeats nothing that the list shows", () => {
  expect(getTailText("new\n")).toBe("new");
});

it("counts a long line as several rows", () => {
  expect(getTailText("x".repeat(10_000)).length).toBeLessThanOrEqual(6 * 34);
});

it("keeps the stream of each segment", () => {
  const output = appendOutput(appendOutput(LISTED_BLOCKS, "stdout", "a\n"), "stderr", "b\n");
  expect(getOutputTail(output)).toEqual([
    { stream: "stdout", text: "a\n" },
    { stream: "stderr", text: "b" },
  ]);
});

it("is a suffix of the output that splits no character", () => {
  const unit = fc.constantFrom("a", "\n", "😀", "long text ".repeat(9));
  const property = fc.property(fc.string({ unit, minLength: 1, maxLength: 200 }), (text) => {
    const tailText = getTailText(`${text}.`);
    expect(tailText !== "" && `${text}.`.endsWith(tailText) && tailText.isWellFormed()).toBe(true);
  });
  fc.assert(property, { seed: 1 });
});
