import fc from "fast-check";

import { createPreview, createThreadTitle, validateThreadTitle } from "./thread";

describe("createThreadTitle", () => {
  it("puts the question on one line", () => {
    expect(createThreadTitle("  Why is\n\nthis null? ")).toBe("Why is this null?");
  });

  it("starts a ready-made question with the label of its attachment", () => {
    expect(createThreadTitle("Explain this code.", "Cart.java")).toBe(
      "Cart.java · Explain this code.",
    );
  });

  it("omits the attachment label from a typed question", () => {
    expect(createThreadTitle("Why is this null?", "Cart.java")).toBe("Why is this null?");
  });

  it("returns a valid title for any question", () => {
    const questions = fc.string({ unit: "binary", size: "medium" }).filter((text) => !!text.trim());

    fc.assert(
      fc.property(questions, (text) => validateThreadTitle(createThreadTitle(text)) === null),
      { seed: 1 },
    );
  });
});

describe("createPreview", () => {
  it("keeps only the text of a link", () => {
    expect(createPreview("See [the API](https://example.com).")).toBe("See the API.");
  });

  it("drops tables", () => {
    expect(createPreview("Sizes:\n\n| int | 32 |\n| - | - |")).toBe("Sizes:");
  });

  it("drops headings", () => {
    expect(createPreview("## Fix\n\nUse equals.")).toBe("Use equals.");
  });

  it("drops code blocks", () => {
    expect(createPreview("Use equals:\n\n```java\na.equals(b)\n```\nDone")).toBe(
      "Use equals: Done",
    );
  });

  it("drops Markdown markers", () => {
    expect(createPreview("Use **`equals`**:\n\n- Done")).toBe("Use equals: Done");
  });
});

describe("validateThreadTitle", () => {
  it("rejects a blank title", () => {
    expect(validateThreadTitle("  ")).toBe("Enter a name.");
  });

  it("rejects a title of 61 characters", () => {
    expect(validateThreadTitle("x".repeat(61))).toBe("Use at most 60 characters.");
  });
});
