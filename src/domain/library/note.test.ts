import { hasUnsavedChanges, NO_LINK, validateNoteTitle } from "./note";

const note = { ...NO_LINK, title: "Maps", bodyMd: "Use merge." };

it.each(["a", "a".repeat(120), "😀".repeat(120)])(
  "accepts a title of 1 to 120 characters",
  (title) => {
    expect(validateNoteTitle(title)).toBeNull();
  },
);

it("rejects a blank title", () => {
  expect(validateNoteTitle("  ")).toBe("Give the note a title.");
});

it("rejects a title of 121 characters", () => {
  expect(validateNoteTitle("a".repeat(121))).toMatch(/This one has 121/);
});

it("finds no changes in a blank new note", () => {
  expect(hasUnsavedChanges({ ...note, title: "", bodyMd: " " }, undefined)).toBe(false);
});

it("counts a new link as a change", () => {
  expect(hasUnsavedChanges({ ...note, linkKind: "lesson", linkId: "maps" }, note)).toBe(true);
});
