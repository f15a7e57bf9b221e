import { findBookmarkLine } from "./bookmark";

it("follows a snippet that moved down", () => {
  expect(findBookmarkLine({ snippet: "run();", line: 1 }, "a\nb\nrun();")).toBe(3);
});

it("follows a snippet that moved up", () => {
  expect(findBookmarkLine({ snippet: "run();", line: 3 }, "run();\na\nb")).toBe(1);
});

it("returns the occurrence nearest to the bookmarked line", () => {
  expect(findBookmarkLine({ snippet: "run();", line: 4 }, "run();\na\nb\nc\nrun();")).toBe(5);
});

it("falls back to the bookmarked line, within the file, once the snippet is deleted", () => {
  expect(findBookmarkLine({ snippet: "run();", line: 9 }, "a\nb")).toBe(2);
});
