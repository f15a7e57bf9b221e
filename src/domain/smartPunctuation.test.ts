import { revertSmartPunctuation } from "./smartPunctuation";

it("straightens a typed quote", () => {
  expect(revertSmartPunctuation("a b", "a “b")).toBe('a "b');
});

it("restores two typed hyphens", () => {
  expect(revertSmartPunctuation("x -", "x —")).toBe("x --");
});

it("keeps the quotes of pasted text", () => {
  expect(revertSmartPunctuation("", "“hi”")).toBe("“hi”");
});

it("keeps an existing quote when the character before it is deleted", () => {
  expect(revertSmartPunctuation("a“", "“")).toBe("“");
});
