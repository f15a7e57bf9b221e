import { createNewFileContent, validateNewFileName } from "./newFileContent";

it("declares the package that matches the directory", () => {
  expect(createNewFileContent("shop/model/Item.java", [])).toBe(
    "package shop.model;\n\npublic class Item {\n\n}\n",
  );
});

it("declares the package of a sibling file", () => {
  const sibling = { path: "Main.java", content: "package a;\nclass Main {}" };
  expect(createNewFileContent("Item.java", [sibling])).toMatch(/^package a;/);
});

it.each(["Item.java", "src/Item.java", "week 1/Item.java"])("declares no package in %s", (path) => {
  expect(createNewFileContent(path, [])).toBe("public class Item {\n\n}\n");
});

it("starts a text file empty", () => {
  expect(createNewFileContent("marks.txt", [])).toBe("");
});

it("rejects a Java file name that is not an identifier", () => {
  expect(validateNewFileName("My Class.java")).toMatch(/like a class/);
});
