import fc from "fast-check";

import { getNextVisibleLength } from "./textReveal";

function listVisibleTexts(text) {
  const visibleTexts = [];
  for (let length = 0; length < text.length;) {
    length = getNextVisibleLength(text, length);
    visibleTexts.push(text.slice(0, length));
  }
  return visibleTexts;
}

describe("getNextVisibleLength", () => {
  it("reveals whole words", () => {
    expect(listVisibleTexts("Use equals here")).toEqual(["Use", "Use equals", "Use equals here"]);
  });

  it("reveals a burst of 10,000 characters within 40 steps", () => {
    expect(listVisibleTexts("word ".repeat(2000)).length).toBeLessThanOrEqual(40);
  });

  it("never splits a character", () => {
    fc.assert(
      fc.property(fc.string({ unit: "binary", size: "medium" }), (text) =>
        listVisibleTexts(text).every((visibleText) => visibleText.isWellFormed()),
      ),
      { seed: 1 },
    );
  });
});
