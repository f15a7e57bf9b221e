import { validateEntryPath } from "./entryPath";
import { listTreeEntries } from "./fileTree";

const entries = listTreeEntries([{ path: "Main.java" }, { path: "shop/Item.java" }], []);

it.each([
  ["", "Enter a name."],
  ["Notes.md", "End the name with .java or .txt."],
  [".java", "End the name with .java or .txt."],
  ["../A.java", "Each part between slashes needs a name."],
  ["/A.java", "Each part between slashes needs a name."],
  ["a\\B.java", 'A name cannot contain \\ : * ? " < > or |.'],
  ["main.java", "Main.java already exists."],
  ["Main.java/A.java", "Main.java is a file, not a folder."],
  [`${"é".repeat(128)}.txt`, "This name is too long."],
])("rejects the file path %j", (path, expectedMessage) => {
  expect(validateEntryPath(path, "file", entries)).toBe(expectedMessage);
});

it("accepts a file in a directory that does not exist yet", () => {
  expect(validateEntryPath("data/größe.txt", "file", entries)).toBeNull();
});

it("accepts a rename that changes only the case", () => {
  expect(validateEntryPath("MAIN.java", "file", entries, "Main.java")).toBeNull();
});

it("rejects moving a directory into itself", () => {
  expect(validateEntryPath("shop/inner", "directory", entries, "shop")).toMatch(/into itself/);
});
