import fc from "fast-check";

import { appendOutput, getOutputText, MAX_BLOCK_LENGTH, MAX_BLOCK_LINE_COUNT } from "./output";

const MEGABYTE = 1024 * 1024;

const chunksArbitrary = fc.array(
  fc.record({
    stream: fc.constantFrom("stdout", "stderr"),
    text: fc
      .tuple(fc.constantFrom("a", "\n", "line\n", "😀", "x😀"), fc.nat(2500))
      .map(([unit, count]) => unit.repeat(count)),
  }),
  { maxLength: 8 },
);

function assertForAllChunks(assertion) {
  const property = fc.property(chunksArbitrary, (chunks) => {
    const blocks = chunks.reduce((all, { stream, text }) => appendOutput(all, stream, text), []);
    assertion(blocks, chunks);
  });
  fc.assert(property, { seed: 1, numRuns: 60 });
}

it("keeps all text in order of arrival", () => {
  assertForAllChunks((blocks, chunks) => {
    expect(getOutputText(blocks)).toBe(chunks.map((chunk) => chunk.text).join(""));
  });
});

it("distinguishes stdout from stderr", () => {
  assertForAllChunks((blocks, chunks) => {
    const stderrChunks = chunks.filter((chunk) => chunk.stream === "stderr");
    expect(getOutputText(blocks, "stderr")).toBe(stderrChunks.map((chunk) => chunk.text).join(""));
  });
});

it("bounds the length and line count of every block", () => {
  assertForAllChunks((blocks) => {
    for (const text of blocks.map((block) => getOutputText([block]))) {
      expect(text.length).toBeLessThanOrEqual(MAX_BLOCK_LENGTH + 1);
      expect(text.split("\n").length - 1).toBeLessThanOrEqual(MAX_BLOCK_LINE_COUNT);
    }
  });
});

it("never splits a surrogate pair between blocks", () => {
  assertForAllChunks((blocks) => {
    expect(blocks.every((block) => getOutputText([block]).isWellFormed())).toBe(true);
  });
});

it("ends blocks of short lines at a line break", () => {
  const blocks = appendOutput([], "stdout", `${"x".repeat(70)}\n`.repeat(1000));

  expect(blocks.every((block) => getOutputText([block]).endsWith("\n"))).toBe(true);
});

it("splits one 1 MB line into full blocks", () => {
  const blocks = appendOutput([], "stdout", "x".repeat(MEGABYTE));

  expect(blocks).toHaveLength(Math.ceil(MEGABYTE / MAX_BLOCK_LENGTH));
});

it("keeps the identity of completed blocks", () => {
  const blocks = appendOutput([], "stdout", "line\n".repeat(MAX_BLOCK_LINE_COUNT + 1));

  expect(appendOutput(blocks, "stdout", "more")[0]).toBe(blocks[0]);
});
