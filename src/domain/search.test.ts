import fc from "fast-check";

import {
  createSearchEntry,
  getExcerpt,
  parseSearchTerms,
  searchEntries,
  splitByTerms,
  stripMarkdown,
} from "./search";

const entries = [
  createSearchEntry("lists", "Lists", () => "A list keeps order, and a map does not."),
  createSearchEntry("maps", "Maps", () => "Count words with i++ and a key."),
];

function searchItems(query) {
  return searchEntries(entries, parseSearchTerms(query)).map((entry) => entry.item);
}

it("ranks a title match above a body match", () => {
  expect(searchItems("MAP")).toEqual(["maps", "lists"]);
});

it("requires every term, in the title or the body", () => {
  expect(searchItems("key map")).toEqual(["maps"]);
});

it("treats punctuation in a query as text", () => {
  expect(searchItems("i++")).toEqual(["maps"]);
});

it("returns every entry in order for a blank query", () => {
  expect(searchItems("  ")).toEqual(["lists", "maps"]);
});

it("starts an excerpt at a word shortly before the match", () => {
  const entry = createSearchEntry(null, "", () => `${"filler ".repeat(40)}needle end`);
  expect(getExcerpt(entry, ["needle"])).toBe("…filler filler filler filler needle end");
});

it("includes the matched term in every excerpt", () => {
  const textArbitrary = fc.string({
    unit: fc.constantFrom("a", " ", "\n", "İ", "😀"),
    size: "large",
  });
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (before, after) => {
      const entry = createSearchEntry(null, "", () => `${before}Needle${after}`);
      expect(getExcerpt(entry, ["needle"])).toContain("Needle");
    }),
    { seed: 1 },
  );
});

it("marks the spans that match a term", () => {
  expect(splitByTerms("A HashMap", ["map"])).toEqual([
    { text: "A Hash", isMatch: false },
    { text: "Map", isMatch: true },
  ]);
});

it("keeps the whole text when splitting by any query", () => {
  fc.assert(
    fc.property(fc.string(), fc.string({ maxLength: 3 }), (text, query) => {
      const spans = splitByTerms(text, parseSearchTerms(query));
      expect(spans.map((span) => span.text).join("")).toBe(text);
    }),
    { seed: 1 },
  );
});

it("strips Markdown markers and keeps the words", () => {
  expect(stripMarkdown("## Use `var`\n- **now**\n![](sample:0)").trim()).toBe("Use var\nnow");
});

it.each([
  ["A deque *cannot* hold null", "A deque cannot hold null"],
  ["a * b * c and a*b*c", "a * b * c and a*b*c"],
])("strips the emphasis of %j", (markdown, expectedText) => {
  expect(stripMarkdown(markdown)).toBe(expectedText);
});

it("reads no body for an empty query", () => {
  const readBody = jest.fn(() => "");

  searchEntries([createSearchEntry(null, "Lists", readBody)], []);

  expect(readBody).not.toHaveBeenCalled();
});

it("puts an excerpt on one line", () => {
  const entry = createSearchEntry(null, "", () => " one\ttwo \n three\nfour");

  expect(getExcerpt(entry, [])).toBe("one two three four");
});
