import { createLineDiff } from "./lineDiff";

const createLines = (prefix, count) =>
  Array.from({ length: count }, (_, index) => `${prefix}${index + 1}`).join("\n");

describe("createLineDiff", () => {
  it("numbers each side's lines", () => {
    expect(createLineDiff("a\nb\nc", "a\nx\ny\nc")).toEqual([
      [
        { side: "both", lineNumber: 1, text: "a" },
        { side: "original", lineNumber: 2, text: "b" },
        { side: "copy", lineNumber: 2, text: "x" },
        { side: "copy", lineNumber: 3, text: "y" },
        { side: "both", lineNumber: 3, text: "c" },
      ],
    ]);
  });

  it("separates distant changes into hunks", () => {
    const original = createLines("line", 20);
    expect(createLineDiff(original, `first\n${original}\nlast`)).toHaveLength(2);
  });

  it("returns null when too many lines differ", () => {
    expect(createLineDiff(createLines("a", 300), createLines("b", 300))).toBeNull();
  });
});
