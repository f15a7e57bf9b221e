import { expect, test } from "@playwright/test";
import JSZip from "jszip";

import { createZipBytes, MAIN_SOURCE } from "../src/domain/transfer/testing/zipFixture";
import { getButton } from "./support/controls";
import { createGradeBook } from "./support/gradeBook";
import {
  getCodeArea,
  getConsole,
  hideKeyboard,
  runProject,
  waitUntilSaved,
} from "./support/projects";
import { exportFromEditor, pickImportFile } from "./support/transfer";

async function readSources(zipBytes) {
  const entries = (await JSZip.loadAsync(zipBytes)).file(/\.(java|txt)$/);
  return Object.fromEntries(
    await Promise.all(entries.map(async (entry) => [entry.name, await entry.async("base64")])),
  );
}

test("acceptance 11: an exported zip imports as a project with ' 2' and identical files", async ({
  page,
}) => {
  await createGradeBook(page);
  const original = await exportFromEditor(page, "Whole project");

  await pickImportFile(page, original.name, original.bytes);
  await getButton(page, "Import").click();

  await expect(page.getByRole("heading", { name: "Grade Book 2" })).toBeVisible();
  const copySources = await readSources((await exportFromEditor(page, "Whole project")).bytes);
  expect(Object.keys(copySources)).toHaveLength(3);
  expect(copySources).toEqual(await readSources(original.bytes));
});

test("keeps the BOM and CRLF of an imported file through an edit", async ({ page }) => {
  await pickImportFile(page, "A.java", Buffer.from("\uFEFFclass A {\r\n}\r\n"));
  await getButton(page, "Import").click();
  await getCodeArea(page).focus();
  await page.keyboard.press("ControlOrMeta+End");
  await page.keyboard.type("// é\n");
  await hideKeyboard(page);
  await waitUntilSaved(page);

  const { bytes } = await exportFromEditor(page, "This file");

  expect(bytes).toEqual(Buffer.from("\uFEFFclass A {\r\n}\r\n// é\r\n"));
});

test("runs an imported Maven project that reads a resource", async ({ page }) => {
  const zipBytes = await createZipBytes({
    "shop-main/src/main/java/shop/App.java":
      'package shop; public class App { public static void main(String[] a) throws Exception { App.class.getResourceAsStream("/greeting.txt").transferTo(System.out); System.out.println(); } }',
    "shop-main/src/main/resources/greeting.txt": "Grüße",
    "shop-main/src/test/java/shop/AppTest.java": "import org.junit.Test; class AppTest {}",
  });
  await pickImportFile(page, "shop-main.zip", zipBytes);
  await getButton(page, "Import").click();

  await runProject(page);

  await expect(getConsole(page).getByText("Grüße")).toBeVisible();
});

test("imports a zip without the files that it refuses", async ({ page }) => {
  await pickImportFile(
    page,
    "lab.zip",
    await createZipBytes({ "Main.java": MAIN_SOURCE, "Old.java": Buffer.from("ö", "latin1") }),
  );
  await expect(page.getByText(/Not UTF-8/)).toBeVisible();

  await getButton(page, "Import without these files").click();

  await expect(page.getByRole("tablist", { name: "Open files" })).toHaveText("Main.java");
});

test("names a damaged zip and adds no project", async ({ page }) => {
  await pickImportFile(page, "lab.zip", Buffer.from("not a zip"));

  await expect(page.getByText("lab.zip is damaged, or is not a zip file.")).toBeVisible();
  await getButton(page, "Back").click();
  await expect(getButton(page, "Create project")).toBeVisible();
});
