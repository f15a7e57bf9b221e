import { expect } from "@playwright/test";

import { createZipBytes, MAIN_SOURCE } from "../../src/domain/transfer/testing/zipFixture";
import { getButton, getDialog } from "../support/controls";
import { createProject } from "../support/projects";
import type { Scene } from "../support/scenes";
import { pickImportFile } from "../support/transfer";

const PROJECT_CONTENTS = {
  "library-main/src/Main.java": MAIN_SOURCE,
  "library-main/src/model/Book.java": "package model; class Book {}",
  "library-main/books.txt": "",
  "library-main/src/BookTest.java": "import org.junit.Test; class BookTest {}",
  "library-main/bin/Main.class": "",
  "library-main/.git/HEAD": "",
};

export const scenes: Scene[] = [
  {
    name: "review",
    async open(page) {
      await pickImportFile(page, "library-main.zip", await createZipBytes(PROJECT_CONTENTS));
      await expect(page.getByText("Build output.")).toBeVisible();
    },
  },
  {
    name: "refused-files",
    async open(page) {
      const contents = {
        ...PROJECT_CONTENTS,
        "library-main/src/Loan.java": Buffer.from("ö", "latin1"),
      };
      await pickImportFile(page, "library-main.zip", await createZipBytes(contents));
      await expect(getButton(page, "Import without these files")).toBeVisible();
    },
  },
  {
    name: "nothing-usable",
    async open(page) {
      await pickImportFile(page, "Main.java", Buffer.from("a\0b"));
      await expect(page.getByText("Nothing to import")).toBeVisible();
    },
  },
  {
    name: "damaged",
    async open(page) {
      await pickImportFile(page, "homework.zip", Buffer.from("not a zip"));
      await expect(page.getByText("Could not import")).toBeVisible();
    },
  },
  {
    name: "export-menu",
    async open(page) {
      await createProject(page);
      await getButton(page, "Export").click();
      await expect(getDialog(page, "Export")).toBeVisible();
    },
  },
];
