import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { REPOSITORY_ROOT } from "../support/processes";
import { findShippedPackages, type InstalledPackage } from "./licenses/shippedPackages";

const FONT_LICENSE_FILES = {
  Inter: "assets/fonts/Inter-LICENSE.txt",
  "JetBrains Mono": "assets/fonts/JetBrainsMono-LICENSE.txt",
};

/** `text` is null when the package declares a licence but publishes no licence file. */
type License = { name: string; license: string; text: string | null };

/** Joins hard-wrapped lines, so that paragraphs wrap at the screen's width. */
function readLicenseText(filePath: string): string {
  return readFileSync(filePath, "utf8")
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, " ").trim())
    .join("\n\n");
}

function readPackageLicense({ directory, manifest }: InstalledPackage): License {
  if (manifest.license === undefined) {
    throw new Error(`package.json of "${manifest.name}" has no "license" field`);
  }
  const fileName = readdirSync(directory)
    .sort()
    .find((name) => /^licen[cs]e/i.test(name));
  const text = fileName ? readLicenseText(path.join(directory, fileName)) : null;
  return { name: manifest.name, license: manifest.license, text };
}

const fontLicenses = Object.entries(FONT_LICENSE_FILES).map(([name, filePath]) => ({
  name,
  license: "OFL-1.1",
  text: readLicenseText(path.join(REPOSITORY_ROOT, filePath)),
}));

const packageLicenses = findShippedPackages(REPOSITORY_ROOT)
  .map(readPackageLicense)
  .sort((first, second) => (first.name < second.name ? -1 : 1));

writeFileSync(
  path.join(REPOSITORY_ROOT, "assets/licenses.json"),
  `${JSON.stringify([...fontLicenses, ...packageLicenses], null, 2)}\n`,
);
