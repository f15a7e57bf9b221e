import fc from "fast-check";

import { getParentPath, listTreeEntries, rebasePath } from "./fileTree";

it("lists a directory's files before its directories", () => {
  const entries = listTreeEntries([{ path: "a/B.java" }, { path: "Main.java" }], ["empty"]);
  expect(entries.map((entry) => entry.path)).toEqual(["Main.java", "a", "a/B.java", "empty"]);
});

it("does not rebase a path that only shares a prefix with the moved directory", () => {
  expect(rebasePath("shop2/Item.java", "shop", "store")).toBe("shop2/Item.java");
});

it("lists every file once, after its parent directory", () => {
  const filePath = fc
    .array(fc.constantFrom("a", "b", "a b"), { minLength: 1, maxLength: 4 })
    .map((segments) => `${segments.join("/")}.java`);
  fc.assert(
    fc.property(fc.uniqueArray(filePath), (filePaths) => {
      const paths = [
        "",
        ...listTreeEntries(
          filePaths.map((path) => ({ path })),
          [],
        ).map((entry) => entry.path),
      ];
      for (const path of filePaths) {
        expect(paths.filter((other) => other === path)).toHaveLength(1);
        expect(paths.slice(0, paths.indexOf(path))).toContain(getParentPath(path));
      }
    }),
    { seed: 1 },
  );
});
