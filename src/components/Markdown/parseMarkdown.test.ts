import fc from "fast-check";

import { areNodesEqual, parseMarkdown, splitBlocks } from "./parseMarkdown";

const BLOCKS = [
  "## Heading",
  "A paragraph with `code`\non two lines.",
  "```java\nint a;\n\n# not a heading\n```",
  "- one\n\n  continued\n- two",
  "1. first\n\n   ```java\n   int b;\n   ```\n2. second",
  "> A quote",
  "| a | b |\n| - | - |\n| 1 | 2 |",
];

const documents = fc.shuffledSubarray(BLOCKS, { minLength: 1 });

describe("splitBlocks", () => {
  it("returns the top-level blocks", () => {
    fc.assert(
      fc.property(documents, (blocks) => {
        expect(splitBlocks(blocks.join("\n\n"))).toEqual(blocks);
      }),
      { seed: 1 },
    );
  });

  it("keeps the text of finished blocks at every point of a stream", () => {
    const source = BLOCKS.join("\n\n");

    for (let length = 0; length <= source.length; length += 1) {
      // A bare list number is a paragraph until its dot arrives and joins it to the list before.
      const finishedBlocks = splitBlocks(source.slice(0, length)).slice(0, -2);
      expect(finishedBlocks).toEqual(BLOCKS.slice(0, finishedBlocks.length));
    }
  });

  it("keeps an unclosed fence as one block", () => {
    expect(splitBlocks("Try:\n```java\nint a;\n\nint b")).toEqual([
      "Try:",
      "```java\nint a;\n\nint b",
    ]);
  });
});

describe("parseMarkdown", () => {
  it("keeps angle brackets as text", () => {
    const [paragraph] = parseMarkdown("A List<String> or <b>this</b>");

    expect(paragraph.children[0].children).toMatchObject([
      { type: "text", content: "A List<String> or <b>this</b>" },
    ]);
  });
});

describe("areNodesEqual", () => {
  it.each(BLOCKS)("accepts two parses of %j", (source) => {
    expect(areNodesEqual(parseMarkdown(source)[0], parseMarkdown(source)[0])).toBe(true);
  });

  it.each([
    ["nested text", "- **one**", "- **one two**"],
    ["item count", "- one", "- one\n- two"],
    ["heading level", "# Title", "## Title"],
    ["fence language", "```ja\n```", "```java\n```"],
    ["list start", "2. one", "3. one"],
  ])("rejects a difference in %s", (_name, first, second) => {
    expect(areNodesEqual(parseMarkdown(first)[0], parseMarkdown(second)[0])).toBe(false);
  });
});
