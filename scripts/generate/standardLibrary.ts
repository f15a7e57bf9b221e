import { execFileSync } from "node:child_process";
import { existsSync, mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";

import { JAVA_VERSIONS } from "../../src/domain/javaVersion";
import { findJdks } from "../support/jdks";

// The order ranks classes of the same name and completions that match equally well.
const PACKAGE_NAMES = `
  java.lang java.util java.io java.util.function java.util.stream java.math java.time
  java.nio.file java.util.concurrent java.util.concurrent.atomic java.util.concurrent.locks
  java.util.regex java.text java.time.format java.time.temporal java.net java.net.http
  java.nio.charset java.nio java.util.random java.lang.annotation java.lang.reflect java.lang.ref
  com.sun.net.httpserver
`
  .trim()
  .split(/\s+/);

const NEWEST_VERSION = JAVA_VERSIONS.at(-1);
const OUTPUT_DIRECTORY = path.join(__dirname, "../../src/domain/java/generated");

function findNewestJdkHome(): string {
  const jdk = findJdks().find(
    ({ home, majorVersion }) =>
      majorVersion === Number(NEWEST_VERSION) && existsSync(path.join(home, "lib/src.zip")),
  );
  if (!jdk)
    throw new Error(`JAVA_HOMES or JAVA_HOME must name a JDK ${NEWEST_VERSION} with lib/src.zip`);
  return jdk.home;
}

function listApiRows(): string[][] {
  const output = execFileSync(
    path.join(findNewestJdkHome(), "bin/java"),
    [
      "--add-exports=jdk.compiler/com.sun.tools.javac.code=ALL-UNNAMED",
      path.join(__dirname, "standardLibrary/ListApi.java"),
      JAVA_VERSIONS.join(","),
      PACKAGE_NAMES.join(","),
    ],
    { encoding: "utf8", maxBuffer: 256 * 1024 * 1024, stdio: ["ignore", "pipe", "inherit"] },
  );
  return output.split("\n").flatMap((line) => (line ? [line.split("\t")] : []));
}

/** Maps each qualified type name to its distinct rows, and each row to the versions that have it. */
function mergeVersions(rows: string[][]): Map<string, Map<string, Set<string>>> {
  const types = new Map<string, Map<string, Set<string>>>();
  for (const [version = "", typeName = "", kind = "", ...fields] of rows) {
    const row = [kind === "type" ? "T" : "M", ...fields]
      .join("|")
      .replace(/\bjava\.lang\.(?=[A-Z])/g, "")
      .replace(/\? (?:extends|super) /g, "");
    const typeRows = types.get(typeName) ?? new Map<string, Set<string>>();
    typeRows.set(row, (typeRows.get(row) ?? new Set<string>()).add(version));
    types.set(typeName, typeRows);
  }
  return types;
}

/** Encodes versions as one base-32 digit in which bit N stands for `JAVA_VERSIONS[N]`. */
function encodeVersions(versions: Set<string>): string {
  return JAVA_VERSIONS.reduce(
    (mask, version, index) => (versions.has(version) ? mask | (1 << index) : mask),
    0,
  ).toString(32);
}

function groupClassNames(rows: string[][]): object[] {
  const versionsByClass = new Map<string, string[]>();
  for (const [version = "", typeName = "", kind, , flags = ""] of rows) {
    if (kind !== "type" || flags.includes("h")) continue;
    versionsByClass.set(typeName, [...(versionsByClass.get(typeName) ?? []), version]);
  }
  return PACKAGE_NAMES.flatMap((packageName) => {
    const groups = new Map<string, string[]>();
    for (const [typeName, versions] of versionsByClass) {
      const simpleName = typeName.slice(packageName.length + 1);
      if (!typeName.startsWith(`${packageName}.`) || simpleName.includes(".")) continue;
      groups.set(versions.join(), [...(groups.get(versions.join()) ?? []), simpleName]);
    }
    return [...groups].map(([versions, names]) => ({
      packageName,
      versions: versions.split(","),
      names: names.join(" "),
    }));
  });
}

function writeJson(fileName: string, value: unknown): void {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), `${JSON.stringify(value, null, 1)}\n`);
}

const apiRows = listApiRows();
const encodedTypes = [...mergeVersions(apiRows)].map(([typeName, typeRows]) => [
  typeName,
  [...typeRows].map(([row, versions]) => encodeVersions(versions) + row).join("\n"),
]);
writeJson("standardLibrary.json", {
  versions: JAVA_VERSIONS,
  types: Object.fromEntries(encodedTypes),
});
writeJson("classNames.json", groupClassNames(apiRows));
