import { applyTextEdits } from "../textEdit";
import { createImportEdit, findImportCandidates } from "./imports";

it("finds the package of a library class", () => {
  expect(findImportCandidates("Scanner", "8")).toEqual(["java.util.Scanner"]);
});

it("finds a class only in the versions that have it", () => {
  expect(findImportCandidates("HttpClient", "8")).toEqual([]);
  expect(findImportCandidates("HttpClient", "11")).toEqual(["java.net.http.HttpClient"]);
});

it.each([
  ["class A {}", "import java.util.List;\n\nclass A {}"],
  ["package a;\n\nclass A {}", "package a;\n\nimport java.util.List;\n\nclass A {}"],
  ["import java.io.File; // io\n", "import java.io.File; // io\nimport java.util.List;\n"],
  ["import java.util.Map;\n", "import java.util.List;\nimport java.util.Map;\n"],
])("inserts the import into %j", (source, expectedSource) => {
  expect(applyTextEdits(source, [createImportEdit(source, "java.util.List")])).toBe(expectedSource);
});

it.each(["import java.util.List;", "import java.util.*;"])("adds nothing after %s", (source) => {
  expect(createImportEdit(source, "java.util.List")).toBeNull();
});
