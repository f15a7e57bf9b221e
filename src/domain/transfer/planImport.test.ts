import { planImport } from "./planImport";
import { createEntry, createZipBytes, MAIN_SOURCE } from "./testing/zipFixture";

const APP_SOURCE = "package com.shop;\npublic class App { public static void main(String[] a) {} }";
const TEST_SOURCE = "import org.junit.jupiter.api.Test;\nclass AppTest {}";

async function planZip(contentsByPath, zipName = "lab.zip") {
  return planImport([createEntry(zipName, await createZipBytes(contentsByPath))]);
}

function listPaths(files) {
  return files.map(({ path }) => path).sort();
}

it.each([
  [
    "GitHub",
    {
      "lab-main/src/Main.java": MAIN_SOURCE,
      "lab-main/README.md": "",
      "lab-main/.github/a.txt": "",
    },
    ["Main.java"],
  ],
  [
    "Eclipse",
    {
      "Lab/src/com/shop/App.java": APP_SOURCE,
      "Lab/src/module-info.java": "module lab {}",
      "Lab/src/in.txt": "",
      "Lab/bin/in.txt": "",
      "Lab/data.txt": "",
      "Lab/.classpath": "",
    },
    ["com/shop/App.java", "data.txt", "src/in.txt"],
  ],
  [
    "IntelliJ",
    {
      "src/Main.java": MAIN_SOURCE,
      "out/production/Main.class": "\0",
      ".idea/misc.xml": "",
      "lab.iml": "",
    },
    ["Main.java"],
  ],
  [
    "BlueJ",
    {
      "lab/Main.java": MAIN_SOURCE,
      "lab/Main.ctxt": "",
      "lab/package.bluej": "",
      "lab/README.TXT": "",
      "lab/MainTest.java": TEST_SOURCE,
    },
    ["Main.java", "README.txt"],
  ],
  [
    "Maven",
    {
      "pom.xml": "",
      "src/main/java/com/shop/App.java": APP_SOURCE,
      "src/main/resources/words.txt": "",
      "src/test/java/AppTest.java": TEST_SOURCE,
      "src/test/java/Helper.java": "class Helper {}",
      "target/generated/G.java": "class G {}",
    },
    ["com/shop/App.java", "words.txt"],
  ],
  [
    "Gradle",
    {
      "p/app/src/main/java/com/shop/App.java": APP_SOURCE,
      "p/app/build/tmp/a.txt": "",
      "p/.gradle/a.txt": "",
      "p/gradlew": "",
    },
    ["com/shop/App.java"],
  ],
  [
    "macOS",
    { "lab/Main.java": MAIN_SOURCE, "__MACOSX/lab/._Main.java": "\0\u0005", "lab/.DS_Store": "\0" },
    ["Main.java"],
  ],
  ["Windows", { "lab\\src\\": "", "lab\\src\\Main.JAVA": MAIN_SOURCE }, ["Main.java"]],
  ["package-only", { "./com/shop/App.java": APP_SOURCE }, ["com/shop/App.java"]],
  [
    "two-program",
    { "w/one/Main.java": MAIN_SOURCE, "w/two/Other.java": "class Other {}" },
    ["one/Main.java", "two/Other.java"],
  ],
])("finds the project in a %s zip", async (_layout, contentsByPath, expectedPaths) => {
  const plan = await planZip(contentsByPath);

  expect(listPaths(plan.files)).toEqual(expectedPaths);
  expect(plan.refused).toEqual([]);
});

it("finds the main class", async () => {
  const plan = await planZip({
    "src/com/shop/Item.java": "package com.shop; class Item {}",
    "src/com/shop/App.java": APP_SOURCE,
  });
  expect(plan.mainFile).toBe("com/shop/App.java");
});

it("names a GitHub download without its branch", async () => {
  expect((await planZip({ "Main.java": MAIN_SOURCE }, "lab-main.zip")).name).toBe("lab");
});

it("keeps a package that is named like a build directory", async () => {
  const plan = await planZip({ "src/build/Plan.java": "package build; class Plan {}" });
  expect(listPaths(plan.files)).toEqual(["build/Plan.java"]);
});

it("composes a decomposed file name", async () => {
  const plan = await planZip({ "Gro\u0308ße.java": "class Größe {}" });
  expect(listPaths(plan.files)).toEqual(["Größe.java"]);
});

it("reports a skipped directory once", async () => {
  const plan = await planZip({ "Main.java": MAIN_SOURCE, ".git/HEAD": "", ".git/objects/a": "" });
  expect(plan.skipped).toEqual([{ path: ".git/", reason: "Settings and history of other tools." }]);
});

it.each([
  ["../Evil.java", "", /outside the project/],
  ["a\\..\\..\\Evil.java", "", /outside the project/],
  ["/etc/evil.txt", "", /outside the project/],
  ["C:\\evil.txt", "", /outside the project/],
  ["Old.java", Buffer.from("// größe", "latin1"), /Not UTF-8/],
  ["big.txt", "a".repeat(2_000_000), /Larger than 512 KB/],
  ["MAIN.java", "", /already exists/],
])("refuses only the entry %s", async (path, content, expectedReason) => {
  const plan = await planZip({ "Main.java": MAIN_SOURCE, [path]: content });

  expect(plan.refused).toEqual([
    { path: path.replaceAll("\\", "/"), reason: expect.stringMatching(expectedReason) },
  ]);
  expect(listPaths(plan.files)).toEqual(["Main.java"]);
});

it("refuses a zip of more than 300 files", async () => {
  const contentsByPath = Object.fromEntries(
    Array.from({ length: 301 }, (_, index) => [`f${index}.txt`, ""]),
  );
  await expect(planZip(contentsByPath)).rejects.toThrow("lab.zip has more than 300");
});

it("refuses a zip that unpacks past 4 MB", async () => {
  const contentsByPath = Object.fromEntries(
    Array.from({ length: 9 }, (_, index) => [`f${index}.txt`, "a".repeat(500_000)]),
  );
  await expect(planZip(contentsByPath)).rejects.toThrow("lab.zip unpacks to more than 4 MB");
});

it("makes one project of several loose files", async () => {
  const plan = await planImport([
    createEntry("Item.java", "class Item {}"),
    createEntry("App.java", APP_SOURCE),
  ]);
  expect(plan).toMatchObject({ name: "App", mainFile: "App.java", files: { length: 2 } });
});

it("names a repeated download after its class", async () => {
  const plan = await planImport([createEntry("Main (1).java", MAIN_SOURCE)]);
  expect(listPaths(plan.files)).toEqual(["Main.java"]);
});
