import JSZip from "jszip";

import { planImport } from "./planImport";
import { createIncomingFile, createZipBytes, MAIN_SOURCE } from "./testing/zipFixture";

const APP_SOURCE = "package com.shop;\npublic class App { public static void main(String[] a) {} }";
const TEST_SOURCE = "import org.junit.jupiter.api.Test;\nclass AppTest {}";

// The size-limit tests deflate and inflate tens of megabytes.
jest.setTimeout(60_000);

async function planZip(contentsByPath, zipName = "lab.zip") {
  return planImport([createIncomingFile(zipName, await createZipBytes(contentsByPath))]);
}

/** Overwrites a placeholder in the headers with a name that JSZip would not write. */
async function planZipWithRawName(contentsByPath, placeholder, rawName) {
  const text = (await createZipBytes(contentsByPath)).toString("latin1");
  const bytes = Buffer.from(text.replaceAll(placeholder, rawName), "latin1");
  return planImport([createIncomingFile("lab.zip", bytes)]);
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

it.each([
  ["before", { "../Main.java": "evil", "Main.java": MAIN_SOURCE }],
  ["after", { "Main.java": MAIN_SOURCE, "../Main.java": "evil" }],
])(
  "distinguishes Main.java from a ../Main.java that comes %s it",
  async (_order, contentsByPath) => {
    expect(await planZip(contentsByPath)).toMatchObject({
      files: [{ path: "Main.java", content: MAIN_SOURCE }],
      refused: [{ path: "../Main.java" }],
    });
  },
);

it("refuses the second of two entries with one name", async () => {
  const contentsByPath = { "Main.java": MAIN_SOURCE, "XXXX.java": "second" };

  expect(await planZipWithRawName(contentsByPath, "XXXX", "Main")).toMatchObject({
    files: [{ path: "Main.java", content: MAIN_SOURCE }],
    refused: [{ path: "Main.java", reason: "Main.java already exists." }],
  });
});

it("names a source after its class when its name is in a Windows code page", async () => {
  const contentsByPath = { "src/shop/GrXXe.java": "package shop; public class Größe {}" };

  const plan = await planZipWithRawName(contentsByPath, "XX", "\x94\xe1");

  expect(listPaths(plan.files)).toEqual(["shop/Größe.java"]);
});

it("refuses a text file whose name is in a Windows code page", async () => {
  const plan = await planZipWithRawName({ "GrXXe.txt": "" }, "XX", "\x94\xe1");

  expect(plan.refused).toMatchObject([{ reason: expect.stringMatching(/name is not UTF-8/) }]);
});

it("refuses a symbolic link", async () => {
  const zip = new JSZip().file("Link.java", "Main.java", { unixPermissions: 0o120777 });
  const bytes = await zip.generateAsync({ type: "nodebuffer", platform: "UNIX" });

  expect(await planImport([createIncomingFile("lab.zip", bytes)])).toMatchObject({
    files: [],
    refused: [{ path: "Link.java", reason: expect.stringMatching(/link/) }],
  });
});

it("refuses a zip with a path of 30,000 directories", async () => {
  await expect(planZip({ [`${"a/".repeat(30_000)}A.java`]: "" })).rejects.toThrow(
    "lab.zip has a path longer than 1024 characters",
  );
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

it("refuses a zip bomb of many oversized entries", async () => {
  const content = Buffer.alloc(12_000_000, "a");
  const contentsByPath = { "a.txt": content, "b.txt": content, "c.txt": content, "d.txt": content };

  await expect(planZip(contentsByPath)).rejects.toThrow("lab.zip unpacks to more than 4 MB");
});

it("refuses an oversized standalone file without reading it", async () => {
  const file = { name: "big.txt", sizeBytes: 2_000_000, readBytes: jest.fn() };

  expect((await planImport([file])).refused).toMatchObject([{ path: "big.txt" }]);
  expect(file.readBytes).not.toHaveBeenCalled();
});

it("makes one project of several standalone files", async () => {
  const plan = await planImport([
    createIncomingFile("Item.java", "class Item {}"),
    createIncomingFile("App.java", APP_SOURCE),
  ]);
  expect(plan).toMatchObject({ name: "App", mainFile: "App.java", files: { length: 2 } });
});

it("names a repeated download after its class", async () => {
  const plan = await planImport([createIncomingFile("Main (1).java", MAIN_SOURCE)]);
  expect(listPaths(plan.files)).toEqual(["Main.java"]);
});

it("does not let a renamed download displace Main.java", async () => {
  const plan = await planImport([
    createIncomingFile("Item (1).java", "class Item {}"),
    createIncomingFile("Main.java", MAIN_SOURCE),
  ]);
  expect(listPaths(plan.files)).toEqual(["Item (1).java", "Main.java"]);
});

it("keeps the name of package-info.java", async () => {
  const plan = await planImport([createIncomingFile("package-info.java", "package shop;")]);
  expect(listPaths(plan.files)).toEqual(["package-info.java"]);
});
