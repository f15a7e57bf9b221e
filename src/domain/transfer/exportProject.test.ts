import fc from "fast-check";

import { createProjectZip, getZipFileName } from "./exportProject";
import { planImport } from "./planImport";
import { createIncomingFile } from "./testing/zipFixture";

const PROJECT = {
  name: "Lab: 1/2",
  javaVersion: "11",
  mainFile: "src/B.java",
  directories: ["empty"],
};

// The property test writes and reads 40 zips.
jest.setTimeout(60_000);

async function exportAndImport(files) {
  return planImport([createIncomingFile("x.zip", await createProjectZip(PROJECT, files))]);
}

it("keeps the name, Java version, main class and empty directories", async () => {
  const plan = await exportAndImport([
    { path: "src/B.java", content: "", lineEnding: "lf", hasBom: false },
  ]);
  expect(plan).toMatchObject(PROJECT);
});

it("keeps every file, also at a path that is skipped in another tool's zip", async () => {
  const file = fc.record({
    path: fc.constantFrom("src/B.java", "build/A.java", ".notes/ü.txt", "module-info.java"),
    content: fc
      .string({ unit: fc.constantFrom("a", "😀", "\n", "import org.junit.Test;") })
      .map((text) => `${text}\n`),
    lineEnding: fc.constantFrom("lf", "crlf"),
    hasBom: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(fc.uniqueArray(file, { selector: ({ path }) => path }), async (files) => {
      expect((await exportAndImport(files)).files).toEqual(files);
    }),
    { seed: 1, numRuns: 40 },
  );
});

it("removes path characters from the zip's name", () => {
  expect(getZipFileName("../Übung: 1/2")).toBe("Übung 1 2.zip");
});
