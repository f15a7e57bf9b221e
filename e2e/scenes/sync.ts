import { expect } from "@playwright/test";

import { seedProjects } from "../../scripts/support/seedProjects";
import { getButton } from "../support/controls";
import { getCodeArea } from "../support/projects";
import type { Scene } from "../support/scenes";
import { blockSync, submitPairingCode, SYNC_URL_PATTERN, turnOnSync } from "../support/sync";

function createStatsSource(guard: string, divisor: string) {
  return `import java.util.List;

class Stats {
  static double mean(List<Integer> marks) {
${guard}    double sum = 0;
    for (int mark : marks) sum += mark;
    return sum / ${divisor};
  }
}
`;
}

const MAIN_FILE = { "Main.java": "public class Main {}\n" };
const GRADE_BOOK = {
  id: "grade-book",
  name: "Grade Book",
  contentsByPath: {
    ...MAIN_FILE,
    "Stats.java": createStatsSource("    if (marks.isEmpty()) return 0;\n", "marks.size()"),
  },
};
const GRADE_BOOK_COPY = {
  id: "grade-book-copy",
  name: "Grade Book (other device)",
  conflictSourceId: GRADE_BOOK.id,
  updatedAt: new Date(Date.now() - 25 * 60_000).toISOString(),
  contentsByPath: {
    ...MAIN_FILE,
    "Stats.java": createStatsSource("", "Math.max(1, marks.size())"),
    "data/marks.txt": "72\n85\n91\n",
  },
};
const PROJECTS = [
  GRADE_BOOK,
  { name: "Data Structures, assignment 4: doubly linked list", contentsByPath: MAIN_FILE },
];

async function openWithConflict(page) {
  await seedProjects(page, [...PROJECTS, GRADE_BOOK_COPY]);
  await turnOnSync(page, "1 conflict to review");
}

async function openConflictScreen(page) {
  await seedProjects(page, [GRADE_BOOK, GRADE_BOOK_COPY]);
  await page.goto(`/sync/conflict/${GRADE_BOOK_COPY.id}`);
  await expect(page.getByText("2 files differ")).toBeVisible();
}

/** Opens the join screen with a camera that shows a plain colour and never finds a code. */
async function openScanner(page, permissionState: PermissionState) {
  await page.addInitScript((state) => {
    navigator.permissions.query = async () => ({ state });
    window.BarcodeDetector = class {
      static getSupportedFormats = async () => ["qr_code"];
      detect = async () => [];
    };
    navigator.mediaDevices.getUserMedia = async () => {
      const canvas = document.createElement("canvas");
      canvas.getContext("2d").fillRect(0, 0, canvas.width, canvas.height);
      return canvas.captureStream();
    };
  }, permissionState);
  await page.goto("/sync/join");
}

export const scenes: Scene[] = [
  {
    name: "off",
    async open(page) {
      await page.goto("/sync");
      await expect(getButton(page, "Turn on sync")).toBeVisible();
    },
  },
  {
    name: "settings-on",
    async open(page) {
      await turnOnSync(page);
      await page.goto("/settings");
      await expect(page.getByText("Up to date")).toBeVisible();
    },
  },
  {
    name: "add-device",
    async open(page) {
      await turnOnSync(page);
      await getButton(page, /^Add a device/).click();
      await expect(page.getByTestId("pairing-code")).toBeVisible();
    },
  },
  {
    name: "up-to-date",
    async open(page) {
      await seedProjects(page, PROJECTS);
      await turnOnSync(page);
    },
  },
  {
    name: "offline",
    async open(page) {
      await seedProjects(page, PROJECTS);
      await blockSync(page);
      await turnOnSync(page, "Needs a connection");
    },
  },
  {
    name: "quota",
    async open(page) {
      await seedProjects(page, PROJECTS);
      await page.route(SYNC_URL_PATTERN, (route) =>
        route.request().method() === "PUT"
          ? route.fulfill({ status: 413, json: { code: "quota_exceeded", message: "" } })
          : route.continue(),
      );
      await turnOnSync(page, "Sync storage is full");
    },
  },
  {
    name: "delete-copy",
    async open(page) {
      await turnOnSync(page);
      await getButton(page, "Delete the synced copy").click();
      await expect(page.getByRole("dialog")).toBeVisible();
    },
  },
  {
    name: "join-permission",
    async open(page) {
      await openScanner(page, "prompt");
      await expect(getButton(page, "Use camera")).toBeVisible();
    },
  },
  {
    name: "join-denied",
    async open(page) {
      await openScanner(page, "denied");
      await expect(page.getByText("Camera access is off")).toBeVisible();
    },
  },
  {
    name: "join-scan",
    async open(page) {
      await openScanner(page, "granted");
      await expect(page.getByRole("img", { name: /^Camera/ })).toBeVisible();
    },
  },
  {
    name: "join-typo",
    async open(page) {
      await submitPairingCode(page, "7K2M 9QXD 4TBW H8RN 3FZC 6YVA P5GE J1S0");
      await expect(page.getByText("This code has a typo.")).toBeVisible();
    },
  },
  { name: "with-conflict", open: openWithConflict },
  {
    name: "project-cards",
    async open(page) {
      await openWithConflict(page);
      await page.goto("/");
      await expect(page.getByRole("img", { name: "Synced", exact: true })).toBeVisible();
    },
  },
  {
    name: "editor-conflict",
    async open(page) {
      await seedProjects(page, [GRADE_BOOK, GRADE_BOOK_COPY]);
      await page.goto(`/editor/${GRADE_BOOK.id}`);
      await expect(getCodeArea(page)).toBeVisible();
    },
  },
  { name: "conflict", open: openConflictScreen },
  {
    name: "conflict-confirm",
    async open(page) {
      await openConflictScreen(page);
      await getButton(page, "Keep B").click();
      await expect(page.getByRole("dialog")).toBeVisible();
    },
  },
  {
    name: "conflict-resolved",
    async open(page) {
      await page.goto(`/sync/conflict/${GRADE_BOOK_COPY.id}`);
      await expect(page.getByText("Conflict resolved")).toBeVisible();
    },
  },
];
